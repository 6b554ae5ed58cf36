import { AppError } from '@ambo/core/common/errors';
import { decideJoinRequestCallable } from '@ambo/core/groups/callables';
import { FieldValue } from 'firebase-admin/firestore';
import { defineCallable } from '../runtime/definitions';
import { getMembershipReference, getRequestNoteReference, readMembership } from './groupDocuments';
import { requireLeader } from './requireMembership';

/** Repeating a decision changes nothing. The opposite decision is refused. */
export const decideJoinRequest = defineCallable(decideJoinRequestCallable, (context, { status, ...key }) => {
  const { db, now } = context;
  return db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, key.groupId);
    const request = await readMembership(transaction, db, key);
    if (!request) throw new AppError('not-found', `Group ${key.groupId} has no request of this userId`);
    if (request.status === status) return {};
    if (request.status !== 'pending')
      throw new AppError('request-already-decided', `The membership is ${request.status}`);

    const isApproved = status === 'active';
    transaction.update(getMembershipReference(db, key), {
      status,
      hasJoined: request.hasJoined || isApproved,
      decidedAt: now,
    });
    transaction.delete(getRequestNoteReference(db, key));
    if (isApproved)
      transaction.update(db.doc(`groups/${key.groupId}`), { memberCount: FieldValue.increment(1) });
    return {};
  });
});
