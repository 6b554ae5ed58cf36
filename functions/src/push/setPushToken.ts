import { setPushTokenCallable } from '@ambo/core/push/push';
import { FieldValue } from 'firebase-admin/firestore';
import { defineCallable } from '../runtime/definitions';
import { parsePushTokens } from './pushTokens';

const MAX_TOKENS_PER_USER = 10;

/**
 * Takes the token from every other account, then adds it to or removes it from the caller's. It
 * refuses no caller, because sign-out depends on it and a user without a profile must displace others.
 */
export const setPushToken = defineCallable(
  setPushTokenCallable,
  async ({ db, uid }, { token, isEnabled }) => {
    await db.runTransaction(async (transaction) => {
      const user = await transaction.get(db.doc(`users/${uid}`));
      const holders = await transaction.get(
        db.collection('users').where('pushTokens', 'array-contains', token).limit(MAX_TOKENS_PER_USER),
      );
      for (const holder of holders.docs.filter(({ id }) => id !== uid)) {
        transaction.update(holder.ref, { pushTokens: FieldValue.arrayRemove(token) });
      }
      if (!user.exists || user.get('deletionRequestedAt')) return;

      const otherTokens = parsePushTokens(user).filter(({ value }) => value !== token.value);
      const pushTokens = isEnabled ? [...otherTokens, token].slice(-MAX_TOKENS_PER_USER) : otherTokens;
      transaction.update(user.ref, { pushTokens });
    });
    return {};
  },
);
