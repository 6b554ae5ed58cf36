import type { GroupEvent } from '@ambo/core/events/event';
import type { Rsvp, RsvpAnswer } from '@ambo/core/events/rsvp';
import { useCallback, useMemo } from 'react';
import {
  type EventPeriod,
  getEventCollection,
  getEventsQuery,
  getRsvpsQuery,
} from '@/services/events/eventQueries';
import { useCachedItem } from './useCachedQuery';
import type { ListenerResult } from './useListener';
import { type PagedResult, usePagedQuery } from './usePagedQuery';

export function useEvents(groupId: string, period: EventPeriod): PagedResult<GroupEvent> {
  return usePagedQuery(
    useCallback((maxCount) => getEventsQuery(groupId, period, new Date(), maxCount), [groupId, period]),
  );
}

export function useEvent(groupId: string, eventId: string): ListenerResult<GroupEvent | null> {
  return useCachedItem(
    useMemo(() => getEventCollection(groupId), [groupId]),
    eventId,
  );
}

export function useRsvps({ groupId, id }: GroupEvent, answer: RsvpAnswer): PagedResult<Rsvp> {
  return usePagedQuery(
    useCallback((maxCount) => getRsvpsQuery(groupId, id, answer, maxCount), [groupId, id, answer]),
  );
}
