import { z } from 'zod/v3';
import { instantSchema } from '../common/schemas';
import { learnerSchema } from '../learn/learner';
import { preferencesSchema } from './preferences';

const tierSchema = z.enum(['free', 'plus']);
export type Tier = z.infer<typeof tierSchema>;

/** The document `users/{uid}`. */
export const userSchema = learnerSchema.merge(preferencesSchema).extend({
  authId: z.string(),
  displayName: z.string(),
  tier: tierSchema,
  plusExpiresAt: instantSchema.nullable().default(null),
  /** The zone of the latest quiz, which detects a day skipped at the date line. */
  timeZone: z.string().nullable().default(null),
  createdAt: instantSchema,
  consentedAt: instantSchema,
  suspendedAt: instantSchema.nullable().default(null),
  deletionRequestedAt: instantSchema.nullable().default(null),
});
export type User = z.infer<typeof userSchema>;

/** The tier in force at `now`. A stored `plus` counts only until `plusExpiresAt`. */
export function getActiveTier(user: Pick<User, 'tier' | 'plusExpiresAt'>, now: Date): Tier {
  return user.tier === 'plus' && (user.plusExpiresAt ?? 0) > now.getTime() ? 'plus' : 'free';
}
