import type { Announcement } from '@ambo/core/announcements/announcement';
import {
  type AnnouncementForm,
  deleteAnnouncementCallable,
  pinAnnouncementCallable,
  saveAnnouncementCallable,
} from '@ambo/core/announcements/callables';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useSession } from '@/hooks/app/useSession';
import { callFunction } from '@/services/firebase/callFunction';

/** Edits `storedId`, or posts one new announcement however often the save is retried. */
export function useSaveAnnouncement(
  groupId: string,
  storedId: string | undefined,
): UseMutationResult<unknown, Error, AnnouncementForm> {
  const { functions } = useSession();
  const [announcementId] = useState(() => storedId ?? randomUUID());
  return useMutation({
    mutationFn: (form) =>
      callFunction(functions, saveAnnouncementCallable, { groupId, announcementId, isNew: !storedId, form }),
  });
}

export function useTogglePin(): UseMutationResult<unknown, Error, Announcement> {
  const { functions } = useSession();
  return useMutation({
    mutationFn: ({ groupId, id, pinned }) =>
      callFunction(functions, pinAnnouncementCallable, { groupId, announcementId: id, pinned: !pinned }),
  });
}

export function useDeleteAnnouncement(): UseMutationResult<unknown, Error, Announcement> {
  const { functions } = useSession();
  return useMutation({
    mutationFn: ({ groupId, id }) =>
      callFunction(functions, deleteAnnouncementCallable, { groupId, announcementId: id }),
  });
}

export function useShareAnnouncement(groupName: string): (announcement: Announcement) => void {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: ({ title, body }: Announcement) =>
      Share.share({ title, message: t('announcements.shareText', { title, body, groupName }) }),
  }).mutate;
}
