import type { ReactNode } from 'react';
import { Card } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';

export function CardListSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index} className="gap-3 p-4">
          <SkeletonBlock className="h-5 w-3/5 rounded-full" />
          <SkeletonBlock className="h-3 w-4/5 rounded-full" />
          <SkeletonBlock className="h-3 w-2/5 rounded-full" />
          <SkeletonBlock className="h-11 rounded-tile" />
        </Card>
      ))}
    </Skeleton>
  );
}
