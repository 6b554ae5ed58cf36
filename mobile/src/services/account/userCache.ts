import { type UsagePeriod, usagePeriodSchema } from '@ambo/core/account/usagePeriod';
import { userSchema } from '@ambo/core/account/user';
import { z } from 'zod/v3';
import type { CacheCollection } from '../storage/cache';
import type { Session } from '../session/session';
import type { User } from '@ambo/core/account/user';

export const PROFILE_ID = 'current';

/** `user` is `null` once the server has said that the account has no profile yet. */
const profileSchema = z.object({ user: userSchema.nullable() });
export type Profile = z.infer<typeof profileSchema>;

export const profiles: CacheCollection<Profile> = {
  path: 'profile',
  schema: profileSchema,
  getId: () => PROFILE_ID,
};

export const usagePeriods: CacheCollection<UsagePeriod> = {
  path: 'usagePeriods',
  schema: usagePeriodSchema,
  getId: ({ month }) => month,
};

/** Stores fields that the server has confirmed, ahead of the listener. */
export function updateCachedUser({ cache }: Session, fields: Partial<User>): Promise<void> {
  return cache.update(profiles, PROFILE_ID, ({ user }) => ({ user: user && { ...user, ...fields } }));
}
