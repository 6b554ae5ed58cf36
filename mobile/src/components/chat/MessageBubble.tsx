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

function getBubbleClassName({ isOwn, isFirstOfRun, message, delivery }: MessageRowData): string {
  const corner = isOwn ? 'rounded-br-md' : isFirstOfRun ? 'rounded-tl-md' : '';
  if (message.status === 'deleted') return `${corner} border-border`;
  if (delivery === 'failed') return `${corner} border-danger bg-danger-muted`;
  return `${corner} ${isOwn ? 'border-own-bubble bg-own-bubble' : 'border-border bg-surface'}`;
}

export function MessageBubble({ row, onPress }: { row: MessageRowData; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { message, delivery, isOwn } = row;
  const isDeleted = message.status === 'deleted';
  const isOnDark = isOwn && !isDeleted && delivery !== 'failed';
  return (
    <Touchable
      accessibilityHint={isDeleted ? undefined : t('chat.menu.open')}
      disabled={isDeleted}
      onPress={onPress}
      onLongPress={onPress}
      className={`min-h-11 max-w-full justify-center gap-1 rounded-card border px-3 py-2 ${getBubbleClassName(row)}`}
    >
      {!isOwn && row.isFirstOfRun && <SenderName message={message} />}
      {message.replyToId && !isDeleted ? (
        <Quote
          groupId={message.groupId}
          messageId={message.replyToId}
          loadedMessage={row.quotedMessage}
          isOnDark={isOnDark}
        />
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
