import { idSchema } from '@ambo/core/common/schemas';
import { listBlockedUsersCallable } from '@ambo/core/reports/callables';
import { requireUser } from '../account/requireUser';
import { defineCallable } from '../runtime/definitions';

export const listBlockedUsers = defineCallable(listBlockedUsersCallable, async ({ db, uid }) => {
  const { blockedUserIds } = requireUser(await db.doc(`users/${uid}`).get());
  // The client writes `blockedUserIds`, and the rules cannot check a list's elements.
  const references = blockedUserIds
    .filter((userId) => idSchema.safeParse(userId).success)
    .map((userId) => db.doc(`users/${userId}`));
  if (references.length === 0) return [];

  const users = await db.getAll(...references, { fieldMask: ['displayName', 'deletionRequestedAt'] });
  return users.map((user) => ({
    userId: user.id,
    displayName: user.exists && !user.get('deletionRequestedAt') ? user.get('displayName') : null,
  }));
});
