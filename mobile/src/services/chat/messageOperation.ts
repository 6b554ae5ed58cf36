import { type Message, messageSchema } from '@ambo/core/chat/message';
import { FirebaseError } from 'firebase/app';
import { addDoc, limit, query, serverTimestamp, waitForPendingWrites, where } from 'firebase/firestore';
import { z } from 'zod/v3';
import { listenToQuery } from '../firebase/listeners';
import type { Session } from '../session/session';
import type { QueuedWrite, SyncOperation } from '../sync/syncOperation';
import { waitForResult } from '../sync/waitForResult';
import { awaitChatWrite } from './awaitChatWrite';
import { getRecentPageCache, SINGLETON_ID } from './chatCache';
import { getMessageCollection } from './messageQueries';

const outgoingMessageSchema = z.object({
  groupId: z.string(),
  text: z.string(),
  replyToId: z.string().nullable(),
  /** By the phone's clock. It is shown until the server's time is known, and never sent. */
  queuedAt: z.number(),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

type MessageWrite = QueuedWrite<OutgoingMessage>;
type NewMessageFields = Omit<Message, 'id' | 'deletedBy' | 'createdAt'>;

function getNewMessageFields(senderId: string, { clientId, payload }: MessageWrite): NewMessageFields {
  const { groupId, text, replyToId } = payload;
  return { groupId, senderId, clientId, text, replyToId, reactions: {}, status: 'sent' };
}

/** A queued write in the shape of a stored message. Its `id` is the `clientId`. */
export function createLocalMessage(senderId: string, write: MessageWrite): Message {
  const localFields = { id: write.clientId, deletedBy: null, createdAt: write.payload.queuedAt };
  return { ...getNewMessageFields(senderId, write), ...localFields };
}

async function isStoredOnServer(
  { firestore, uid }: Session,
  { clientId, payload }: MessageWrite,
): Promise<boolean> {
  // The SDK resends a write from before the user signed in again, so that one must settle first.
  await waitForPendingWrites(firestore);
  const lookup = query(
    getMessageCollection(firestore, payload.groupId),
    where('senderId', '==', uid),
    where('clientId', '==', clientId),
    limit(1),
  );
  const messages = await waitForResult<Message[]>((callbacks) =>
    listenToQuery(lookup, { schema: messageSchema, ...callbacks }),
  );
  return messages.length > 0;
}

function cacheAcknowledgedMessage({ cache }: Session, message: Message): Promise<void> {
  return cache.update(getRecentPageCache(message.groupId), SINGLETON_ID, (page) =>
    page.messages.some(({ id }) => id === message.id)
      ? page
      : { ...page, acknowledgedMessages: [message, ...page.acknowledgedMessages] },
  );
}

async function addMessageOnce(session: Session, write: MessageWrite): Promise<void> {
  if (write.isAttempted && (await isStoredOnServer(session, write))) return;
  try {
    const { id } = await addDoc(getMessageCollection(session.firestore, write.payload.groupId), {
      ...getNewMessageFields(session.uid, write),
      createdAt: serverTimestamp(),
    });
    await cacheAcknowledgedMessage(session, { ...createLocalMessage(session.uid, write), id });
  } catch (error) {
    // After a lost acknowledgement the SDK resends the write, which finds its own document.
    if (!(error instanceof FirebaseError && error.code === 'already-exists')) throw error;
  }
}

export const messageOperation: SyncOperation<OutgoingMessage> = {
  kind: 'message',
  schema: outgoingMessageSchema,
  getPartitionKey: ({ groupId }) => `messages/${groupId}`,
  send: (session, write) => awaitChatWrite(session, addMessageOnce(session, write)),
};
