import { getDeletionFields } from '@ambo/core/chat/message';
import { doc, updateDoc } from 'firebase/firestore';
import { z } from 'zod/v3';
import { awaitWrite } from '../sync/awaitWrite';
import type { SyncOperation } from '../sync/syncOperation';
import { getMessageCollection } from './messageQueries';

const messageDeletionSchema = z.object({ groupId: z.string(), messageId: z.string() });
export type MessageDeletion = z.infer<typeof messageDeletionSchema>;

/** Deletes an own message. The listener caches the result as soon as the SDK applies it. */
export const deletionOperation: SyncOperation<MessageDeletion> = {
  kind: 'messageDeletion',
  schema: messageDeletionSchema,
  getPartitionKey: ({ groupId }) => `messages/${groupId}`,
  send: (session, { payload: { groupId, messageId } }) => {
    const reference = doc(getMessageCollection(session.firestore, groupId), messageId);
    return awaitWrite(session, updateDoc(reference, getDeletionFields('sender')));
  },
};
