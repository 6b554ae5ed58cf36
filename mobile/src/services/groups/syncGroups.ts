import { getErrorCode } from '@ambo/core/common/errors';
import { groupSchema } from '@ambo/core/groups/group';
import { MAX_GROUP_COUNT, type Membership, membershipSchema } from '@ambo/core/groups/membership';
import { collection, collectionGroup, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { reportListenerError } from '../chat/reportListenerError';
import { listenToDocument, listenToQuery } from '../firebase/listeners';
import type { Session } from '../session/session';
import { waitForResult } from '../sync/waitForResult';
import {
  eraseCachedGroup,
  getGroupDetails,
  getJoinRequests,
  ownMemberships,
  readOwnMemberships,
  removeOwnMembership,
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

/** A refusal alone erases nothing, because an expired sign-in or a lost role causes one too. */
async function removeMembershipIfEnded(session: Session, groupId: string): Promise<void> {
  const reference = doc(session.firestore, 'groups', groupId, 'memberships', session.uid);
  const membership = await waitForResult<Membership | null>((callbacks) =>
    listenToDocument(reference, { schema: membershipSchema, ...callbacks }),
  );
  if (!membership || membership.status === 'removed') await removeOwnMembership(session, groupId);
}

/** A refused listener checks the membership, without waiting for `syncOwnMemberships` to report it. */
function createErrorHandler(session: Session, groupId: string): (error: unknown) => void {
  return (error) => {
    if (getErrorCode(error) !== 'permission-denied') return session.reportError(error);
    removeMembershipIfEnded(session, groupId).catch((cause: unknown) => reportListenerError(session, cause));
  };
}

export function syncGroup(session: Session, groupId: string): () => void {
  return listenToDocument(doc(session.firestore, 'groups', groupId), {
    schema: groupSchema,
    onChange: async (group) => {
      if (group) await session.cache.put(getGroupDetails(groupId), group);
    },
    onError: createErrorHandler(session, groupId),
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
    onError: createErrorHandler(session, groupId),
  });
}
