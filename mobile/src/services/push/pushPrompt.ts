import { z } from 'zod/v3';
import type { Session } from '../session/session';
import type { CacheCollection } from '../storage/cache';
import type { Push } from './push';

export const PUSH_PROMPT_ID = 'current';

const pushPromptSchema = z.object({
  reason: z.enum(['rsvp', 'joinRequest', 'groupCreated']),
  isAnswered: z.boolean(),
});
export type PushPrompt = z.infer<typeof pushPromptSchema>;

export const pushPrompts: CacheCollection<PushPrompt> = {
  path: 'pushPrompt',
  schema: pushPromptSchema,
  getId: () => PUSH_PROMPT_ID,
};

/** Opens the prompt, unless it was opened before or the system would not ask. */
export async function openPushPrompt(
  { cache }: Session,
  push: Push,
  reason: PushPrompt['reason'],
): Promise<void> {
  if (await cache.get(pushPrompts, PUSH_PROMPT_ID)) return;
  if ((await push.getPermission()) === 'undetermined')
    await cache.put(pushPrompts, { reason, isAnswered: false });
}

export function closePushPrompt({ cache }: Session): Promise<void> {
  return cache.update(pushPrompts, PUSH_PROMPT_ID, (prompt) => ({ ...prompt, isAnswered: true }));
}
