import { eventSchema, type GroupEvent } from '@ambo/core/events/event';
import { type Rsvp, type RsvpAnswer, rsvpSchema } from '@ambo/core/events/rsvp';
import { limit, orderBy, where } from 'firebase/firestore';
import type { CachedQuery, RemoteCollection } from '../sync/cachedQuery';

export type EventPeriod = 'upcoming' | 'past';

export function getEventCollection(groupId: string): RemoteCollection<GroupEvent> {
  return { path: `groups/${groupId}/events`, schema: eventSchema };
}

/** The events nearest to `now` on one side of it. An event is upcoming until it ends. */
export function getEventsQuery(
  groupId: string,
  period: EventPeriod,
  now: Date,
  maxCount: number,
): CachedQuery<GroupEvent> {
  const range =
    period === 'upcoming'
      ? [where('endsAt', '>', now), orderBy('endsAt')]
      : [where('endsAt', '<=', now), orderBy('endsAt', 'desc')];
  return { ...getEventCollection(groupId), key: period, constraints: [...range, limit(maxCount)] };
}

export function getRsvpCollection(groupId: string, eventId: string): RemoteCollection<Rsvp> {
  return { path: `groups/${groupId}/events/${eventId}/rsvps`, schema: rsvpSchema };
}

export function getRsvpsQuery(
  groupId: string,
  eventId: string,
  answer: RsvpAnswer,
  maxCount: number,
): CachedQuery<Rsvp> {
  return {
    ...getRsvpCollection(groupId, eventId),
    key: answer,
    constraints: [where('answer', '==', answer), limit(maxCount)],
  };
}
