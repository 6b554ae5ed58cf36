import { regenerateInviteCodeCallable } from '@ambo/core/groups/callables';
import { defineCallable } from '../runtime/definitions';
import { prepareInviteCode } from './groupInvite';
import { requireLeader } from './requireMembership';

export const regenerateInviteCode = defineCallable(regenerateInviteCodeCallable, (context, { groupId }) =>
  context.db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, groupId);
    const writeInviteCode = await prepareInviteCode(transaction, context.db, groupId);
    return { code: writeInviteCode() };
  }),
);
