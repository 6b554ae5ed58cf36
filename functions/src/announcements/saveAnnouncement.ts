import { saveAnnouncementCallable } from '@ambo/core/announcements/callables';
import { AppError } from '@ambo/core/common/errors';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';
import { checkRateLimit } from '../runtime/rateLimit';

const RATE_LIMIT = { action: 'postAnnouncement', maxPerDay: 50 };

export const saveAnnouncement = defineCallable(
  saveAnnouncementCallable,
  async (context, { groupId, announcementId, isNew, form }) => {
    const { db, uid, now } = context;
    await db.runTransaction(async (transaction) => {
      await requireLeader(transaction, context, groupId);
      const stored = await transaction.get(db.doc(`groups/${groupId}/announcements/${announcementId}`));
      if (stored.exists) {
        const isReworded = stored.get('title') !== form.title || stored.get('body') !== form.body;
        transaction.update(stored.ref, isReworded ? { ...form, editedAt: now } : form);
        return;
      }
      if (!isNew) throw new AppError('not-found', `Announcement ${announcementId} does not exist`);
      const countUse = await checkRateLimit(transaction, context, RATE_LIMIT);
      countUse();
      transaction.create(stored.ref, { ...form, groupId, authorId: uid, createdAt: now, editedAt: null });
    });
    return {};
  },
);
