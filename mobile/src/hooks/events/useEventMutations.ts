import { cancelEventCallable, type EventForm, saveEventCallable } from '@ambo/core/events/callables';
import type { GroupEvent } from '@ambo/core/events/event';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/app/useSession';
import { showErrorToast, showToast } from '@/services/device/toast';
import { addToCalendar } from '@/services/events/addToCalendar';
import { callFunction } from '@/services/firebase/callFunction';

/** Edits `storedId`, or creates one new event however often the save is retried. */
export function useSaveEvent(
  groupId: string,
  storedId: string | undefined,
): UseMutationResult<unknown, Error, EventForm> {
  const { t } = useTranslation();
  const { functions } = useSession();
  const [eventId] = useState(() => storedId ?? randomUUID());
  return useMutation({
    mutationFn: (form) => callFunction(functions, saveEventCallable, { groupId, eventId, form }),
    onSuccess: () => showToast(t(storedId ? 'events.form.saved' : 'events.form.created')),
  });
}

export function useCancelEvent(): UseMutationResult<unknown, Error, GroupEvent> {
  const { functions } = useSession();
  return useMutation({
    mutationFn: ({ groupId, id }) => callFunction(functions, cancelEventCallable, { groupId, eventId: id }),
  });
}

export function useAddToCalendar(): (event: GroupEvent) => void {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: addToCalendar,
    onSuccess: (result) => {
      if (result === 'saved') showToast(t('events.calendar.saved'));
      if (result === 'denied') showErrorToast(t('events.calendar.denied'));
    },
  }).mutate;
}
