import { AppError } from '@ambo/core/common/errors';
import { createGroupCallable } from '@ambo/core/groups/callables';
import type { Membership } from '@ambo/core/groups/membership';
import { requireUser } from '../account/requireUser';
import { prepareImageChange } from '../media/imageDocuments';
import { defineCallable } from '../runtime/definitions';
import { checkRateLimit } from '../runtime/rateLimit';
import { getMembershipReference, requireGroup, serializeMembership } from './groupDocuments';
import { prepareInviteCode } from './groupInvite';
import { requireGroupCapacity } from './requireGroupCapacity';
import { requireLeader } from './requireMembership';

const CREATION_LIMIT = { action: 'createGroup', maxPerDay: 20 };

/** Returns an existing group to its leader unchanged, so that a repeated request makes one group. */
export const createGroup = defineCallable(createGroupCallable, (context, { groupId, ...details }) => {
  const { db, uid, now } = context;
  const groupReference = db.doc(`groups/${groupId}`);

  return db.runTransaction(async (transaction) => {
    const [userSnapshot, existingGroup, deletion] = await transaction.getAll(
      db.doc(`users/${uid}`),
      groupReference,
      db.doc(`groupDeletions/${groupId}`),
    );
    const { displayName } = requireUser(userSnapshot);
    // A new leader of this id could read the messages that are not erased yet.
    if (deletion?.exists) throw new AppError('invalid-input', `Group ${groupId} is being deleted`);
    if (existingGroup?.exists) {
      return {
        membership: await requireLeader(transaction, context, groupId),
        group: await requireGroup(transaction, db, groupId),
      };
    }

    await requireGroupCapacity(transaction, context);
    const writes = [
      await checkRateLimit(transaction, context, CREATION_LIMIT),
      await prepareInviteCode(transaction, db, groupId),
      await prepareImageChange(transaction, context, {
        groupId,
        previousUrl: null,
        nextUrl: details.imageUrl,
      }),
    ];

    const groupFields = { ...details, memberCount: 1, createdBy: uid };
    const membership: Membership = {
      groupId,
      userId: uid,
      role: 'leader',
      status: 'active',
      hasJoined: true,
      displayName,
      groupName: details.name,
      requestedAt: now.getTime(),
      decidedAt: now.getTime(),
    };
    for (const write of writes) write();
    transaction.create(groupReference, { ...groupFields, createdAt: now });
    transaction.create(getMembershipReference(db, membership), serializeMembership(membership));
    return { group: { ...groupFields, id: groupId, createdAt: now.getTime() }, membership };
  });
});
