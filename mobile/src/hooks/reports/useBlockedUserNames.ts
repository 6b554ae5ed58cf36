import { listBlockedUsersCallable } from '@ambo/core/reports/callables';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod/v3';
import { preferencesOperation } from '@/services/account/preferencesOperation';
import { callFunction } from '@/services/firebase/callFunction';
import { useSession } from '../app/useSession';

export function useBlockedUserNames(): UseQueryResult<z.infer<typeof listBlockedUsersCallable.output>> {
  const { functions, syncQueue } = useSession();
  return useQuery({
    queryKey: ['blockedUserNames'],
    queryFn: async () => {
      // The server names only the blocks that it has received.
      await syncQueue.flush(preferencesOperation.getPartitionKey({}));
      return callFunction(functions, listBlockedUsersCallable, {});
    },
    gcTime: 0,
  });
}
