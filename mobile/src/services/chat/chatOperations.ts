import type { Session } from '../session/session';
import type { SyncOperation } from '../sync/syncOperation';
import { deletionOperation } from './deletionOperation';
import { messageOperation } from './messageOperation';
import { reactionOperation } from './reactionOperation';

export const CHAT_OPERATIONS: SyncOperation<{ groupId: string }>[] = [
  messageOperation,
  reactionOperation,
  deletionOperation,
];

/** Erases the queued and refused writes of every group that the user is no longer in. */
export async function eraseOrphanedWrites({ syncQueue }: Session, activeGroupIds: string[]): Promise<void> {
  for (const operation of CHAT_OPERATIONS) {
    for (const { clientId, payload } of await syncQueue.list(operation)) {
      if (!activeGroupIds.includes(payload.groupId)) await syncQueue.remove(operation, clientId);
    }
  }
}
