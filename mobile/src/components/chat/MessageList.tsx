import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { type ReactNode, type RefObject, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, View } from 'react-native';
import type { MessageActions } from '@/hooks/chat/useMessageActions';
import type { MessageRows } from '@/hooks/chat/useMessageRows';
import { useMessageScroll } from '@/hooks/chat/useMessageScroll';
import type { MessageRowData } from '@/services/chat/messageRows';
import { IconButton } from '../ui/IconButton';
import { HistoryFooter } from './HistoryFooter';
import { MessageRow } from './MessageRow';

/** The scroll offset beyond which a new message leaves the list where it is. */
const LATEST_OFFSET_THRESHOLD = 160;
const VISIBLE_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: LATEST_OFFSET_THRESHOLD };

interface MessageListProps extends MessageRows {
  listRef: RefObject<FlatList<MessageRowData> | null>;
  actions: MessageActions;
  onSelect: (row: MessageRowData) => void;
}

export function MessageList(props: MessageListProps): ReactNode {
  const { rows, historyStatus, loadOlderPage, listRef, actions, onSelect } = props;
  const { t } = useTranslation();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const { highlightedMessageId, scrollToMessage, listProps } = useMessageScroll(listRef, props);
  const renderRow = useCallback<ListRenderItem<MessageRowData>>(
    ({ item }) => (
      <MessageRow
        row={item}
        isHighlighted={item.message.id === highlightedMessageId}
        actions={actions}
        onSelect={onSelect}
        onPressQuote={scrollToMessage}
      />
    ),
    [actions, highlightedMessageId, onSelect, scrollToMessage],
  );

  return (
    <View className="flex-1">
      <FlatList
        {...listProps}
        inverted
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={15}
        contentContainerStyle={{ paddingVertical: 10 }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={VISIBLE_POSITION}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > LATEST_OFFSET_THRESHOLD)
        }
        onEndReached={historyStatus === 'idle' ? loadOlderPage : undefined}
        onEndReachedThreshold={0.5}
        ListFooterComponent={<HistoryFooter status={historyStatus} onLoad={loadOlderPage} />}
      />
      {isScrolledBack && (
        <IconButton
          icon={ChevronsDown}
          label={t('chat.jumpToLatest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          className="absolute bottom-3 right-4 rounded-full border border-border-strong bg-surface"
        />
      )}
    </View>
  );
}
