import { createHash } from 'node:crypto';
import { getActiveTier } from '@ambo/core/account/user';
import { redeemReceiptCallable } from '@ambo/core/billing/callables';
import { AppError } from '@ambo/core/common/errors';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { requireUser } from '../account/requireUser';
import { defineCallable } from '../runtime/definitions';
import { consumeRateLimit } from '../runtime/rateLimit';

const RECEIPT_RATE_LIMIT = { action: 'redeemReceipt', maxPerDay: 100 };

async function findFirstExistingUserId(
  transaction: Transaction,
  db: Firestore,
  userIds: (string | null | undefined)[],
): Promise<string | undefined> {
  for (const userId of userIds) {
    if (userId && (await transaction.get(db.doc(`users/${userId}`))).exists) return userId;
  }
  return undefined;
}

/** Sets the tier from a verified receipt. It serves its buyer, or else the first account to redeem it. */
export const redeemReceipt = defineCallable(redeemReceiptCallable, async (context, { receipt }) => {
  const { db, uid, now, services } = context;
  const userReference = db.doc(`users/${uid}`);
  requireUser(await userReference.get());
  await consumeRateLimit(context, RECEIPT_RATE_LIMIT);

  const purchase = await services.purchaseVerifier.verifyReceipt(receipt);
  if (!purchase) throw new AppError('receipt-refused', 'The store did not verify the receipt');
  const { subscriptionId, buyerId, expiresAt } = purchase;
  if (expiresAt <= now) {
    throw new AppError('receipt-expired', `The receipt expired at ${expiresAt.toISOString()}`);
  }

  // A store's id can be too long for a document id, or contain a slash.
  const claimReference = db.doc(`receipts/${createHash('sha256').update(subscriptionId).digest('hex')}`);
  return db.runTransaction(async (transaction) => {
    const [userSnapshot, claimSnapshot] = await transaction.getAll(userReference, claimReference);
    const user = requireUser(userSnapshot);
    // The buyer precedes the claim: a store can keep a subscription's id when another account resubscribes.
    const ownerId = await findFirstExistingUserId(transaction, db, [buyerId, claimSnapshot?.get('userId')]);
    if (ownerId && ownerId !== uid) {
      throw new AppError('receipt-in-use', 'The subscription belongs to another account');
    }

    const currentExpiresAt = getActiveTier(user, now) === 'plus' ? user.plusExpiresAt : null;
    const plusExpiresAt = Math.max(expiresAt.getTime(), currentExpiresAt ?? 0);
    transaction.set(claimReference, { userId: uid, redeemedAt: now });
    transaction.update(userReference, { tier: 'plus', plusExpiresAt: new Date(plusExpiresAt) });
    return redeemReceiptCallable.output.parse({ tier: 'plus', plusExpiresAt });
  });
});
