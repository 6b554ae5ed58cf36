import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import type { PagedFeed } from '@/hooks/grow/usePagedFeed';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function NextPageStatus({ feed }: { feed: PagedFeed<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { accentText } = useColors();
  if (feed.isLoadingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={accentText} className="py-4" />;
  }
  if (!feed.isNextPageError) return null;
  return (
    <Notice icon={CloudAlert} message={t('grow.nextPageError')}>
      <Button label={t('common.tryAgain')} variant="secondary" size="small" onPress={feed.loadNextPage} />
    </Notice>
  );
}
