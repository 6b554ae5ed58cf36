import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '@/hooks/app/useOpenUrl';
import { useNews, useNewsSources } from '@/hooks/grow/useNews';
import { FeedList } from './FeedList';
import { FeedPlaceholder } from './FeedPlaceholder';
import { FeedSkeleton } from './FeedSkeleton';
import { ItemCard } from './ItemCard';
import { SourceFilter } from './SourceFilter';

interface NewsFeedProps {
  source: string | null;
  onShowAll: () => void;
}

function NewsFeed({ source, onShowAll }: NewsFeedProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const feed = useNews(source);

  if (!feed.items?.length) {
    const emptySourceContent = {
      icon: Newspaper,
      title: t('grow.news.emptyTitle', { source }),
      message: t('grow.news.emptyMessage'),
      actionLabel: t('grow.news.showAll'),
      onAction: onShowAll,
    };
    return (
      <FeedPlaceholder
        feed={feed}
        skeleton={<FeedSkeleton />}
        errorTitle={t('grow.news.error')}
        // The sources publish daily, so no news at all means that the ingest could not read them.
        emptyContent={source === null ? undefined : emptySourceContent}
      />
    );
  }
  return (
    <FeedList
      feed={feed}
      label={t('grow.sections.news')}
      renderCard={(item, isLead) => (
        <ItemCard
          item={item}
          imageUrl={item.imageUrl}
          shareUrl={item.url}
          isLead={isLead}
          onPress={() => openUrl(item.url)}
        />
      )}
    />
  );
}

export function NewsSection(): ReactNode {
  const [source, setSource] = useState<string | null>(null);
  const sources = useNewsSources();
  return (
    <>
      {sources.length > 0 && <SourceFilter sources={sources} selectedSource={source} onSelect={setSource} />}
      <NewsFeed key={source} source={source} onShowAll={() => setSource(null)} />
    </>
  );
}
