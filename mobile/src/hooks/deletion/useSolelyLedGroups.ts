import type { Callable } from '@ambo/core/common/callable';
import { listSolelyLedGroupsCallable } from '@ambo/core/deletion/callables';
import type { Group } from '@ambo/core/groups/group';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod/v3';
import { callFunction } from '@/services/firebase/callFunction';
import { useSession } from '../app/useSession';

export const SOLELY_LED_GROUPS_KEY = ['solelyLedGroups'];

export function useSolelyLedGroups(): UseQueryResult<Group[]> {
  const { functions } = useSession();
  return useQuery({
    queryKey: SOLELY_LED_GROUPS_KEY,
    queryFn: () => callFunction(functions, listSolelyLedGroupsCallable, {}),
    gcTime: 0,
  });
}

/** Promotes a successor or deletes a group. It stays pending until the list has reloaded. */
export function useHandOverGroup<Input extends z.ZodTypeAny>(
  callable: Callable<Input, z.ZodTypeAny>,
): UseMutationResult<unknown, Error, z.input<Input>> {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callFunction(functions, callable, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SOLELY_LED_GROUPS_KEY }),
  });
}
