import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string;
  subtitle?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  icon?: LucideIcon;
  /** Replaces the icon tile, for an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
  ...controlProps
}: ListRowProps): ReactNode {
  const isCramped = useIsLayoutCramped();
  const Container = onPress ? Touchable : View;
  const valueText = value && (
    <Text variant="secondary" color="textMuted">
      {value}
    </Text>
  );
  return (
    <Container
      aria-label={onPress && [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5"
      {...controlProps}
    >
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'danger' : 'muted'} /> : leading}
      <View className="flex-1">
        <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {isCramped ? valueText || null : null}
      </View>
      {isCramped ? null : valueText || null}
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} color="textMuted" /> : trailing}
    </Container>
  );
}
