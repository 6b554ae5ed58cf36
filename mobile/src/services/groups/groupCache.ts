import { type Group, groupSchema } from '@ambo/core/groups/group';
import { type Membership, membershipSchema } from '@ambo/core/groups/membership';
import type { Session } from '../session/session';
import type { CacheCollection } from '../storage/cache';

const MEMBERSHIP_LIST_ID = 'current';

/** One document, so that "no groups" differs from "not loaded yet". */
export const ownMemberships: CacheCollection<Membership[]> = {
  path: 'ownMemberships',
  schema: membershipSchema.array(),
  getId: () => MEMBERSHIP_LIST_ID,
};

export function getGroupDetails(groupId: string): CacheCollection<Group> {
  return { path: `groups/${groupId}/details`, schema: groupSchema, getId: ({ id }) => id };
}

/** The pending memberships of a group that the user leads. */
export function getJoinRequests(groupId: string): CacheCollection<Membership> {
  return { path: `groups/${groupId}/joinRequests`, schema: membershipSchema, getId: ({ userId }) => userId };
}

/** `null` until the server has answered once. */
export function readOwnMemberships({ cache }: Session): Promise<Membership[] | null> {
  return cache.get(ownMemberships, MEMBERSHIP_LIST_ID);
}

/** Stores a membership that the server has confirmed, unless the listener has a newer one. */
export function addOwnMembership({ cache }: Session, membership: Membership): Promise<void> {
  return cache.update(ownMemberships, MEMBERSHIP_LIST_ID, (memberships) => {
    const stored = memberships.find(({ groupId }) => groupId === membership.groupId);
    if (stored && stored.requestedAt >= membership.requestedAt) return memberships;
    return [...memberships.filter((other) => other !== stored), membership];
  });
}

export function eraseCachedGroup({ cache }: Session, groupId: string): Promise<void> {
  return cache.removeTree(`groups/${groupId}`);
}

/** Drops a membership whose end the server has confirmed, with the group's cached data. */
export async function removeOwnMembership(session: Session, groupId: string): Promise<void> {
  await eraseCachedGroup(session, groupId);
  await session.cache.update(ownMemberships, MEMBERSHIP_LIST_ID, (memberships) =>
    memberships.filter((membership) => membership.groupId !== groupId),
  );
}
