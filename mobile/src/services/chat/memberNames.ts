import { type Membership, membershipSchema } from '@ambo/core/groups/membership';
import { millisecondsInDay } from 'date-fns/constants';
import { doc } from 'firebase/firestore';
import { listenToDocument } from '../firebase/listeners';
import type { Session } from '../session/session';
import { waitForResult } from '../sync/waitForResult';
import { getMemberNameCache } from './chatCache';

/** Fetches a member's name unless the cached one is less than a day old. */
export async function refreshMemberName(session: Session, groupId: string, userId: string): Promise<void> {
  const memberNames = getMemberNameCache(groupId);
  const stored = await session.cache.get(memberNames, userId);
  if (stored && Math.abs(Date.now() - stored.fetchedAt) < millisecondsInDay) return;

  const reference = doc(session.firestore, 'groups', groupId, 'memberships', userId);
  const membership = await waitForResult<Membership | null>((callbacks) =>
    listenToDocument(reference, { schema: membershipSchema, ...callbacks }),
  );
  await session.cache.put(memberNames, {
    userId,
    displayName: membership?.displayName ?? null,
    isLeader: membership?.status === 'active' && membership.role === 'leader',
    fetchedAt: Date.now(),
  });
}
