import type { Announcement } from '@ambo/core/announcements/announcement';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useDeleteAnnouncement, useTogglePin } from '@/hooks/announcements/useAnnouncementMutations';

interface AnnouncementMenuProps {
  /** The menu is open while this is set. */
  announcement: Announcement | undefined;
  onShare: (announcement: Announcement) => void;
  onClose: () => void;
}

/** A leader's actions on an announcement, and the confirmation of a deletion. */
export function AnnouncementMenu({ announcement, onShare, onClose }: AnnouncementMenuProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const togglePin = useTogglePin();
  const deletion = useDeleteAnnouncement();
  const [deletionTarget, setDeletionTarget] = useState<Announcement>();
  const closeConfirmation = (): void => setDeletionTarget(undefined);

  return (
    <>
      {announcement && (
        <MenuSheet
          title={announcement.title}
          onClose={onClose}
          actions={[
            {
              icon: announcement.pinned ? PinOff : Pin,
              label: t(announcement.pinned ? 'announcements.unpin' : 'announcements.pin'),
              onPress: () => togglePin.mutate(announcement),
            },
            {
              icon: Pencil,
              label: t('common.edit'),
              onPress: () =>
                router.push(`/group/${announcement.groupId}/announcement?editId=${announcement.id}`),
            },
            { icon: Share, label: t('common.share'), onPress: () => onShare(announcement) },
            {
              icon: Trash,
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => setDeletionTarget(announcement),
            },
          ]}
        />
      )}
      {deletionTarget && (
        <ConfirmSheet
          isDestructive
          title={t('announcements.delete.title')}
          message={t('announcements.delete.message', { title: deletionTarget.title })}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(deletionTarget, { onSuccess: closeConfirmation })}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}
