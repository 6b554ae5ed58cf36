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
  actions: MessageActions;
  onSelect: (row: MessageRowData) => void;
}

function MessageRowContent({ row, actions, onSelect }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { message, delivery, isOwn, isFirstOfRun } = row;
  return (
    <View>
      {row.isFirstOfDay && <DateSeparator date={message.createdAt} />}
      {row.isFirstUnread && <UnreadDivider />}
      <View className={`flex-row gap-2 ${isFirstOfRun ? 'pt-2.5' : 'pt-1'} ${isOwn ? 'pl-10' : 'pr-6'}`}>
        {!isOwn && <View className="w-8">{isFirstOfRun && <SenderAvatar message={message} />}</View>}
        <View className={`flex-1 ${isOwn ? 'items-end' : 'items-start'}`}>
          <MessageBubble row={row} onPress={() => onSelect(row)} />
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
