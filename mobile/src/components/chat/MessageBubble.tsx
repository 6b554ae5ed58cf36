import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MessageRowData } from '@/services/chat/messageRows';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DeliveryLabel } from './DeliveryLabel';
import { MessageText } from './MessageText';
import { Quote } from './Quote';
import { SenderName } from './Sender';

interface MessageBubbleProps {
  row: MessageRowData;
  onPress: () => void;
  onPressQuote: (messageId: string) => void;
}

function getBubbleClassName({ isOwn, isFirstOfRun, message, delivery }: MessageRowData): string {
  const corner = isOwn ? 'rounded-br-md' : isFirstOfRun ? 'rounded-tl-md' : '';
  if (message.status === 'deleted') return `${corner} border-border`;
  if (delivery === 'failed') return `${corner} border-danger bg-danger-muted`;
  return `${corner} ${isOwn ? 'border-own-bubble bg-own-bubble' : 'border-border bg-surface'}`;
}

export function MessageBubble({ row, onPress, onPressQuote }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { message, delivery, isOwn } = row;
  const isDeleted = message.status === 'deleted';
  const isOnDark = isOwn && !isDeleted && delivery !== 'failed';
  const replyToId = isDeleted ? null : message.replyToId;
  const showQuotedMessage = (): void => void (replyToId && onPressQuote(replyToId));
  return (
    <Touchable
      accessibilityHint={isDeleted ? undefined : t('chat.menu.open')}
      // A screen reader takes the bubble as one element, and cannot reach the quote inside it.
      accessibilityActions={replyToId ? [{ name: 'showQuoted', label: t('chat.showQuoted') }] : undefined}
      onAccessibilityAction={showQuotedMessage}
      disabled={isDeleted}
      onPress={onPress}
      onLongPress={onPress}
      className={`min-h-11 max-w-full justify-center gap-1 rounded-card border px-3 py-2 ${getBubbleClassName(row)}`}
    >
      {!isOwn && row.isFirstOfRun && <SenderName message={message} />}
      {replyToId ? (
        <Touchable role="link" hitSlop={4} onPress={showQuotedMessage} onLongPress={onPress}>
          <Quote
            groupId={message.groupId}
            messageId={replyToId}
            loadedMessage={row.quotedMessage}
            isOnDark={isOnDark}
          />
        </Touchable>
      ) : null}
      <View className="flex-row flex-wrap items-end gap-x-2.5">
        {isDeleted ? (
          <Text variant="secondary" color="textMuted" className="shrink">
            {t(`chat.deleted.${message.deletedBy ?? 'sender'}`)}
          </Text>
        ) : (
          <MessageText text={message.text} isOnDark={isOnDark} />
        )}
        <DeliveryLabel createdAt={message.createdAt} delivery={delivery} isOnDark={isOnDark} />
      </View>
    </Touchable>
  );
}
