import { previewInviteCallable } from '@ambo/core/groups/callables';
import { requireUser } from '../account/requireUser';
import { defineCallable } from '../runtime/definitions';
import { consumeRateLimit } from '../runtime/rateLimit';
import { INVITE_LOOKUP_LIMIT, requireInvitedGroup } from './groupInvite';

export const previewInvite = defineCallable(previewInviteCallable, async (context, { code }) => {
  const { db, uid } = context;
  requireUser(await db.doc(`users/${uid}`).get());
  await consumeRateLimit(context, INVITE_LOOKUP_LIMIT);
  const group = await db.runTransaction((transaction) => requireInvitedGroup(transaction, db, code), {
    readOnly: true,
  });
  // Parsing strips the fields that are for members only.
  return previewInviteCallable.output.parse({ group });
});
