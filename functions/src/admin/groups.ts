import { inspect } from 'node:util';
import { AppError } from '@ambo/core/common/errors';
import { membershipSchema } from '@ambo/core/groups/membership';
import { FieldValue } from 'firebase-admin/firestore';
import { requireUser } from '../account/requireUser';
import { prepareGroupDeletion } from '../groups/groupDeletion';
import {
  getMembershipReference,
  getRequestNoteReference,
  readMembership,
  requireGroup,
} from '../groups/groupDocuments';
import type { Context } from '../runtime/definitions';
import { getLeaderlessReportReference } from './reports';
import { findUid } from './users';

const MAX_LISTED_COUNT = 200;

export async function listMembers({ db }: Context, groupId: string): Promise<string> {
  const { memberCount } = await db.runTransaction((transaction) => requireGroup(transaction, db, groupId));
  const { docs } = await db
    .collection(`groups/${groupId}/memberships`)
    .where('status', '==', 'active')
    .orderBy('requestedAt')
    .limit(MAX_LISTED_COUNT)
    .get();
  const lines = docs.map((document) => {
    const { userId, role, displayName } = membershipSchema.parse(document.data());
    return `${userId}  ${role}  ${inspect(displayName)}`;
  });
  return [...lines, `${docs.length} of ${memberCount} members, earliest join request first`].join('\n');
}

/** Also takes a former member, so that a reinstated leader can have their group back. */
export async function promoteLeader(context: Context, groupId: string, identifier: string): Promise<string> {
  const { db, now } = context;
  const userId = await findUid(context, identifier);

  await db.runTransaction(async (transaction) => {
    requireUser(await transaction.get(db.doc(`users/${userId}`)));
    const membership = await readMembership(transaction, db, { groupId, userId });
    if (!membership?.hasJoined)
      throw new AppError('not-a-member', `${userId} was never a member of group ${groupId}`);

    transaction.update(getMembershipReference(db, membership), {
      role: 'leader',
      status: 'active',
      decidedAt: now,
    });
    transaction.delete(getRequestNoteReference(db, membership));
    transaction.delete(getLeaderlessReportReference(db, groupId));
    if (membership.status !== 'active')
      transaction.update(db.doc(`groups/${groupId}`), { memberCount: FieldValue.increment(1) });
  });
  return `${userId} leads group ${groupId}`;
}

export async function removeGroup(context: Context, groupId: string): Promise<string> {
  await context.db.runTransaction(async (transaction) => {
    await requireGroup(transaction, context.db, groupId);
    const writeDeletion = await prepareGroupDeletion(transaction, context, groupId);
    writeDeletion();
    transaction.delete(getLeaderlessReportReference(context.db, groupId));
  });
  return `Deleted group ${groupId}`;
}
