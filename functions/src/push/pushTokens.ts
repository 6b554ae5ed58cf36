import { type PushToken, pushTokenSchema } from '@ambo/core/push/push';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from '../runtime/definitions';

/** The `pushTokens` of `users/{uid}`, oldest first. They share one read with the user's switches. */
export function parsePushTokens(user: DocumentSnapshot): PushToken[] {
  return pushTokenSchema.array().parse(user.get('pushTokens') ?? []);
}

/** Stops every push to `uid`. Does nothing if the user document is missing. */
export async function removeAllPushTokens({ db }: Context, uid: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const user = await transaction.get(db.doc(`users/${uid}`));
    if (user.exists) transaction.update(user.ref, { pushTokens: [] });
  });
}
