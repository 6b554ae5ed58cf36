import { randomUUID } from 'expo-crypto';
import type { Session } from '../session/session';
import type { Draft } from './chatCache';
import { messageOperation } from './messageOperation';

/** Resolves once the message is in the durable queue. */
export function sendMessage(
  { syncQueue }: Session,
  groupId: string,
  { text, replyToId }: Draft,
): Promise<void> {
  const payload = { groupId, text: text.trim(), replyToId, queuedAt: Date.now() };
  return syncQueue.enqueue(messageOperation, randomUUID(), payload);
}
