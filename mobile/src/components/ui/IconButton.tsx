import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorToken } from '@/constants/colors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  size?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled,
  className = '',
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}
