import { useEffect, useMemo, useState } from 'react';
import { createMessageHistory, EMPTY_HISTORY, type HistoryState } from '@/services/chat/messageHistory';
import { createMessageRows, type MessageRowData } from '@/services/chat/messageRows';
import type { Chat } from '@/services/chat/readChat';
import { buildTimeline } from '@/services/chat/timeline';
import { useUser } from '../account/useUser';
import { useSession } from '../app/useSession';
import type { InitialChatState } from './useChat';

export interface MessageRows {
  /** Newest first. */
  rows: MessageRowData[];
  historyStatus: HistoryState['status'];
  loadOlderPage: () => void;
}

export function useMessageRows(
  groupId: string,
  chat: Chat,
  { lastReadAt, openedAt }: InitialChatState,
): MessageRows {
  const session = useSession();
  const { uid } = session;
  const { blockedUserIds } = useUser();
  const [historyState, setHistoryState] = useState(EMPTY_HISTORY);
  const [history] = useState(() => createMessageHistory(session, groupId, setHistoryState));
  useEffect(() => history.stop, [history]);

  const historyStatus = chat.page?.hasOlderMessages ? historyState.status : 'complete';
  const hasOlderMessages = historyStatus !== 'complete';
  const rows = useMemo(() => {
    const timeline = buildTimeline(chat, historyState.messages, uid);
    return createMessageRows(timeline, { uid, blockedUserIds, lastReadAt, openedAt, hasOlderMessages });
  }, [chat, historyState.messages, uid, blockedUserIds, lastReadAt, openedAt, hasOlderMessages]);

  function loadOlderPage(): void {
    const oldestRecentMessage = chat.page?.messages.at(-1);
    if (hasOlderMessages && oldestRecentMessage) history.loadOlderPage(oldestRecentMessage);
  }

  return { rows, historyStatus, loadOlderPage };
}
