import type { UseQueryResult } from '@tanstack/react-query';
import { type Draft, getDraftCache, SINGLETON_ID } from '@/services/chat/chatCache';
import { type Chat, getChatSources, readChat } from '@/services/chat/readChat';
import { readLastReadAt } from '@/services/chat/readState';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

export interface InitialChatState {
  draft: Draft;
  lastReadAt: number;
  openedAt: number;
}

export function useChat(groupId: string): UseQueryResult<Chat> {
  const session = useSession();
  return useLocalQuery({
    queryKey: ['chat', groupId],
    queryFn: () => readChat(session, groupId),
    sources: getChatSources(groupId),
  });
}

/** Read once when the chat opens, so that the unread divider stays where it is. */
export function useInitialChatState(groupId: string): UseQueryResult<InitialChatState> {
  const session = useSession();
  return useLocalQuery({
    queryKey: ['initialChatState', groupId],
    queryFn: async () => ({
      draft: (await session.cache.get(getDraftCache(groupId), SINGLETON_ID)) ?? { text: '', replyToId: null },
      lastReadAt: await readLastReadAt(session, groupId),
      openedAt: Date.now(),
    }),
    sources: [],
  });
}
