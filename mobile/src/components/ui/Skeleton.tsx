import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from './ListGroup';

/** One placeholder shape. `className` gives its size and radius. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`bg-surface-muted ${className}`} />;
}

/** Announces its placeholder shapes as one loading element. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-4 p-5">
      {children}
    </View>
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-4">
            <SkeletonBlock className="size-12 rounded-full" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-1/2 rounded-full" />
              <SkeletonBlock className="h-3 w-4/5 rounded-full" />
            </View>
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}
