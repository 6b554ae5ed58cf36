import { getActiveTier, type User, userSchema } from '@ambo/core/account/user';
import { AppError } from '@ambo/core/common/errors';
import { daySchema } from '@ambo/core/common/schemas';
import type { Group } from '@ambo/core/groups/group';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { closeAccount } from '../deletion/closeAccount';
import { findSolelyLedGroups, readUserMemberships } from '../deletion/userMemberships';
import { prepareMembershipEnd } from '../groups/endMembership';
import { removeAllPushTokens } from '../push/pushTokens';
import type { Context } from '../runtime/definitions';
import { getLeaderlessReportReference } from './reports';

/** `identifier` is a uid or a sign-in e-mail address. */
export async function findUid({ auth }: Context, identifier: string): Promise<string> {
  const { users } = await auth.getUsers([
    identifier.includes('@') ? { email: identifier.toLowerCase() } : { uid: identifier },
  ]);
  if (!users[0]) throw new AppError('not-found', `No account matches "${identifier}"`);
  return users[0].uid;
}

async function readUser(transaction: Transaction, db: Firestore, uid: string): Promise<User> {
  const snapshot = await transaction.get(db.doc(`users/${uid}`));
  if (!snapshot.exists) throw new AppError('profile-missing', `Account ${uid} has no profile`);
  return userSchema.parse(snapshot.data());
}

function describeLeaderlessGroups(groups: Group[]): string[] {
  return groups.map(
    ({ id, memberCount }) =>
      `Group ${id} (memberCount ${memberCount}) has no other leader: use members and promote, or delete-group`,
  );
}

/**
 * Ends the memberships, because the rules read those and not the user. Sign-in stays enabled: Auth's
 * refusal has no reason, and the app takes it for a deletion.
 */
export async function suspendUser(context: Context, identifier: string): Promise<string> {
  const { db, now } = context;
  const uid = await findUid(context, identifier);
  const solelyLedGroups = await findSolelyLedGroups(db, uid);

  await db.runTransaction(async (transaction) => {
    await readUser(transaction, db, uid);
    const memberships = await readUserMemberships(transaction, db, uid);
    const writes = await Promise.all(
      memberships
        .filter(({ status }) => status === 'active' || status === 'pending')
        // Without the leader role, `last-leader` cannot block the suspension.
        .map((membership) => prepareMembershipEnd(transaction, context, { ...membership, role: 'member' })),
    );
    for (const write of writes) write();
    for (const { id: groupId } of solelyLedGroups) {
      transaction.set(getLeaderlessReportReference(db, groupId), {
        kind: 'leaderless',
        groupId,
        status: 'open',
        createdAt: now,
      });
    }
    transaction.update(db.doc(`users/${uid}`), { suspendedAt: now });
  });
  await removeAllPushTokens(context, uid);
  return [`Suspended ${uid}`, ...describeLeaderlessGroups(solelyLedGroups)].join('\n');
}

export async function reinstateUser(context: Context, identifier: string): Promise<string> {
  const { db } = context;
  const uid = await findUid(context, identifier);
  await db.runTransaction(async (transaction) => {
    await readUser(transaction, db, uid);
    transaction.update(db.doc(`users/${uid}`), { suspendedAt: null });
  });
  return `Reinstated ${uid}, who can now ask to join groups again`;
}

export async function deleteUser(context: Context, identifier: string): Promise<string> {
  const uid = await findUid(context, identifier);
  const problems = describeLeaderlessGroups(await findSolelyLedGroups(context.db, uid));
  if (problems.length > 0) throw new AppError('last-leader', problems.join('\n'));
  await closeAccount(context, uid);
  return `Closed ${uid}. The daily job erases the data after 24 hours`;
}

/** Plus lasts through `lastDay` in UTC. A later expiry, such as a paid one, is kept. */
export async function grantPlus(context: Context, identifier: string, lastDay: string): Promise<string> {
  const { db, now } = context;
  const grantExpiresAt = Date.parse(`${lastDay}T23:59:59.999Z`);
  if (!daySchema.safeParse(lastDay).success || grantExpiresAt < now.getTime()) {
    throw new AppError(
      'invalid-input',
      `LAST_DAY must be a YYYY-MM-DD that has not passed, not "${lastDay}"`,
    );
  }
  const uid = await findUid(context, identifier);

  return db.runTransaction(async (transaction) => {
    const user = await readUser(transaction, db, uid);
    const currentExpiresAt = getActiveTier(user, now) === 'plus' ? user.plusExpiresAt : null;
    const plusExpiresAt = new Date(Math.max(grantExpiresAt, currentExpiresAt ?? 0));
    transaction.update(db.doc(`users/${uid}`), { tier: 'plus', plusExpiresAt });
    return `${uid} has Plus until ${plusExpiresAt.toISOString()}`;
  });
}
