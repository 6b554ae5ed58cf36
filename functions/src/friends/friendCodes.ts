import type { User } from '@ambo/core/account/user';
import { AppError } from '@ambo/core/common/errors';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { requireUser } from '../account/requireUser';
import { findUnusedInviteCode } from '../groups/generateInviteCode';
import type { UserContext } from '../runtime/definitions';
import { consumeRateLimit } from '../runtime/rateLimit';
import { parseVisibleUser } from './friendships';

const LOOKUP_RATE_LIMIT = { action: 'lookUpFriendCode', maxPerDay: 200 };

function getOwnCodeReference({ db, uid }: UserContext): DocumentReference {
  return db.doc(`users/${uid}/friendCode/current`);
}

export async function findOwnCode(
  transaction: Transaction,
  context: UserContext,
): Promise<string | undefined> {
  return (await transaction.get(getOwnCodeReference(context))).get('code');
}

/** Reads and then writes, so call it after the transaction's other reads and before its writes. */
export async function createOwnCode(transaction: Transaction, context: UserContext): Promise<string> {
  const { db, uid, now } = context;
  const code = await findUnusedInviteCode(transaction, db.collection('friendCodes'));
  transaction.create(db.doc(`friendCodes/${code}`), { userId: uid, createdAt: now });
  transaction.set(getOwnCodeReference(context), { userId: uid, code });
  return code;
}

/** The user who owns `code`. An owner who blocks the caller gets the same refusal as an unknown code. */
export async function requireCodeOwner(context: UserContext, code: string): Promise<User> {
  const { db, uid } = context;
  const caller = requireUser(await db.doc(`users/${uid}`).get());
  await consumeRateLimit(context, LOOKUP_RATE_LIMIT);

  const ownerId: string | undefined = (await db.doc(`friendCodes/${code}`).get()).get('userId');
  if (ownerId === uid) throw new AppError('friend-code-own', 'The caller owns the code');
  if (ownerId && caller.blockedUserIds.includes(ownerId)) {
    throw new AppError('friend-blocked', 'The caller blocks the owner of the code');
  }
  const owner = ownerId && parseVisibleUser(await db.doc(`users/${ownerId}`).get(), uid);
  if (!owner) throw new AppError('friend-code-not-found', 'No user owns the code');
  return owner;
}
