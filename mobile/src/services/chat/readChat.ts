import type { Session } from '../session/session';
import { getQueuePath, type QueuedWrite, type SyncOperation } from '../sync/syncOperation';
import { getRecentPageCache, type MessagePage, SINGLETON_ID } from './chatCache';
import { CHAT_OPERATIONS } from './chatOperations';
import { deletionOperation, type MessageDeletion } from './deletionOperation';
import { messageOperation, type OutgoingMessage } from './messageOperation';
import { type ReactionChange, reactionOperation } from './reactionOperation';

/** What SQLite holds of one chat. Writes are oldest first. */
export interface Chat {
  /** `null` until the server has first answered. */
  page: MessagePage | null;
  messageWrites: QueuedWrite<OutgoingMessage>[];
  reactionWrites: QueuedWrite<ReactionChange>[];
  deletionWrites: QueuedWrite<MessageDeletion>[];
}

export function getChatSources(groupId: string): string[] {
  return [getRecentPageCache(groupId).path, ...CHAT_OPERATIONS.map(getQueuePath)];
}

export async function readChat({ cache, syncQueue }: Session, groupId: string): Promise<Chat> {
  async function listWrites<Payload extends { groupId: string }>(
    operation: SyncOperation<Payload>,
  ): Promise<QueuedWrite<Payload>[]> {
    return (await syncQueue.list(operation)).filter(({ payload }) => payload.groupId === groupId);
  }

  // The queue is read first: a write that is sent meanwhile is then in at least one of the two.
  return {
    messageWrites: await listWrites(messageOperation),
    reactionWrites: await listWrites(reactionOperation),
    deletionWrites: await listWrites(deletionOperation),
    page: await cache.get(getRecentPageCache(groupId), SINGLETON_ID),
  };
}
