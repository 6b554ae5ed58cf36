import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function StreakCount({ count }: { count: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={Flame} color={count > 0 ? 'accentText' : 'textMuted'} size={15} />
      <Text variant="secondary" color="textMuted">
        {count}
      </Text>
    </View>
  );
}
