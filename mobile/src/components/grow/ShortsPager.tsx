import type { VideoItem } from '@ambo/core/grow/items';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import type { PagedFeed } from '@/hooks/grow/usePagedFeed';
import { FeedRefreshControl } from './FeedRefreshControl';
import { NextPageStatus } from './NextPageStatus';
import { ShortPage } from './ShortPage';

/** Players load this many pages to each side of the visible one, so that a swipe starts at once. */
const PRELOAD_DISTANCE = 1;

/** A `FlatList`, because a recycled page would hand its player's state to another video. */
export function ShortsPager({ feed }: { feed: PagedFeed<VideoItem> }): ReactNode {
  const { t } = useTranslation();
  const isScreenActive = useIsScreenActive();
  const [pageHeight, setPageHeight] = useState(0);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const lastIndex = (feed.items?.length ?? 0) - 1;

  return (
    <View
      aria-label={t('grow.sections.shorts')}
      className="flex-1 bg-black"
      // A hidden tab can report no height, which would unmount the list and lose its position.
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height || pageHeight)}
    >
      {pageHeight > 0 && (
        <FlatList
          data={feed.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ShortPage
              video={item}
              height={pageHeight}
              hasPlayer={Math.abs(index - visibleIndex) <= PRELOAD_DISTANCE}
              isActive={isScreenActive && index === visibleIndex}
            />
          )}
          getItemLayout={(_items, index) => ({ index, length: pageHeight, offset: index * pageHeight })}
          pagingEnabled
          showsVerticalScrollIndicator={false}
          initialNumToRender={2}
          windowSize={5}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => {
            const index = Math.round(nativeEvent.contentOffset.y / pageHeight);
            setVisibleIndex(Math.max(0, Math.min(index, lastIndex)));
          }}
          refreshControl={<FeedRefreshControl refreshing={feed.isRefreshing} onRefresh={feed.refresh} />}
          onEndReached={feed.loadNextPage}
          onEndReachedThreshold={3}
          ListFooterComponent={<NextPageStatus feed={feed} />}
        />
      )}
    </View>
  );
}
