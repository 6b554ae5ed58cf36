import type { Message } from '@ambo/core/chat/message';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/hooks/account/useUser';
import { useMemberName } from '@/hooks/chat/useMemberName';
import { useQuotedMessage } from '@/hooks/chat/useQuotedMessage';
import { isFromBlockedUser } from '@/services/chat/chatSummary';
import { Text } from '../ui/Text';

interface QuoteProps {
  groupId: string;
  messageId: string;
  /** The quoted message, if the chat has loaded it. */
  loadedMessage: Message | undefined;
  isOnDark?: boolean;
}

export function Quote({ groupId, messageId, loadedMessage, isOnDark }: QuoteProps): ReactNode {
  const { t } = useTranslation();
  const { authId, blockedUserIds } = useUser();
  const message = useQuotedMessage(groupId, messageId, loadedMessage);
  const { name } = useMemberName(groupId, message?.senderId ?? null);
  const isBlocked = message !== null && isFromBlockedUser(message, blockedUserIds);

  function getExcerpt(): string {
    if (!message) return t('chat.unloadedQuote');
    if (isBlocked) return t('chat.blockedQuote');
    return message.status === 'deleted' ? t('chat.deleted.sender') : message.text;
  }

  return (
    <View className="border-l-[3px] border-accent pl-2">
      {message && !isBlocked && (
        <Text variant="captionStrong" color={isOnDark ? 'onDark' : 'text'} numberOfLines={1}>
          {message.senderId === authId ? t('chat.you') : name}
        </Text>
      )}
      <Text variant="caption" color={isOnDark ? 'onDarkMuted' : 'textMuted'} numberOfLines={2}>
        {getExcerpt()}
      </Text>
    </View>
  );
}
