import { subDays } from 'date-fns/subDays';
import type { JobDefinition } from '../runtime/definitions';

const MAX_ERASED_COUNT = 500;

/** An upload stays unattached when the phone goes offline before it saves the group. */
export const eraseUnattachedImages: JobDefinition = {
  kind: 'job',
  schedule: 'every day 04:00',
  run: ({ db, now }) =>
    db.runTransaction(async (transaction) => {
      const expiredImages = db
        .collection('images')
        .where('groupId', '==', null)
        .where('createdAt', '<', subDays(now, 1));
      const { docs } = await transaction.get(expiredImages.select().limit(MAX_ERASED_COUNT));
      for (const { ref } of docs) transaction.delete(ref);
    }),
};
