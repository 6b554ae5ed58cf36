import { pinAnnouncementCallable } from '@ambo/core/announcements/callables';
import { AppError } from '@ambo/core/common/errors';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';

export const pinAnnouncement = defineCallable(
  pinAnnouncementCallable,
  async (context, { groupId, announcementId, pinned }) => {
    await context.db.runTransaction(async (transaction) => {
      await requireLeader(transaction, context, groupId);
      const stored = await transaction.get(
        context.db.doc(`groups/${groupId}/announcements/${announcementId}`),
      );
      if (!stored.exists) throw new AppError('not-found', `Announcement ${announcementId} does not exist`);
      transaction.update(stored.ref, { pinned });
    });
    return {};
  },
);
