import { getDeletionFields, getMessageKey, type Message } from '@ambo/core/chat/message';
import { applyReaction } from '@ambo/core/chat/reactions';
import { createLocalMessage } from './messageOperation';
import type { Chat } from './readChat';

export interface TimelineEntry {
  key: string;
  message: Message;
  delivery: 'queued' | 'sent' | 'failed';
}

function applyQueuedChanges(storedMessage: Message, chat: Chat, uid: string): Message {
  const isPendingFor = (write: Chat['deletionWrites'][number]): boolean =>
    !write.errorCode && write.payload.messageId === storedMessage.id;
  let message = storedMessage;
  for (const { payload } of chat.reactionWrites.filter(isPendingFor)) {
    message = { ...message, reactions: applyReaction(message.reactions, uid, payload.emoji) };
  }
  return chat.deletionWrites.some(isPendingFor) ? { ...message, ...getDeletionFields('sender') } : message;
}

/** Merges queued, recent and older messages, newest first. Each message appears once. */
export function buildTimeline(chat: Chat, historyMessages: Message[], uid: string): TimelineEntry[] {
  const { messages = [], acknowledgedMessages = [] } = chat.page ?? {};
  const oldestRecentAt = messages.at(-1)?.createdAt ?? 0;
  const olderMessages = historyMessages.filter(({ createdAt }) => createdAt <= oldestRecentAt);

  const storedEntries = new Map<string, TimelineEntry>();
  for (const message of [...acknowledgedMessages, ...messages, ...olderMessages]) {
    const key = getMessageKey(message);
    if (storedEntries.has(key)) continue;
    storedEntries.set(key, { key, message: applyQueuedChanges(message, chat, uid), delivery: 'sent' });
  }

  const queuedEntries = chat.messageWrites
    .map((write): TimelineEntry => {
      const message = createLocalMessage(uid, write);
      return { key: getMessageKey(message), message, delivery: write.errorCode ? 'failed' : 'queued' };
    })
    .filter(({ key }) => !storedEntries.has(key));
  return [...queuedEntries.reverse(), ...storedEntries.values()];
}
