import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SkeletonBlock } from '../ui/Skeleton';

interface SectionStateProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'>;
  offlineMessage: string;
}

/** The offline, error or loading state of one card on a screen whose other cards still work. */
export function SectionState({ query, offlineMessage }: SectionStateProps): ReactNode {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(query.error);
  if (query.isPaused) return <Notice icon={WifiOff} message={offlineMessage} />;
  if (query.error) {
    return (
      <Notice icon={CloudAlert} message={errorMessage} tone="danger">
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          size="small"
          onPress={() => void query.refetch()}
        />
      </Notice>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock className="h-48 rounded-card" />
    </View>
  );
}
