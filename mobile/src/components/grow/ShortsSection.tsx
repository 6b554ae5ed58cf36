import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShorts } from '@/hooks/grow/useVideos';
import { FeedPlaceholder } from './FeedPlaceholder';
import { ShortSkeleton } from './FeedSkeleton';
import { ShortsPager } from './ShortsPager';

export function ShortsSection(): ReactNode {
  const { t } = useTranslation();
  const feed = useShorts();
  if (feed.items?.length) return <ShortsPager feed={feed} />;
  return (
    <FeedPlaceholder
      feed={feed}
      skeleton={<ShortSkeleton />}
      errorTitle={t('grow.shorts.error')}
      emptyContent={{
        icon: Smartphone,
        title: t('grow.shorts.emptyTitle'),
        message: t('grow.emptyVideosMessage'),
        actionLabel: t('grow.checkAgain'),
      }}
    />
  );
}
