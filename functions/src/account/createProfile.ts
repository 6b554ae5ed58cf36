import { createProfileCallable } from '@ambo/core/account/callables';
import { userSchema } from '@ambo/core/account/user';
import { NEW_LEARNER } from '@ambo/core/learn/learner';
import { defineCallable } from '../runtime/definitions';
import { requireUser } from './requireUser';

/** Returns an existing profile unchanged, so that a repeated request loses no progress. */
export const createProfile = defineCallable(createProfileCallable, ({ db, uid, now }, input) =>
  db.runTransaction(async (transaction) => {
    const existing = await transaction.get(db.doc(`users/${uid}`));
    if (existing.exists) return requireUser(existing);

    const user = userSchema.parse({
      ...NEW_LEARNER,
      authId: uid,
      displayName: input.displayName,
      theme: input.theme,
      textSize: input.textSize,
      tier: 'free',
      createdAt: now.getTime(),
      consentedAt: now.getTime(),
    });
    transaction.create(existing.ref, { ...user, createdAt: now, consentedAt: now });
    return user;
  }),
);
