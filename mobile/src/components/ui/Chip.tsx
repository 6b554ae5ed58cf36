import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Makes the chip a link, padded to a 44-point target. */
  onPress?: () => void;
}

export function Chip({ label, icon, onPress }: ChipProps): ReactNode {
  const isCramped = useIsLayoutCramped();
  const pill = (
    <View className="flex-row items-center gap-1.5 rounded-2xl border border-accent-border bg-accent-muted px-2.5 py-1.5">
      {icon && !isCramped && <Icon icon={icon} color="accentText" size={15} />}
      <Text variant="captionStrong" color="accentText" className="shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable role="link" onPress={onPress} className="min-h-11 max-w-full justify-center py-1">
      {pill}
    </Touchable>
  );
}
