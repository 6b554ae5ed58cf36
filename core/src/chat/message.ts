import { z } from 'zod/v3';
import { instantSchema } from '../common/schemas';
import { reactionsSchema } from './reactions';

/** In UTF-16 code units. `firestore.rules` holds the same limit. */
export const MAX_MESSAGE_LENGTH = 2000;

const deletedBySchema = z.enum(['sender', 'leader', 'filter']);
export type DeletedBy = z.infer<typeof deletedBySchema>;

/** The document `groups/{groupId}/messages/{id}`. Deletion clears the text and keeps the document. */
export const messageSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  /** `null` once the sender's account is erased. */
  senderId: z.string().nullable(),
  /** Chosen by the sender's phone. With `senderId`, it identifies a message across send attempts. */
  clientId: z.string(),
  text: z.string(),
  replyToId: z.string().nullable(),
  reactions: reactionsSchema,
  status: z.enum(['sent', 'deleted']),
  deletedBy: deletedBySchema.nullable().default(null),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The update that deletes a message. */
export function getDeletionFields(deletedBy: DeletedBy): Pick<Message, 'text' | 'status' | 'deletedBy'> {
  return { text: '', status: 'deleted', deletedBy };
}

/** The same for a queued message and for every stored copy of it. */
export function getMessageKey({ id, senderId, clientId }: Message): string {
  return senderId ? `${senderId}/${clientId}` : id;
}
