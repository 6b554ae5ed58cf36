import type { Question } from '@ambo/core/learn/lesson';
import type { Assignment } from '@ambo/core/study/assignment';
import { useMemo } from 'react';
import { getAssignmentsQuery, getCompletionsQuery, getSummariesQuery } from '@/services/study/studyQueries';
import { useCachedItem, useCachedQuery } from '../events/useCachedQuery';
import type { ListenerResult } from '../events/useListener';

export function useAssignments(groupId: string): ListenerResult<Assignment[]> {
  return useCachedQuery(useMemo(() => getAssignmentsQuery(groupId), [groupId]));
}

/** The data is `null` for an assignment that was withdrawn. */
export function useAssignment(groupId: string, assignmentId: string): ListenerResult<Assignment | null> {
  return useCachedItem(
    useMemo(() => getAssignmentsQuery(groupId), [groupId]),
    assignmentId,
  );
}

/** For leaders only. */
export function useCompletions({ groupId, id }: Assignment): ListenerResult<{ userId: string }[]> {
  return useCachedQuery(useMemo(() => getCompletionsQuery(groupId, id), [groupId, id]));
}

/** For leaders only. */
export function useSummaries({ groupId, id }: Assignment): ListenerResult<{ questions: Question[] }[]> {
  return useCachedQuery(useMemo(() => getSummariesQuery(groupId, id), [groupId, id]));
}
