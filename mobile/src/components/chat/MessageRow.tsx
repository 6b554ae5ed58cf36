import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MessageActions } from '@/hooks/chat/useMessageActions';
import type { MessageRowData } from '@/services/chat/messageRows';
import { Button } from '../ui/Button';
import { MessageBubble } from './MessageBubble';
import { ReactionChips } from './ReactionChips';
import { SenderAvatar } from './Sender';
import { DateSeparator, UnreadDivider } from './Separators';

interface MessageRowProps {
  row: MessageRowData;
  isHighlighted: boolean;
  actions: MessageActions;
  onSelect: (row: MessageRowData) => void;
  onPressQuote: (messageId: string) => void;
}

function MessageRowContent({
  row,
  isHighlighted,
  actions,
  onSelect,
  onPressQuote,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { message, delivery, isOwn, isFirstOfRun } = row;
  return (
    <View>
      {row.isFirstOfDay && <DateSeparator date={message.createdAt} />}
      {row.isFirstUnread && <UnreadDivider />}
      <View
        className={`flex-row gap-2 py-0.5 ${isFirstOfRun ? 'mt-1.5' : ''} ${isOwn ? 'pl-14 pr-4' : 'pl-4 pr-10'} ${isHighlighted ? 'bg-accent-muted' : ''}`}
      >
        {!isOwn && <View className="w-8">{isFirstOfRun && <SenderAvatar message={message} />}</View>}
        <View className={`flex-1 ${isOwn ? 'items-end' : 'items-start'}`}>
          <MessageBubble row={row} onPress={() => onSelect(row)} onPressQuote={onPressQuote} />
          {message.status === 'sent' && (
            <ReactionChips
              reactions={message.reactions}
              onToggle={(emoji) => actions.toggleReaction(message, emoji)}
            />
          )}
          {delivery === 'failed' && (
            <View className="flex-row flex-wrap justify-end">
              <Button
                label={t('common.retry')}
                variant="link"
                size="small"
                onPress={() => actions.retryFailedMessage(message)}
              />
              <Button
                label={t('common.delete')}
                variant="link"
                size="small"
                onPress={() => actions.discardFailedMessage(message)}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

/** Compared by value, because each read from SQLite yields new objects. */
export const MessageRow = memo(
  MessageRowContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);
