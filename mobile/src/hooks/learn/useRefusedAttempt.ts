import { useMutation } from '@tanstack/react-query';
import { attemptOperation } from '@/services/learn/attemptOperation';
import { getQueuePath } from '@/services/sync/syncOperation';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

interface RefusedAttempt {
  lessonId: string;
  retry: () => void;
  remove: () => void;
}

/** The oldest queued attempt that the server refused, if any. */
export function useRefusedAttempt(): RefusedAttempt | undefined {
  const { syncQueue } = useSession();
  const { data: writes } = useLocalQuery({
    queryKey: ['queuedAttempts'],
    queryFn: () => syncQueue.list(attemptOperation),
    sources: [getQueuePath(attemptOperation)],
  });
  const retry = useMutation({
    mutationFn: (clientId: string) => syncQueue.retry(attemptOperation, clientId),
  });
  const remove = useMutation({
    mutationFn: (clientId: string) => syncQueue.remove(attemptOperation, clientId),
  });

  const write = writes?.find(({ errorCode }) => errorCode);
  if (!write) return undefined;
  return {
    lessonId: write.payload.attempt.lessonId,
    retry: () => retry.mutate(write.clientId),
    remove: () => remove.mutate(write.clientId),
  };
}
