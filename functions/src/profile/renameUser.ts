import { renameUserCallable } from '@ambo/core/profile/callables';
import { requireUser } from '../account/requireUser';
import { renameMember } from '../groups/renameMember';
import { defineCallable } from '../runtime/definitions';
import { checkRateLimit } from '../runtime/rateLimit';

const RENAME_RATE_LIMIT = { action: 'renameUser', maxPerDay: 10 };

export const renameUser = defineCallable(renameUserCallable, (context, { displayName }) =>
  context.db.runTransaction(async (transaction) => {
    const { db, uid } = context;
    const userReference = db.doc(`users/${uid}`);
    requireUser(await transaction.get(userReference));
    const countUse = await checkRateLimit(transaction, context, RENAME_RATE_LIMIT);

    await renameMember(transaction, db, uid, displayName);
    transaction.update(userReference, { displayName });
    countUse();
    return { displayName };
  }),
);
