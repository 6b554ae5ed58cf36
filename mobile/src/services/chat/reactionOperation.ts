import { emojiSchema, findReaction } from '@ambo/core/chat/reactions';
import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { z } from 'zod/v3';
import type { Session } from '../session/session';
import { awaitWrite } from '../sync/awaitWrite';
import type { SyncOperation } from '../sync/syncOperation';
import { listenToMessage } from './listenToMessage';
import { getMessageCollection } from './messageQueries';

const COPY_TIMEOUT_MS = 10_000;

const reactionChangeSchema = z.object({
  groupId: z.string(),
  messageId: z.string(),
  /** `null` withdraws the reaction. */
  emoji: emojiSchema.nullable(),
});
export type ReactionChange = z.infer<typeof reactionChangeSchema>;

/** A withdrawal follows a reaction, so its document exists. Any other change may be the first. */
function writeReaction(
  { firestore, uid }: Session,
  { groupId, messageId, emoji }: ReactionChange,
): Promise<void> {
  const reference = doc(getMessageCollection(firestore, groupId), messageId, 'reactions', uid);
  return emoji ? setDoc(reference, { userId: uid, emoji }) : updateDoc(reference, { emoji });
}

/** Keeps the row queued, and so on screen, until the trigger has copied it into the message. */
function waitForCopy(session: Session, { groupId, messageId, emoji }: ReactionChange): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, COPY_TIMEOUT_MS);
    const unsubscribe = listenToMessage(session, groupId, messageId, (message) => {
      if (!message || findReaction(message.reactions, session.uid) === emoji) stopWaiting();
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

export const reactionOperation: SyncOperation<ReactionChange> = {
  kind: 'reaction',
  schema: reactionChangeSchema,
  getPartitionKey: ({ messageId }) => `reactions/${messageId}`,
  send: async (session, { payload }) => {
    await awaitWrite(session, writeReaction(session, payload));
    await waitForCopy(session, payload);
  },
};
