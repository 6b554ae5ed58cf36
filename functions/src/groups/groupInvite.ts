import { AppError } from '@ambo/core/common/errors';
import type { Group } from '@ambo/core/groups/group';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { findUnusedInviteCode } from './generateInviteCode';
import { requireGroup } from './groupDocuments';

/** Previews and requests share this limit, because both reveal whether a guessed code exists. */
export const INVITE_LOOKUP_LIMIT = { action: 'lookUpInvite', maxPerDay: 100 };

export async function requireInvitedGroup(
  transaction: Transaction,
  db: Firestore,
  code: string,
): Promise<Group> {
  const invite = await transaction.get(db.doc(`inviteCodes/${code}`));
  if (!invite.exists) throw new AppError('invite-not-found', 'No group has this invite code');
  return requireGroup(transaction, db, invite.get('groupId'));
}

/** Returns the writes that give a group a new code and revoke its previous one. They return the code. */
export async function prepareInviteCode(
  transaction: Transaction,
  db: Firestore,
  groupId: string,
): Promise<() => string> {
  const codes = db.collection('inviteCodes');
  const invite = await transaction.get(db.doc(`groups/${groupId}/leaderData/invite`));
  const code = await findUnusedInviteCode(transaction, codes);

  return () => {
    if (invite.exists) transaction.delete(codes.doc(invite.get('code')));
    transaction.create(codes.doc(code), { groupId });
    transaction.set(invite.ref, { code });
    return code;
  };
}
