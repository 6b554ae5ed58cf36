import type { GroupEvent } from '@ambo/core/events/event';
import { useRouter } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuAction, MenuSheet } from '@/components/ui/MenuSheet';
import { useCancelEvent } from '@/hooks/events/useEventMutations';

/** The button that opens a leader's actions on an event. */
export function EventMenu({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const cancellation = useCancelEvent();
  const [openSheet, setOpenSheet] = useState<'menu' | 'cancellation'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const editorRoute = `/group/${event.groupId}/event`;

  function listActions(): MenuAction[] {
    const duplicate = {
      icon: Copy,
      label: t('events.duplicate'),
      onPress: () => router.push(`${editorRoute}?copyId=${event.id}`),
    };
    if (event.isCancelled) return [duplicate];
    const edit = {
      icon: Pencil,
      label: t('common.edit'),
      onPress: () => router.push(`${editorRoute}?editId=${event.id}`),
    };
    if (event.endsAt <= Date.now()) return [edit, duplicate];
    const cancel = {
      icon: CalendarX,
      label: t('events.cancel.confirm'),
      isDestructive: true,
      onPress: () => setOpenSheet('cancellation'),
    };
    return [edit, duplicate, cancel];
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('events.options')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <MenuSheet title={event.title} actions={listActions()} onClose={closeSheet} />}
      {openSheet === 'cancellation' && (
        <ConfirmSheet
          isDestructive
          title={t('events.cancel.title')}
          message={t('events.cancel.message')}
          confirmLabel={t('events.cancel.confirm')}
          cancelLabel={t('events.cancel.keep')}
          isLoading={cancellation.isPending}
          onConfirm={() => cancellation.mutate(event, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
