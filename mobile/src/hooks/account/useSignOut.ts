import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signOutSafely } from '@/services/session/signOut';
import { useRuntime } from '../app/useRuntime';
import { useSession } from '../app/useSession';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const session = useSession();
  const { database } = useRuntime();
  return useMutation({ mutationFn: () => signOutSafely(session, database) });
}
