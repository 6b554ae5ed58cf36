import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

const TONES = {
  muted: { className: 'bg-accent-muted', color: 'accentText' },
  accent: { className: 'bg-accent', color: 'onAccent' },
  danger: { className: 'bg-danger-muted', color: 'danger' },
  onDark: { className: 'bg-on-dark-surface', color: 'accent' },
} as const;

interface IconTileProps {
  icon: LucideIcon;
  tone?: keyof typeof TONES;
  size?: number;
}

export function IconTile({ icon, tone = 'muted', size = 36 }: IconTileProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-tile ${TONES[tone].className}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color={TONES[tone].color} size={size > 40 ? 24 : 20} />
    </View>
  );
}
