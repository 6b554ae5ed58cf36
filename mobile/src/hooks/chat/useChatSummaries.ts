import { useQueries } from '@tanstack/react-query';
import { type ChatSummary, getChatSummarySources, readChatSummary } from '@/services/chat/chatSummary';
import { useUser } from '../account/useUser';
import { useSession } from '../app/useSession';

/** One summary for each of `groupIds`, in order, or `undefined` while it is read from SQLite. */
export function useChatSummaries(groupIds: string[]): (ChatSummary | undefined)[] {
  const session = useSession();
  const { blockedUserIds } = useUser();
  return useQueries({
    queries: groupIds.map((groupId) => ({
      queryKey: ['chatSummary', groupId, blockedUserIds],
      queryFn: () => readChatSummary(session, groupId, blockedUserIds),
      meta: { sources: getChatSummarySources(groupId) },
      networkMode: 'always' as const,
      staleTime: Infinity,
      gcTime: 0,
    })),
    combine: (results) => results.map(({ data }) => data),
  });
}
