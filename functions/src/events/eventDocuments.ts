import { eventSchema, type GroupEvent } from '@ambo/core/events/event';
import { ATTENDING_ANSWERS } from '@ambo/core/events/rsvp';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { scanQuery } from '../runtime/scanQuery';

export function getEventReference(db: Firestore, groupId: string, eventId: string): DocumentReference {
  return db.doc(`groups/${groupId}/events/${eventId}`);
}

export function parseEvent(snapshot: DocumentSnapshot | undefined): GroupEvent | null {
  return snapshot?.exists ? eventSchema.parse({ id: snapshot.id, ...snapshot.data() }) : null;
}

/** The uids of the members who answered yes or maybe and are active now. */
export async function listAttendeeIds(db: Firestore, { groupId, id }: GroupEvent): Promise<string[]> {
  const rsvps = getEventReference(db, groupId, id)
    .collection('rsvps')
    .where('answer', 'in', ATTENDING_ANSWERS);
  const attendeeIds: string[] = [];
  for await (const page of scanQuery(rsvps.select())) {
    const memberships = await db.getAll(
      ...page.map((rsvp) => db.doc(`groups/${groupId}/memberships/${rsvp.id}`)),
    );
    attendeeIds.push(
      ...memberships.filter((member) => member.get('status') === 'active').map((member) => member.id),
    );
  }
  return attendeeIds;
}
