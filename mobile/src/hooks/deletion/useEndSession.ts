import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { endSession } from '@/services/session/signOut';
import { useRuntime } from '../app/useRuntime';
import { useSession } from '../app/useSession';

/** Signs out without flushing the queue, for an account whose writes the server refuses. */
export function useEndSession(): UseMutationResult<void, Error, void> {
  const session = useSession();
  const { database } = useRuntime();
  return useMutation({ mutationFn: () => endSession(session, database) });
}
