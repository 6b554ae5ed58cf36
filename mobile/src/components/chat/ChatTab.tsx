import type { ReactNode } from 'react';
import { useChat, useInitialChatState } from '@/hooks/chat/useChat';
import { PinnedAnnouncement } from '../announcements/PinnedAnnouncement';
import type { GroupTabProps } from '../groups/groupTabProps';
import { QueryState } from '../ui/QueryState';
import { ChatSkeleton } from './ChatSkeleton';
import { Conversation } from './Conversation';

export function ChatTab({ group: { id: groupId }, isLeader }: GroupTabProps): ReactNode {
  const initialStateQuery = useInitialChatState(groupId);
  const chatQuery = useChat(groupId);
  return (
    <>
      <PinnedAnnouncement groupId={groupId} />
      <QueryState query={initialStateQuery} skeleton={<ChatSkeleton />}>
        {(initialState) => (
          <QueryState query={chatQuery} skeleton={<ChatSkeleton />}>
            {(chat) => (
              <Conversation groupId={groupId} isLeader={isLeader} chat={chat} initialState={initialState} />
            )}
          </QueryState>
        )}
      </QueryState>
    </>
  );
}
