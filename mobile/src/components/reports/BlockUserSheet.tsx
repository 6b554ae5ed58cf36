import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedUsers } from '@/hooks/reports/useBlockedUsers';
import { showToast } from '@/services/device/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface BlockUserSheetProps {
  userId: string;
  displayName: string;
  onClose: () => void;
}

export function BlockUserSheet({ userId, displayName, onClose }: BlockUserSheetProps): ReactNode {
  const { t } = useTranslation();
  const { blockUser } = useBlockedUsers();

  function confirmBlock(): void {
    blockUser(userId);
    showToast(t('reports.block.done', { name: displayName }));
    onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('reports.block.title', { name: displayName })}
      message={t('reports.block.message')}
      confirmLabel={t('reports.block.confirm')}
      onConfirm={confirmBlock}
      onClose={onClose}
    />
  );
}
