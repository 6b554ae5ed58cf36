import { z } from 'zod/v3';
import { countDaysBetween, shiftDay } from '../common/days';
import { daySchema } from '../common/schemas';

export const streakSchema = z.object({
  /** Length of the run of consecutive days that ends on `lastActiveDate`. */
  streakCount: z.number(),
  lastActiveDate: daySchema.nullable(),
  /** Every active day, ascending, so that a day that syncs late can repair the run. */
  activeDates: z.array(z.string()),
});
export type Streak = z.infer<typeof streakSchema>;

export function recordActiveDay(streak: Streak, day: string): Streak {
  const activeDates = new Set(streak.activeDates).add(day);
  const lastActiveDate = streak.lastActiveDate && streak.lastActiveDate > day ? streak.lastActiveDate : day;
  let streakCount = 1;
  while (activeDates.has(shiftDay(lastActiveDate, -streakCount))) streakCount += 1;
  return { streakCount, lastActiveDate, activeDates: [...activeDates].sort() };
}

/** The streak to show on `today`: 0 once a whole day has been missed. */
export function getCurrentStreak(streak: Omit<Streak, 'activeDates'>, today: string): number {
  if (!streak.lastActiveDate) return 0;
  return countDaysBetween(streak.lastActiveDate, today) > 1 ? 0 : streak.streakCount;
}

export function getLongestStreak({ activeDates }: Pick<Streak, 'activeDates'>): number {
  let longestCount = 0;
  let runCount = 0;
  for (const [index, day] of activeDates.entries()) {
    runCount = activeDates[index - 1] === shiftDay(day, -1) ? runCount + 1 : 1;
    longestCount = Math.max(longestCount, runCount);
  }
  return longestCount;
}
