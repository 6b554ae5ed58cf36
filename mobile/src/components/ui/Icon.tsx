import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/hooks/app/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  fill?: ColorToken;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', fill, size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} />
    </View>
  );
}
