import type { GroupEvent } from '@ambo/core/events/event';
import {
  ATTENDING_ANSWERS,
  predictRsvpCounts,
  type RsvpAnswer,
  type RsvpCounts,
} from '@ambo/core/events/rsvp';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocalQuery } from '@/hooks/app/useLocalQuery';
import { useSession } from '@/hooks/app/useSession';
import { usePushPrompt } from '@/hooks/push/usePushPrompt';
import { enqueueRsvp, readRsvpState, syncOwnRsvp } from '@/services/events/ownRsvp';
import { getOwnRsvpCache, rsvpOperation } from '@/services/events/rsvpOperation';
import { getQueuePath } from '@/services/sync/syncOperation';

export interface RsvpControl {
  answer: RsvpAnswer | undefined;
  isAttending: boolean;
  counts: RsvpCounts;
  isQueued: boolean;
  isRefused: boolean;
  setAnswer: (answer: RsvpAnswer) => void;
}

/** The user's answer and the event's counts. A new answer shows in both at once, offline too. */
export function useRsvp(event: GroupEvent): RsvpControl {
  const session = useSession();
  const promptForPush = usePushPrompt();
  const { groupId, id } = event;
  useEffect(() => syncOwnRsvp(session, groupId, id), [session, groupId, id]);

  const { data: state } = useLocalQuery({
    queryKey: ['ownRsvp', groupId, id],
    queryFn: () => readRsvpState(session, groupId, id),
    sources: [getOwnRsvpCache(groupId).path, getQueuePath(rsvpOperation)],
  });
  const { mutate } = useMutation({
    mutationFn: (answer: RsvpAnswer) => enqueueRsvp(session, event, answer),
    onSuccess: (_result, answer) => {
      if (ATTENDING_ANSWERS.includes(answer)) promptForPush('rsvp');
    },
  });

  const { rsvp = null, isQueued = false, isRefused = false } = state ?? {};
  return {
    answer: rsvp?.answer,
    isAttending: rsvp !== null && ATTENDING_ANSWERS.includes(rsvp.answer),
    counts: rsvp?.baseline ? predictRsvpCounts(event, rsvp.answer, rsvp.baseline) : event.rsvpCounts,
    isQueued,
    isRefused,
    setAnswer: mutate,
  };
}
