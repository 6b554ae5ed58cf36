import { getErrorCode } from '@ambo/core/common/errors';
import { groupSchema } from '@ambo/core/groups/group';
import { MAX_GROUP_COUNT, type Membership, membershipSchema } from '@ambo/core/groups/membership';
import { collection, collectionGroup, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { listenToDocument, listenToQuery } from '../firebase/listeners';
import type { Session } from '../session/session';
import {
  eraseCachedGroup,
  getGroupDetails,
  getJoinRequests,
  ownMemberships,
  readOwnMemberships,
} from './groupCache';

/** The oldest requests. Later ones appear as these are decided. */
const JOIN_REQUEST_LIMIT = 100;

/** Erases first, so that an interrupted run is repeated after the next snapshot. */
async function storeOwnMemberships(session: Session, memberships: Membership[]): Promise<void> {
  const activeGroupIds = memberships
    .filter(({ status }) => status === 'active')
    .map(({ groupId }) => groupId);
  for (const { groupId, status } of (await readOwnMemberships(session)) ?? []) {
    if (status === 'active' && !activeGroupIds.includes(groupId)) await eraseCachedGroup(session, groupId);
  }
  await session.cache.put(ownMemberships, memberships);
}

export function syncOwnMemberships(session: Session): () => void {
  const ownQuery = query(
    collectionGroup(session.firestore, 'memberships'),
    where('userId', '==', session.uid),
    where('status', 'in', ['active', 'pending', 'rejected']),
    // In this order the limit can only cut off rejected requests.
    orderBy('status'),
    limit(2 * MAX_GROUP_COUNT),
  );
  // Snapshots are stored one at a time, so that an older one never overwrites a newer one.
  let previousWrite = Promise.resolve();
  return listenToQuery(ownQuery, {
    schema: membershipSchema,
    onChange: (memberships) => {
      previousWrite = previousWrite
        .then(() => storeOwnMemberships(session, memberships))
        .catch(session.reportError);
    },
    onError: session.reportError,
  });
}

/** A listener is refused when the user loses their membership or role, which is no fault. */
function createErrorHandler({ reportError }: Session): (error: unknown) => void {
  return (error) => {
    if (getErrorCode(error) !== 'permission-denied') reportError(error);
  };
}

export function syncGroup(session: Session, groupId: string): () => void {
  return listenToDocument(doc(session.firestore, 'groups', groupId), {
    schema: groupSchema,
    onChange: async (group) => {
      if (group) await session.cache.put(getGroupDetails(groupId), group);
    },
    onError: createErrorHandler(session),
  });
}

export function syncJoinRequests(session: Session, groupId: string): () => void {
  const pendingQuery = query(
    collection(session.firestore, 'groups', groupId, 'memberships'),
    where('status', '==', 'pending'),
    orderBy('requestedAt'),
    limit(JOIN_REQUEST_LIMIT),
  );
  return listenToQuery(pendingQuery, {
    schema: membershipSchema,
    onChange: (requests) => session.cache.replace(getJoinRequests(groupId), requests),
    onError: createErrorHandler(session),
  });
}
