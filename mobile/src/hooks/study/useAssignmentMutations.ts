import type { Assignment } from '@ambo/core/study/assignment';
import {
  type AssignmentForm,
  createAssignmentCallable,
  updateAssignmentCallable,
  withdrawAssignmentCallable,
} from '@ambo/core/study/callables';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { callFunction } from '@/services/firebase/callFunction';
import { useSession } from '../app/useSession';

/** Updates `stored`, or assigns `lessonId` when there is none. */
export function useSaveAssignment(
  groupId: string,
  lessonId: string,
  stored: Assignment | undefined,
): UseMutationResult<unknown, Error, AssignmentForm> {
  const { functions } = useSession();
  // A retry for the same lesson reuses the id, in case the first request was stored.
  const newAssignment = useMemo(
    () => ({ groupId, lessonId, assignmentId: randomUUID() }),
    [groupId, lessonId],
  );
  return useMutation({
    mutationFn: (form) =>
      stored
        ? callFunction(functions, updateAssignmentCallable, { groupId, assignmentId: stored.id, ...form })
        : callFunction(functions, createAssignmentCallable, { ...newAssignment, ...form }),
  });
}

export function useWithdrawAssignment(): UseMutationResult<unknown, Error, Assignment> {
  const { functions } = useSession();
  return useMutation({
    mutationFn: ({ groupId, id }) =>
      callFunction(functions, withdrawAssignmentCallable, { groupId, assignmentId: id }),
  });
}
