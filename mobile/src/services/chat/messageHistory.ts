import { type Message, messageSchema } from '@ambo/core/chat/message';
import type { Query, Unsubscribe } from 'firebase/firestore';
import { listenToQuery } from '../firebase/listeners';
import type { Session } from '../session/session';
import {
  createLiveRangeQuery,
  createOlderPageQuery,
  MAX_LIVE_RANGE_SIZE,
  type MessageCursor,
  PAGE_SIZE,
} from './messageQueries';
import { reportListenerError } from './reportListenerError';

export interface HistoryState {
  /** Newest first and contiguous. It overlaps the recent page. */
  messages: Message[];
  status: 'idle' | 'loading' | 'failed' | 'complete';
}

export const EMPTY_HISTORY: HistoryState = { messages: [], status: 'idle' };

interface MessageHistory {
  /** Loads one more page. `oldestRecentMessage` anchors the first one. */
  loadOlderPage: (oldestRecentMessage: MessageCursor) => void;
  stop: () => void;
}

/**
 * The messages that an open chat shows beyond its recent page. Each page has a listener, so that
 * deletions and reactions reach it. One more, the live range, keeps the messages that new ones push
 * out of the recent page, which would otherwise leave a gap.
 */
export function createMessageHistory(
  session: Session,
  groupId: string,
  onChange: (state: HistoryState) => void,
): MessageHistory {
  /** The live range, then the pages. `messages` is `null` while a range loads. */
  const ranges: { messages: Message[] | null; unsubscribe: Unsubscribe }[] = [];
  let state = EMPTY_HISTORY;

  function setState(nextState: HistoryState): void {
    state = nextState;
    onChange(state);
  }

  function stop(): void {
    for (const { unsubscribe } of ranges.splice(0)) unsubscribe();
  }

  function reset(status: HistoryState['status']): void {
    stop();
    setState({ messages: [], status });
  }

  function mergeRanges(): void {
    const [liveRange] = ranges;
    if (liveRange?.messages?.length === MAX_LIVE_RANGE_SIZE) return reset('idle');
    const messages = liveRange?.messages ? ranges.flatMap((range) => range.messages ?? []) : [];
    if (ranges.some((range) => !range.messages)) return setState({ messages, status: 'loading' });
    setState({ messages, status: ranges.at(-1)?.messages?.length === PAGE_SIZE ? 'idle' : 'complete' });
  }

  function addRange(query: Query): void {
    const range: (typeof ranges)[number] = {
      messages: null,
      unsubscribe: listenToQuery(query, {
        schema: messageSchema,
        onChange: (messages) => {
          range.messages = messages;
          mergeRanges();
        },
        onError: (error) => {
          reportListenerError(session, error);
          reset('failed');
        },
      }),
    };
    ranges.push(range);
  }

  function loadOlderPage(oldestRecentMessage: MessageCursor): void {
    if (state.status === 'loading' || state.status === 'complete') return;
    const cursor = state.messages.at(-1) ?? oldestRecentMessage;
    if (ranges.length === 0) addRange(createLiveRangeQuery(session.firestore, groupId, cursor));
    addRange(createOlderPageQuery(session.firestore, groupId, cursor));
    mergeRanges();
  }

  return { loadOlderPage, stop };
}
