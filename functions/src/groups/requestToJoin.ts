import { requestToJoinCallable } from '@ambo/core/groups/callables';
import type { Membership } from '@ambo/core/groups/membership';
import { requireUser } from '../account/requireUser';
import { defineCallable } from '../runtime/definitions';
import { checkRateLimit, consumeRateLimit } from '../runtime/rateLimit';
import {
  getMembershipReference,
  getRequestNoteReference,
  readMembership,
  serializeMembership,
} from './groupDocuments';
import { INVITE_LOOKUP_LIMIT, requireInvitedGroup } from './groupInvite';
import { requireGroupCapacity } from './requireGroupCapacity';

const REQUEST_LIMIT = { action: 'requestToJoin', maxPerDay: 20 };

/** Returns an active or pending membership unchanged. A rejected or removed user may ask again. */
export const requestToJoin = defineCallable(requestToJoinCallable, async (context, { code, note }) => {
  const { db, uid: userId, now } = context;
  const userReference = db.doc(`users/${userId}`);
  requireUser(await userReference.get());
  await consumeRateLimit(context, INVITE_LOOKUP_LIMIT);

  return db.runTransaction(async (transaction) => {
    const { displayName } = requireUser(await transaction.get(userReference));
    const { id: groupId, name: groupName } = await requireInvitedGroup(transaction, db, code);
    const previous = await readMembership(transaction, db, { groupId, userId });
    if (previous?.status === 'active' || previous?.status === 'pending') return previous;
    await requireGroupCapacity(transaction, context);
    const countUse = await checkRateLimit(transaction, context, REQUEST_LIMIT);

    const membership: Membership = {
      groupId,
      userId,
      role: 'member',
      status: 'pending',
      hasJoined: previous?.hasJoined ?? false,
      displayName,
      groupName,
      requestedAt: now.getTime(),
      decidedAt: null,
    };
    countUse();
    transaction.set(getMembershipReference(db, membership), serializeMembership(membership));
    if (note) transaction.set(getRequestNoteReference(db, membership), { userId, note });
    return membership;
  });
});
