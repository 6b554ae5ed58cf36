import { z } from 'zod/v3';

export const MAX_FRIEND_COUNT = 200;

/** All that one friend learns about another. */
export const friendSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  streakCount: z.number(),
});
export type Friend = z.infer<typeof friendSchema>;

/** `code` is the user's own friend code. */
export const friendListSchema = z.object({ code: z.string(), friends: z.array(friendSchema) });
export type FriendList = z.infer<typeof friendListSchema>;

/** The longest streak first, and equal streaks by name. */
export function sortFriends(friends: Friend[]): Friend[] {
  return [...friends].sort(
    (first, second) =>
      second.streakCount - first.streakCount || first.displayName.localeCompare(second.displayName),
  );
}
