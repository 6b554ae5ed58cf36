import { applyReaction, emojiSchema, findReaction, reactionsSchema } from '@ambo/core/chat/reactions';
import type { TriggerDefinition } from '../runtime/definitions';

/** Copies the reaction document's current state, not the event's, so that event order is irrelevant. */
export const copyReaction: TriggerDefinition = {
  kind: 'trigger',
  event: 'written',
  document: 'groups/{groupId}/messages/{messageId}/reactions/{userId}',
  handle: async ({ db }, { params: { groupId, messageId, userId } }) => {
    const messageReference = db.doc(`groups/${groupId}/messages/${messageId}`);
    const reactionReference = db.doc(`${messageReference.path}/reactions/${userId}`);
    await db.runTransaction(async (transaction) => {
      const [message, reaction] = await transaction.getAll(messageReference, reactionReference);
      if (!message?.exists) return;
      const reactions = reactionsSchema.parse(message.get('reactions'));
      const emoji = emojiSchema.nullable().parse(reaction?.get('emoji') ?? null);
      if (findReaction(reactions, reactionReference.id) === emoji) return;
      transaction.update(messageReference, {
        reactions: applyReaction(reactions, reactionReference.id, emoji),
      });
    });
  },
};
