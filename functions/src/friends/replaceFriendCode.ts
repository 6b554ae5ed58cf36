import { replaceFriendCodeCallable } from '@ambo/core/friends/callables';
import { requireUser } from '../account/requireUser';
import { defineCallable } from '../runtime/definitions';
import { checkRateLimit } from '../runtime/rateLimit';
import { createOwnCode, findOwnCode } from './friendCodes';

const REPLACEMENT_RATE_LIMIT = { action: 'replaceFriendCode', maxPerDay: 20 };

export const replaceFriendCode = defineCallable(replaceFriendCodeCallable, (context) =>
  context.db.runTransaction(async (transaction) => {
    requireUser(await transaction.get(context.db.doc(`users/${context.uid}`)));
    const countUse = await checkRateLimit(transaction, context, REPLACEMENT_RATE_LIMIT);
    const previousCode = await findOwnCode(transaction, context);
    const code = await createOwnCode(transaction, context);

    countUse();
    if (previousCode) transaction.delete(context.db.doc(`friendCodes/${previousCode}`));
    return { code };
  }),
);
