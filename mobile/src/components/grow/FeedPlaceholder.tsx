import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { PagedFeed } from '@/hooks/grow/usePagedFeed';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { OfflineState } from '../ui/OfflineState';
import { FeedRefreshControl } from './FeedRefreshControl';

interface PlaceholderContent {
  icon: LucideIcon;
  title: string;
  message: string;
  actionLabel: string;
  /** Defaults to refreshing the feed. */
  onAction?: () => void;
}

interface FeedPlaceholderProps {
  feed: PagedFeed<unknown>;
  skeleton: ReactNode;
  errorTitle: string;
  /** Without it, an empty feed shows as an error. */
  emptyContent?: PlaceholderContent;
}

/** The offline, loading, error or empty state of a feed that has no items to show. */
export function FeedPlaceholder({
  feed,
  skeleton,
  errorTitle,
  emptyContent,
}: FeedPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState />;
  if (!feed.items && !feed.isError) return skeleton;

  const errorContent: PlaceholderContent = {
    icon: CloudAlert,
    title: errorTitle,
    message: t('grow.errorMessage'),
    actionLabel: t('common.tryAgain'),
  };
  const { actionLabel, onAction, ...content } = emptyContent && !feed.isError ? emptyContent : errorContent;
  return (
    <EmptyState
      {...content}
      refreshControl={<FeedRefreshControl refreshing={feed.isRefreshing} onRefresh={feed.refresh} />}
    >
      <Button label={actionLabel} variant="secondary" onPress={onAction ?? feed.refresh} />
    </EmptyState>
  );
}
