import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function ChatSkeleton(): ReactNode {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <Skeleton>
        <SkeletonBlock className="h-20 w-3/4 rounded-card" />
        <SkeletonBlock className="h-14 w-1/2 rounded-card" />
        <SkeletonBlock className="h-11 w-3/5 self-end rounded-card" />
        <SkeletonBlock className="h-16 w-2/3 rounded-card" />
      </Skeleton>
    </View>
  );
}
