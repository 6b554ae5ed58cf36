import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { ErrorState } from '../ui/ErrorState';
import { OfflineState } from '../ui/OfflineState';
import { ListSkeleton } from '../ui/Skeleton';

/** The state of a local query whose data is `null` until a listener has stored it. */
export function AwaitingSync({ query }: { query: UseQueryResult }): ReactNode {
  const isOnline = useIsOnline();
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return query.data === null && !isOnline ? <OfflineState /> : <ListSkeleton />;
}
