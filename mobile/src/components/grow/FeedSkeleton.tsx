import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const ROW_COUNT = 3;

function TextSkeleton({ className }: { className: string }): ReactNode {
  return (
    <View className={`gap-2.5 ${className}`}>
      <SkeletonBlock className="h-3 w-1/3 rounded-full" />
      <SkeletonBlock className="h-4 rounded-full" />
      <SkeletonBlock className="h-4 w-2/3 rounded-full" />
    </View>
  );
}

export function FeedSkeleton(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden">
      <Skeleton>
        <Card>
          <SkeletonBlock className="aspect-video" />
          <TextSkeleton className="p-4" />
        </Card>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Card key={index} className="flex-row items-center gap-3 p-3">
            <SkeletonBlock className="size-[84px] rounded-tile" />
            <TextSkeleton className="flex-1" />
          </Card>
        ))}
      </Skeleton>
    </View>
  );
}

export function ShortSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="aspect-square rounded-card" />
      <TextSkeleton className="py-1" />
    </Skeleton>
  );
}
