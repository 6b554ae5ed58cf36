import type { User } from '@ambo/core/account/user';
import { shiftDay } from '@ambo/core/common/days';
import { recordActiveDay } from '@ambo/core/learn/streak';
import { getLocalDay } from '../runtime/localDay';

/** A quiz cannot end before it was delivered or after `now`, whatever the phone's clock says. */
export function clampCompletionTime(completedAt: number, deliveredAt: number, now: Date): number {
  return Math.min(Math.max(completedAt, deliveredAt), now.getTime());
}

/**
 * Flying west over the date line skips a calendar date. That date counts as active when the user
 * was active the day before it and it is still that date in the zone that they left.
 */
export function bridgeSkippedDay(user: User, completedAt: number, timeZone: string): User {
  if (!user.timeZone || !user.lastActiveDate) return user;
  const skippedDay = shiftDay(user.lastActiveDate, 1);
  const isSkipped =
    getLocalDay(completedAt, user.timeZone) === skippedDay &&
    getLocalDay(completedAt, timeZone) === shiftDay(skippedDay, 1);
  return isSkipped ? { ...user, ...recordActiveDay(user, skippedDay) } : user;
}
