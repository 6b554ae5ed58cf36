import { useMutation } from '@tanstack/react-query';
import { challengeOperation } from '@/services/challenge/challengeOperations';
import { attemptOperation } from '@/services/learn/attemptOperation';
import { getQueuePath } from '@/services/sync/syncOperation';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

interface RefusedAttempt {
  /** `undefined` for a Daily Challenge. */
  lessonId: string | undefined;
  retry: () => void;
  remove: () => void;
}

/** A queued lesson quiz or Daily Challenge that the server refused, if any. */
export function useRefusedAttempt(): RefusedAttempt | undefined {
  const { syncQueue } = useSession();
  const { data: writes } = useLocalQuery({
    queryKey: ['queuedAttempts'],
    queryFn: async () => [
      ...(await syncQueue.list(attemptOperation)),
      ...(await syncQueue.list(challengeOperation)),
    ],
    sources: [getQueuePath(attemptOperation), getQueuePath(challengeOperation)],
  });
  const { mutate } = useMutation({ mutationFn: (action: () => Promise<void>) => action() });

  const write = writes?.find(({ errorCode }) => errorCode);
  if (!write) return undefined;
  const lessonId = 'attempt' in write.payload ? write.payload.attempt.lessonId : undefined;
  const operation = lessonId ? attemptOperation : challengeOperation;
  return {
    lessonId,
    retry: () => mutate(() => syncQueue.retry(operation, write.clientId)),
    remove: () => mutate(() => syncQueue.remove(operation, write.clientId)),
  };
}
