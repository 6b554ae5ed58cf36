import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DeleteMessageSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteMessageSheet({ onConfirm, onClose }: DeleteMessageSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('chat.confirmDelete.title')}
      message={t('chat.confirmDelete.message')}
      confirmLabel={t('chat.confirmDelete.confirm')}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onClose={onClose}
    />
  );
}
