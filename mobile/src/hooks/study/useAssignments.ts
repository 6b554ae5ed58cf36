import type { Question } from '@ambo/core/learn/lesson';
import type { Assignment } from '@ambo/core/study/assignment';
import { getAssignmentsQuery, getCompletionsQuery, getSummariesQuery } from '@/services/study/studyQueries';
import { useCachedItem, useCachedQuery } from '../app/useCachedQuery';
import type { ListenerResult } from '../app/useListenerQuery';

export function useAssignments(groupId: string): ListenerResult<Assignment[]> {
  return useCachedQuery(getAssignmentsQuery(groupId));
}

/** The data is `null` for an assignment that was withdrawn. */
export function useAssignment(groupId: string, assignmentId: string): ListenerResult<Assignment | null> {
  return useCachedItem(getAssignmentsQuery(groupId), assignmentId);
}

/** For leaders only. */
export function useCompletions({ groupId, id }: Assignment): ListenerResult<{ userId: string }[]> {
  return useCachedQuery(getCompletionsQuery(groupId, id));
}

/** For leaders only. */
export function useSummaries({ groupId, id }: Assignment): ListenerResult<{ questions: Question[] }[]> {
  return useCachedQuery(getSummariesQuery(groupId, id));
}
