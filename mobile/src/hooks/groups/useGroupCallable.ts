import type { Callable } from '@ambo/core/common/callable';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod/v3';
import { callFunction } from '@/services/firebase/callFunction';
import { useSession } from '../app/useSession';

/** A mutation that changes a group's memberships. Open member lists reload after it. */
export function useGroupCallable<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  callable: Callable<Input, Output>,
): UseMutationResult<z.output<Output>, Error, z.input<Input>> {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callFunction(functions, callable, input),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['groupMembers'] }),
  });
}
