import type { GroupEvent } from '@ambo/core/events/event';
import type { Rsvp, RsvpAnswer } from '@ambo/core/events/rsvp';
import {
  type EventPeriod,
  getEventCollection,
  getEventsQuery,
  getRsvpsQuery,
} from '@/services/events/eventQueries';
import { useCachedItem } from '@/hooks/app/useCachedQuery';
import type { ListenerResult } from '@/hooks/app/useListenerQuery';
import { type PagedResult, usePagedQuery } from '@/hooks/app/usePagedQuery';

export function useEvents(groupId: string, period: EventPeriod): PagedResult<GroupEvent> {
  return usePagedQuery((maxCount) => getEventsQuery(groupId, period, new Date(), maxCount));
}

export function useEvent(groupId: string, eventId: string): ListenerResult<GroupEvent | null> {
  return useCachedItem(getEventCollection(groupId), eventId);
}

export function useRsvps({ groupId, id }: GroupEvent, answer: RsvpAnswer): PagedResult<Rsvp> {
  return usePagedQuery((maxCount) => getRsvpsQuery(groupId, id, answer, maxCount));
}
