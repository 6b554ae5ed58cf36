import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function OfflineState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      title={t('common.offlineTitle')}
      message={message ?? t('common.offlineMessage')}
    />
  );
}
