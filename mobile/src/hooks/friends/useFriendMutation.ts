import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { Session } from '@/services/session/session';
import { useSession } from '../app/useSession';
import { FRIEND_LIST_DOWNLOAD_KEY } from './useFriendList';

/** Runs a change to the friend list, then restarts a download that would overwrite it with older data. */
export function useFriendMutation<Variables = void>(
  change: (session: Session, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const session = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => change(session, variables),
    onSuccess: async () => {
      await queryClient.cancelQueries({ queryKey: FRIEND_LIST_DOWNLOAD_KEY });
      void queryClient.invalidateQueries({ queryKey: FRIEND_LIST_DOWNLOAD_KEY });
    },
  });
}
