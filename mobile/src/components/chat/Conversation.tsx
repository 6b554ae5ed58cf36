import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { InitialChatState } from '@/hooks/chat/useChat';
import { useMarkAsRead } from '@/hooks/chat/useMarkAsRead';
import { useMessageActions } from '@/hooks/chat/useMessageActions';
import { useMessageRows } from '@/hooks/chat/useMessageRows';
import type { MessageRowData } from '@/services/chat/messageRows';
import type { Chat } from '@/services/chat/readChat';
import { EmptyState } from '../ui/EmptyState';
import { OfflineState } from '../ui/OfflineState';
import { ChatComposer } from './ChatComposer';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';
import { type MessageSelection, MessageSheets } from './MessageSheets';

interface ConversationProps {
  groupId: string;
  isLeader: boolean;
  chat: Chat;
  initialState: InitialChatState;
}

function NoMessages({ isLoaded }: { isLoaded: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isLoaded) return isOnline ? <ChatSkeleton /> : <OfflineState />;
  return <EmptyState icon={MessagesSquare} title={t('chat.emptyTitle')} message={t('chat.emptyMessage')} />;
}

export function Conversation({ groupId, isLeader, chat, initialState }: ConversationProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlatList<MessageRowData>>(null);
  const messageRows = useMessageRows(groupId, chat, initialState);
  const actions = useMessageActions();
  const [replyToId, setReplyToId] = useState(initialState.draft.replyToId);
  const [selection, setSelection] = useState<MessageSelection | null>(null);
  const openMenu = useCallback((row: MessageRowData) => setSelection({ row, sheetName: 'menu' }), []);
  useMarkAsRead(groupId, chat.page?.messages[0]?.createdAt);
  const { rows, historyStatus } = messageRows;

  function handleSent(): void {
    setReplyToId(null);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    // The keyboard covers the home bar, so the composer's inset for it goes behind the keyboard.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      {rows.length === 0 && historyStatus === 'complete' ? (
        <NoMessages isLoaded={chat.page !== null} />
      ) : (
        <MessageList {...messageRows} listRef={listRef} actions={actions} onSelect={openMenu} />
      )}
      <ChatComposer
        groupId={groupId}
        initialText={initialState.draft.text}
        replyToId={replyToId}
        quotedMessage={rows.find(({ message }) => message.id === replyToId)?.message}
        onCancelReply={() => setReplyToId(null)}
        onSent={handleSent}
      />
      {selection && (
        <MessageSheets
          {...selection}
          isLeader={isLeader}
          actions={actions}
          onReply={setReplyToId}
          onChange={setSelection}
        />
      )}
    </KeyboardAvoidingView>
  );
}
