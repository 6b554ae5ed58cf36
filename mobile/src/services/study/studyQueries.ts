import {
  type Assignment,
  assignmentSchema,
  completionSchema,
  MAX_ASSIGNMENT_COUNT,
} from '@ambo/core/study/assignment';
import { summarySchema } from '@ambo/core/study/summary';
import { limit } from 'firebase/firestore';
import type { z } from 'zod/v3';
import { type CachedQuery, getResultCache } from '../sync/cachedQuery';
import type { Session } from '../session/session';

const MAX_COMPLETION_COUNT = 5000;

export function getAssignmentsQuery(groupId: string): CachedQuery<Assignment> {
  const path = `groups/${groupId}/assignments`;
  return { path, schema: assignmentSchema, key: 'all', constraints: [limit(MAX_ASSIGNMENT_COUNT)] };
}

export function getCompletionsQuery(groupId: string, assignmentId: string): CachedQuery<{ userId: string }> {
  const path = `groups/${groupId}/assignments/${assignmentId}/completions`;
  return { path, schema: completionSchema, key: 'all', constraints: [limit(MAX_COMPLETION_COUNT)] };
}

export function getSummariesQuery(
  groupId: string,
  assignmentId: string,
): CachedQuery<z.infer<typeof summarySchema>> {
  const path = `groups/${groupId}/assignments/${assignmentId}/summaries`;
  return { path, schema: summarySchema, key: 'all', constraints: [limit(1)] };
}

export async function readAssignments({ cache }: Session, groupId: string): Promise<Assignment[]> {
  const query = getAssignmentsQuery(groupId);
  return (await cache.get(getResultCache(query), query.key))?.values ?? [];
}
