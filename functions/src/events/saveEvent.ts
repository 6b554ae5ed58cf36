import { AppError } from '@ambo/core/common/errors';
import { saveEventCallable } from '@ambo/core/events/callables';
import { getReminderTime, hasSameSchedule, isStartAllowed } from '@ambo/core/events/schedule';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';
import { checkRateLimit } from '../runtime/rateLimit';
import { getEventReference, parseEvent } from './eventDocuments';

const RATE_LIMIT = { action: 'saveEvent', maxPerDay: 200 };
const NEW_EVENT_FIELDS = { isCancelled: false, rsvpCounts: { yes: 0, maybe: 0, no: 0 }, rsvpCountVersion: 0 };

export const saveEvent = defineCallable(saveEventCallable, async (context, { groupId, eventId, form }) => {
  const { db, uid, now } = context;
  const reference = getEventReference(db, groupId, eventId);

  await db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, groupId);
    const stored = parseEvent(await transaction.get(reference));
    if (stored?.isCancelled) throw new AppError('not-found', `Event ${eventId} is cancelled`);
    if (!isStartAllowed(form.startsAt, stored?.startsAt, now)) {
      throw new AppError('event-in-past', `startsAt ${form.startsAt} is not after ${now.getTime()}`);
    }
    const countUse = await checkRateLimit(transaction, context, RATE_LIMIT);
    countUse();

    const fields = {
      ...form,
      startsAt: new Date(form.startsAt),
      endsAt: new Date(form.endsAt),
      authorId: uid,
      updatedAt: now,
      // An account's erasure clears the text that it wrote, and keeps the event.
      ...(form.title !== stored?.title && { titleAuthorId: uid }),
      ...(form.place !== stored?.place && { placeAuthorId: uid }),
      ...(form.description !== stored?.description && { descriptionAuthorId: uid }),
    };
    const scheduledFields = { ...fields, reminderDueAt: getReminderTime(form) };
    if (!stored) transaction.create(reference, { ...scheduledFields, ...NEW_EVENT_FIELDS, groupId });
    else transaction.update(reference, hasSameSchedule(stored, form) ? fields : scheduledFields);
  });
  return {};
});
