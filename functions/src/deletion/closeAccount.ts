import { prepareMembershipEnd } from '../groups/endMembership';
import { removeAllPushTokens } from '../push/pushTokens';
import type { Context } from '../runtime/definitions';
import { readUserMemberships } from './userMemberships';

/**
 * Queues the erasure of `uid`, erases its memberships and disables its sign-in, or throws
 * `last-leader` and changes nothing. A repeated call keeps the time of the first.
 */
export async function closeAccount(context: Context, uid: string): Promise<void> {
  const { db, auth, now } = context;
  const userReference = db.doc(`users/${uid}`);
  const requestReference = db.doc(`deletionRequests/${uid}`);

  await db.runTransaction(async (transaction) => {
    const [user, request] = await transaction.getAll(userReference, requestReference);
    if (request?.exists) return;
    const memberships = await readUserMemberships(transaction, db, uid);
    const writes = await Promise.all(
      memberships.map((membership) =>
        prepareMembershipEnd(transaction, context, membership, { shouldErase: true }),
      ),
    );

    for (const write of writes) write();
    if (user?.exists) transaction.update(userReference, { deletionRequestedAt: now });
    transaction.create(requestReference, { userId: uid, requestedAt: now });
  });

  await Promise.all([
    auth.updateUser(uid, { disabled: true }),
    auth.revokeRefreshTokens(uid),
    removeAllPushTokens(context, uid),
  ]);
}
