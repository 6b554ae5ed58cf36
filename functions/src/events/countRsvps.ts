import { rsvpAnswerSchema } from '@ambo/core/events/rsvp';
import { FieldValue } from 'firebase-admin/firestore';
import type { TriggerDefinition } from '../runtime/definitions';

/** Counts the stored answers instead of applying the change, so that repeats and order do not matter. */
export const countRsvps: TriggerDefinition = {
  kind: 'trigger',
  event: 'written',
  document: 'groups/{groupId}/events/{eventId}/rsvps/{userId}',
  handle: ({ db }, { params: { groupId, eventId } }) =>
    db.runTransaction(async (transaction) => {
      const event = await transaction.get(db.doc(`groups/${groupId}/events/${eventId}`));
      if (!event.exists) return;
      const entries = await Promise.all(
        rsvpAnswerSchema.options.map(async (answer) => {
          const result = await transaction.get(
            event.ref.collection('rsvps').where('answer', '==', answer).count(),
          );
          return [answer, result.data().count];
        }),
      );
      transaction.update(event.ref, {
        rsvpCounts: Object.fromEntries(entries),
        rsvpCountVersion: FieldValue.increment(1),
      });
    }),
};
