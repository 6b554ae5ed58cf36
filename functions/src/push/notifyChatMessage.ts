import { type Message, messageSchema } from '@ambo/core/chat/message';
import { containsProfanity } from '@ambo/core/chat/profanity';
import { instantSchema } from '@ambo/core/common/schemas';
import { membershipSchema } from '@ambo/core/groups/membership';
import type { Context, TriggerDefinition } from '../runtime/definitions';
import { getPushOptions, isPushExpired, sendPushToGroup } from './sendPush';

const MIN_PUSH_INTERVAL_MS = 60_000;

/**
 * Takes the group's one push of this minute. It refuses a message from before the end of the last
 * interval too, so that a repeated or late trigger sends nothing.
 */
function acquirePushSlot({ db, now }: Context, { groupId, createdAt }: Message): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    const state = await transaction.get(db.doc(`groups/${groupId}/pushState/chat`));
    const lastSentAt = instantSchema.parse(state.get('sentAt') ?? 0);
    if (Math.min(now.getTime(), createdAt) - lastSentAt < MIN_PUSH_INTERVAL_MS) return false;
    transaction.set(state.ref, { sentAt: now });
    return true;
  });
}

export const notifyChatMessage: TriggerDefinition = {
  kind: 'trigger',
  event: 'created',
  document: 'groups/{groupId}/messages/{messageId}',
  getOptions: getPushOptions,
  handle: async (context, { after }) => {
    // Read again, because the sender or a leader may have deleted the message.
    const current = await after?.ref.get();
    if (current?.get('status') !== 'sent') return;
    const message = messageSchema.parse({ id: current.id, ...current.data() });
    const { groupId, senderId, text, createdAt } = message;
    if (!senderId || isPushExpired(context, createdAt) || containsProfanity(text)) return;
    const sender = await context.db.doc(`groups/${groupId}/memberships/${senderId}`).get();
    if (!sender.exists || !(await acquirePushSlot(context, message))) return;

    const { groupName, displayName } = membershipSchema.parse(sender.data());
    await sendPushToGroup(context, groupId, {
      kind: 'chat',
      authorId: senderId,
      isRecipient: ({ mutedGroupIds, blockedUserIds }) =>
        !mutedGroupIds.includes(groupId) && !blockedUserIds.includes(senderId),
      title: groupName,
      body: `${displayName}: ${text}`,
      route: `/group/${groupId}?tab=chat`,
      collapseId: `chat/${groupId}`,
    });
  },
};
