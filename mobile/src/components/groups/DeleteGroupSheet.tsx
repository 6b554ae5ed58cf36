import { deleteGroupCallable } from '@ambo/core/groups/callables';
import type { Group } from '@ambo/core/groups/group';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndOwnMembership } from '@/hooks/groups/useEndOwnMembership';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DeleteGroupSheetProps {
  group: Pick<Group, 'id' | 'name'>;
  onClose: () => void;
}

export function DeleteGroupSheet({ group, onClose }: DeleteGroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useEndOwnMembership(deleteGroupCallable);
  return (
    <ConfirmSheet
      isDestructive
      title={t('groups.settings.deleteTitle', { name: group.name })}
      message={t('groups.settings.deleteMessage')}
      confirmLabel={t('groups.settings.deleteConfirm')}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate({ groupId: group.id }, { onSettled: onClose })}
      onClose={onClose}
    />
  );
}
