import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList, FlatListProps } from 'react-native';
import { PAGE_SIZE } from '@/services/chat/messageQueries';
import type { MessageRowData } from '@/services/chat/messageRows';
import { showToast } from '@/services/device/toast';
import { useIsOnline } from '../app/useIsOnline';
import type { MessageRows } from './useMessageRows';

/** A row can be scrolled to only once it is loaded and measured, so the scroll is retried. */
const RETRY_INTERVAL_MS = 100;
const HIGHLIGHT_DURATION_MS = 1500;
/** No more pages are loaded for a quoted message beyond this many rows. */
const MAX_SEARCHED_ROW_COUNT = 10 * PAGE_SIZE;

type ScrollTarget = { kind: 'unreadDivider' } | { kind: 'message'; messageId: string };

interface MessageScroll {
  highlightedMessageId: string | null;
  /** Keeps its identity, so that it can be passed to memoized rows. */
  scrollToMessage: (messageId: string) => void;
  listProps: Pick<FlatListProps<MessageRowData>, 'onScrollBeginDrag' | 'onScrollToIndexFailed'>;
}

/** Only the newest page is searched for the divider, so that opening a chat reads nothing more. */
function findTargetIndex(rows: MessageRowData[], target: ScrollTarget): number {
  return target.kind === 'message'
    ? rows.findIndex(({ message }) => message.id === target.messageId)
    : rows.slice(0, PAGE_SIZE).findIndex(({ isFirstUnread }) => isFirstUnread);
}

/** Scrolls the inverted list to the unread divider once, and to a message on request. A drag cancels it. */
export function useMessageScroll(
  listRef: RefObject<FlatList<MessageRowData> | null>,
  { rows, historyStatus, loadOlderPage }: MessageRows,
): MessageScroll {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [target, setTarget] = useState<ScrollTarget | null>({ kind: 'unreadDivider' });
  const [highlightedMessageId, setHighlightedMessageId] = useState<string | null>(null);
  const hasScrollFailed = useRef(false);
  const index = target ? findTargetIndex(rows, target) : -1;
  const messageId = target?.kind === 'message' ? target.messageId : null;
  const isPending = index >= 0 || messageId !== null;

  function searchOlderPage(): void {
    const hasOlderPage = historyStatus === 'idle' || historyStatus === 'loading';
    if (isOnline && hasOlderPage && rows.length < MAX_SEARCHED_ROW_COUNT) return loadOlderPage();
    setTarget(null);
    showToast(t(isOnline ? 'chat.quoteNotLoaded' : 'chat.olderOffline'));
  }

  const attemptScroll = useEffectEvent(() => {
    if (index < 0) return searchOlderPage();
    hasScrollFailed.current = false;
    // In an inverted list, `viewPosition` 1 is the top edge.
    listRef.current?.scrollToIndex({ index, viewPosition: messageId ? 0.5 : 1, animated: false });
    if (hasScrollFailed.current) return;
    setTarget(null);
    setHighlightedMessageId(messageId);
  });

  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setInterval(() => attemptScroll(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPending]);

  useEffect(() => {
    if (!highlightedMessageId) return undefined;
    const timer = setTimeout(() => setHighlightedMessageId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedMessageId]);

  return {
    highlightedMessageId,
    scrollToMessage: useCallback((id) => setTarget({ kind: 'message', messageId: id }), []),
    listProps: {
      onScrollBeginDrag: () => setTarget(null),
      // Moving to the last measured row makes the list render and measure the ones after it.
      onScrollToIndexFailed: ({ averageItemLength, highestMeasuredFrameIndex }) => {
        hasScrollFailed.current = true;
        const offset = averageItemLength * highestMeasuredFrameIndex;
        listRef.current?.scrollToOffset({ offset, animated: false });
      },
    },
  };
}
