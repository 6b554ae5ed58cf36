import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useColors } from '@/hooks/app/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  accent: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'border border-border bg-surface', color: 'text' },
  danger: { className: 'border border-danger bg-danger-muted', color: 'danger' },
  link: { className: '', color: 'accentText' },
  onDark: { className: 'border border-on-dark-border bg-on-dark-surface', color: 'onDark' },
  linkOnDark: { className: '', color: 'onDark' },
  white: { className: 'bg-white', color: 'onAccent' },
  black: { className: 'border border-on-dark-border bg-black', color: 'white' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const SIZES = { large: 'min-h-14 rounded-2xl px-5 py-3', small: 'min-h-11 rounded-tile px-3 py-2' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactNode {
  const colors = useColors();
  // Beside a label that wraps, the icon would sit at the button's edge.
  const isIconShown = !useIsLayoutCramped() && !isLoading;
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 ${SIZES[size]} ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && isIconShown && <Icon icon={icon} color={color} size={size === 'large' ? 20 : 18} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'secondaryStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
