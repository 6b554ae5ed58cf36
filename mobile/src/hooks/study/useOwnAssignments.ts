import { getErrorCode } from '@ambo/core/common/errors';
import type { Assignment } from '@ambo/core/study/assignment';
import { useEffect, useMemo } from 'react';
import { syncCachedQuery } from '@/services/sync/cachedQuery';
import { getAssignmentsQuery, readAssignments } from '@/services/study/studyQueries';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';
import { useActiveMemberships } from '../groups/useMemberships';

export interface OwnAssignment extends Assignment {
  groupName: string;
}

const NO_ASSIGNMENTS: OwnAssignment[] = [];

/** The assignments of all the user's groups, the earliest due first, kept current while mounted. */
export function useOwnAssignments(): OwnAssignment[] {
  const session = useSession();
  const memberships = useActiveMemberships();
  const queries = useMemo(
    () => memberships.map(({ groupId }) => getAssignmentsQuery(groupId)),
    [memberships],
  );

  useEffect(() => {
    const unsubscribes = queries.map((query) =>
      syncCachedQuery(session, query, (error) => {
        // A listener is refused when the membership ends, which is no fault.
        if (getErrorCode(error) !== 'permission-denied') session.reportError(error);
      }),
    );
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [queries, session]);

  const { data } = useLocalQuery({
    queryKey: ['ownAssignments', memberships],
    queryFn: async () => {
      const lists = await Promise.all(
        memberships.map(async ({ groupId, groupName }) =>
          (await readAssignments(session, groupId)).map((assignment) => ({ ...assignment, groupName })),
        ),
      );
      return lists.flat().sort((first, second) => first.dueAt - second.dueAt);
    },
    sources: queries.map(({ path }) => path),
  });
  return data ?? NO_ASSIGNMENTS;
}
