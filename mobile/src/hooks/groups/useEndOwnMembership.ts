import type { leaveGroupCallable } from '@ambo/core/groups/callables';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callFunction } from '@/services/firebase/callFunction';
import { removeOwnMembership } from '@/services/groups/groupCache';
import { useSession } from '../app/useSession';

/** For `leaveGroup` and `deleteGroup`. The group leaves the phone without waiting for the listener. */
export function useEndOwnMembership(
  callable: typeof leaveGroupCallable,
): UseMutationResult<void, Error, { groupId: string }> {
  const session = useSession();
  return useMutation({
    mutationFn: async ({ groupId }) => {
      await callFunction(session.functions, callable, { groupId });
      await removeOwnMembership(session, groupId);
    },
  });
}
