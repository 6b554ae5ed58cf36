import { z } from 'zod/v3';

export const emojiSchema = z.enum(['🙏', '❤️', '👍', '😂', '😮', '😢']);
export type Emoji = z.infer<typeof emojiSchema>;

export const EMOJIS = emojiSchema.options;

/** The uids that chose each emoji. A user has at most one reaction to a message. */
export const reactionsSchema = z.record(emojiSchema, z.array(z.string()));
export type Reactions = z.infer<typeof reactionsSchema>;

export function findReaction(reactions: Reactions, userId: string): Emoji | null {
  return EMOJIS.find((emoji) => reactions[emoji]?.includes(userId)) ?? null;
}

/** Replaces the reaction of `userId`, or withdraws it when `selectedEmoji` is `null`. */
export function applyReaction(reactions: Reactions, userId: string, selectedEmoji: Emoji | null): Reactions {
  const result: Reactions = {};
  for (const emoji of EMOJIS) {
    const userIds = (reactions[emoji] ?? []).filter((reactorId) => reactorId !== userId);
    if (emoji === selectedEmoji) userIds.push(userId);
    if (userIds.length > 0) result[emoji] = userIds;
  }
  return result;
}
