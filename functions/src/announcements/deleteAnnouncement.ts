import { deleteAnnouncementCallable } from '@ambo/core/announcements/callables';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';

export const deleteAnnouncement = defineCallable(
  deleteAnnouncementCallable,
  async (context, { groupId, announcementId }) => {
    await context.db.runTransaction(async (transaction) => {
      await requireLeader(transaction, context, groupId);
      transaction.delete(context.db.doc(`groups/${groupId}/announcements/${announcementId}`));
    });
    return {};
  },
);
