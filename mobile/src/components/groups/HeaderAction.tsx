import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface HeaderActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A tile on the header gradient. */
export function HeaderAction({ icon, label, onPress }: HeaderActionProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="flex-1 items-center gap-1.5 rounded-2xl border border-on-dark-border bg-on-dark-surface px-1 py-2.5"
    >
      <Icon icon={icon} color="accent" />
      <Text variant="captionStrong" color="onDark" maxScale={MAX_BAR_TEXT_SCALE} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
