import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GradientHeader } from '../ui/GradientHeader';
import { Screen } from '../ui/Screen';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const ROW_DIRECTIONS = ['flex-row', 'flex-row-reverse', 'flex-row', 'flex-row-reverse'];

export function JourneySkeleton(): ReactNode {
  return (
    <Screen>
      <GradientHeader>
        <View className="my-3 h-10 w-48 rounded-tile bg-on-dark-surface" />
        <View className="h-16 rounded-2xl bg-on-dark-surface" />
      </GradientHeader>
      <Skeleton>
        <SkeletonBlock className="h-[68px] rounded-card" />
        {ROW_DIRECTIONS.map((direction, index) => (
          <View key={index} className={`items-center gap-4 p-5 ${direction}`}>
            <SkeletonBlock className="size-16 rounded-full" />
            <SkeletonBlock className="h-4 w-36 rounded-full" />
          </View>
        ))}
      </Skeleton>
    </Screen>
  );
}
