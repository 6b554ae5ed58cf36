import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useServices } from '@/hooks/app/useRuntime';
import { ErrorState } from '../ui/ErrorState';
import { ThemedRoot } from './ThemedRoot';

export function RouteError({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useServices();
  useEffect(() => reportError(error), [error, reportError]);
  return (
    <ThemedRoot>
      <ErrorState error={error} onRetry={() => void retry()} />
    </ThemedRoot>
  );
}
