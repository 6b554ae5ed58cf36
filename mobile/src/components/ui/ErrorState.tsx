import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudAlert} title={t('common.errorTitle')} message={useErrorMessage(error)}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
