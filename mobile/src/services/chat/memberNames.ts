import { type Membership, membershipSchema } from '@ambo/core/groups/membership';
import { millisecondsInDay } from 'date-fns/constants';
import { collection, limit, query, where } from 'firebase/firestore';
import { listenToQuery } from '../firebase/listeners';
import type { Session } from '../session/session';
import { waitForResult } from '../sync/waitForResult';
import { getMemberNameCache } from './chatCache';

/** Fetches, in one query, each name that is not cached or is a day old. `userIds` holds 30 at most. */
export async function refreshMemberNames(
  session: Session,
  groupId: string,
  userIds: string[],
): Promise<void> {
  const memberNames = getMemberNameCache(groupId);
  const storedNames = await Promise.all(userIds.map((userId) => session.cache.get(memberNames, userId)));
  const staleUserIds = userIds.filter(
    (_userId, index) => Math.abs(Date.now() - (storedNames[index]?.fetchedAt ?? 0)) >= millisecondsInDay,
  );
  if (staleUserIds.length === 0) return;

  const lookup = query(
    collection(session.firestore, 'groups', groupId, 'memberships'),
    // The rules let a member list only queries that carry this filter.
    where('hasJoined', '==', true),
    where('userId', 'in', staleUserIds),
    limit(staleUserIds.length),
  );
  const memberships = await waitForResult<Membership[]>((callbacks) =>
    listenToQuery(lookup, { schema: membershipSchema, ...callbacks }),
  );
  const names = staleUserIds.map((userId) => {
    const membership = memberships.find((candidate) => candidate.userId === userId);
    return {
      userId,
      displayName: membership?.displayName ?? null,
      isLeader: membership?.status === 'active' && membership.role === 'leader',
      fetchedAt: Date.now(),
    };
  });
  await session.cache.put(memberNames, ...names);
}
