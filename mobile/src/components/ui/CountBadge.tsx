import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5">
      <Text variant="smallStrong" color="onAccent" maxScale={MAX_BAR_TEXT_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
