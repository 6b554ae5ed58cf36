import type { Message } from '@ambo/core/chat/message';
import { isSameDay } from 'date-fns/isSameDay';
import { isFromBlockedUser, isUnread } from './chatSummary';
import type { TimelineEntry } from './timeline';

/** A sender's name is repeated after a pause of this length. */
const MAX_RUN_INTERVAL_MS = 10 * 60_000;

/** Depends only on its message and the one before, so that a new message changes no other row. */
export interface MessageRowData extends TimelineEntry {
  isOwn: boolean;
  /** The message replied to, if it is in the timeline. */
  quotedMessage: Message | undefined;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  /** The first of consecutive messages from one sender. */
  isFirstOfRun: boolean;
}

interface RowOptions {
  uid: string;
  blockedUserIds: string[];
  /** Messages from after `lastReadAt` until `openedAt` are below the unread divider. */
  lastReadAt: number;
  openedAt: number;
  hasOlderMessages: boolean;
}

/** The rows of `timeline`, newest first, without those of blocked users. */
export function createMessageRows(timeline: TimelineEntry[], options: RowOptions): MessageRowData[] {
  const { uid, blockedUserIds, lastReadAt, openedAt, hasOlderMessages } = options;
  const messagesById = new Map(timeline.map(({ message }) => [message.id, message]));
  const entries = timeline.filter(({ message }) => !isFromBlockedUser(message, blockedUserIds));
  const firstUnreadEntry = entries
    .filter(({ message }) => message.createdAt <= openedAt && isUnread(message, uid, lastReadAt))
    .at(-1);

  const rows = entries.map((entry, index) => {
    const { senderId, createdAt, replyToId } = entry.message;
    const previous = entries[index + 1]?.message;
    const isFirstOfDay = !previous || !isSameDay(previous.createdAt, createdAt);
    const isFirstUnread = entry === firstUnreadEntry;
    const isContinuation =
      previous?.senderId === senderId && createdAt - previous.createdAt < MAX_RUN_INTERVAL_MS;
    return {
      ...entry,
      isOwn: senderId === uid,
      quotedMessage: replyToId ? messagesById.get(replyToId) : undefined,
      isFirstOfDay,
      isFirstUnread,
      isFirstOfRun: isFirstOfDay || isFirstUnread || !isContinuation,
    };
  });
  // The oldest loaded message waits for its predecessor, which decides its separators.
  return hasOlderMessages && rows.length > 1 ? rows.slice(0, -1) : rows;
}
