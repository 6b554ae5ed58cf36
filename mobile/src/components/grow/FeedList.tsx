import type { FeedItem } from '@ambo/core/grow/items';
import { FlashList } from '@shopify/flash-list';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { PagedFeed } from '@/hooks/grow/usePagedFeed';
import { Notice } from '../ui/Notice';
import { FeedRefreshControl } from './FeedRefreshControl';
import { NextPageStatus } from './NextPageStatus';

interface FeedListProps<Item> {
  feed: PagedFeed<Item>;
  label: string;
  renderCard: (item: Item, isLead: boolean) => ReactNode;
}

/** A lead card and rows, with pull to refresh and paging. */
export function FeedList<Item extends FeedItem>({ feed, label, renderCard }: FeedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <View className="px-5 pb-3">
          <Notice icon={WifiOff} message={t('grow.offlineNotice')} />
        </View>
      )}
      <FlashList
        aria-label={label}
        data={feed.items}
        keyExtractor={({ id }) => id}
        getItemType={(_item, index) => (index === 0 ? 'lead' : 'row')}
        renderItem={({ item, index }) => <View className="pb-3">{renderCard(item, index === 0)}</View>}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 8 }}
        // The default would keep the old first item in view, and hide what a refresh brought.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<FeedRefreshControl refreshing={feed.isRefreshing} onRefresh={feed.refresh} />}
        onEndReached={feed.loadNextPage}
        onEndReachedThreshold={1}
        ListFooterComponent={<NextPageStatus feed={feed} />}
      />
    </>
  );
}
