import { getDeletionFields } from '@ambo/core/chat/message';
import { containsProfanity } from '@ambo/core/chat/profanity';
import type { TriggerDefinition } from '../runtime/definitions';

/** Clears a message that a modified client sent past the phone's filter. */
export const filterMessage: TriggerDefinition = {
  kind: 'trigger',
  event: 'created',
  document: 'groups/{groupId}/messages/{messageId}',
  handle: async ({ db }, { after }) => {
    if (!after || !containsProfanity(after.get('text'))) return;
    await db.runTransaction(async (transaction) => {
      const message = await transaction.get(after.ref);
      if (message.get('status') === 'sent') transaction.update(after.ref, getDeletionFields('filter'));
    });
  },
};
