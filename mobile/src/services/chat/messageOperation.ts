import { type Message, messageSchema } from '@ambo/core/chat/message';
import { randomUUID } from 'expo-crypto';
import { FirebaseError } from 'firebase/app';
import { addDoc, doc, limit, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { z } from 'zod/v3';
import { listenToQuery } from '../firebase/listeners';
import type { Session } from '../session/session';
import { awaitWrite } from '../sync/awaitWrite';
import type { QueuedWrite, SyncOperation } from '../sync/syncOperation';
import { waitForResult } from '../sync/waitForResult';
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

/**
 * Makes the rules refuse `clientId` without the returned token, so that a write still in flight from
 * a killed process cannot land after the look-up. The SDK's own pending writes settle before it.
 */
async function writeSendFence({ firestore, uid }: Session, clientId: string): Promise<string> {
  const token = randomUUID();
  await setDoc(doc(firestore, 'users', uid, 'sendFences', clientId), { token });
  return token;
}

async function isStoredOnServer(
  { firestore, uid }: Session,
  { clientId, payload }: MessageWrite,
): Promise<boolean> {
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
  const fenceToken = write.isAttempted ? await writeSendFence(session, write.clientId) : null;
  if (fenceToken && (await isStoredOnServer(session, write))) return;
  try {
    const { id } = await addDoc(getMessageCollection(session.firestore, write.payload.groupId), {
      ...getNewMessageFields(session.uid, write),
      ...(fenceToken && { fenceToken }),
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
  send: (session, write) => awaitWrite(session, addMessageOnce(session, write)),
};
