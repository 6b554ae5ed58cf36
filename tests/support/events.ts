import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { writeDocument } from './database';

/** Writes "Parish supper", one hour long and too old to cause a push, and returns its id. */
export async function writeEvent(groupId: string, fields: object = {}): Promise<string> {
  const eventId = randomUUID();
  const { startsAt = addHours(new Date(), 48) } = fields;
  await writeDocument(`groups/${groupId}/events/${eventId}`, {
    groupId,
    authorId: null,
    title: 'Parish supper',
    startsAt,
    endsAt: addHours(startsAt, 1),
    place: 'Parish hall',
    description: '',
    reminderOffsetMin: null,
    reminderDueAt: null,
    isCancelled: false,
    rsvpCounts: { yes: 0, maybe: 0, no: 0 },
    rsvpCountVersion: 0,
    updatedAt: new Date(0),
    ...fields,
  });
  return eventId;
}

export function writeRsvp(groupId: string, eventId: string, userId: string, answer: string) {
  return writeDocument(`groups/${groupId}/events/${eventId}/rsvps/${userId}`, {
    groupId,
    eventId,
    userId,
    answer,
    answeredAt: new Date(),
  });
}
