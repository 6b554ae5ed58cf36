import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { className: 'bg-surface-muted', color: 'textMuted' },
  danger: { className: 'bg-danger-muted', color: 'danger' },
} as const;

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: keyof typeof TONES;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

/** A note that stays on the screen. For a passing one, use `showToast`. */
export function Notice({ icon, message, tone = 'neutral', children }: NoticeProps): ReactNode {
  const { className, color } = TONES[tone];
  return (
    <View className={`gap-2 self-stretch rounded-tile px-3 py-2.5 ${className}`}>
      <View className="flex-row items-center gap-2.5">
        <Icon icon={icon} color={color} size={18} />
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={color}
          className="flex-1"
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
