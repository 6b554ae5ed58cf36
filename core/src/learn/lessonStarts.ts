import { z } from 'zod/v3';
import { usagePeriodSchema } from '../account/usagePeriod';
import type { Tier } from '../account/user';

export const FREE_LESSON_STARTS_PER_DAY = 3;

export const lessonStartsSchema = usagePeriodSchema.pick({ lessonDay: true, lessonStartsToday: true });
export type LessonStarts = z.infer<typeof lessonStartsSchema>;

export const NO_LESSON_STARTS: LessonStarts = { lessonDay: null, lessonStartsToday: 0 };

/** The count resets only on a later day, so moving to an earlier time zone grants nothing. */
function getStartsOnDay(starts: LessonStarts, today: string): LessonStarts {
  const isLaterDay = starts.lessonDay === null || today > starts.lessonDay;
  return isLaterDay ? { lessonDay: today, lessonStartsToday: 0 } : starts;
}

export function getRemainingLessonStarts(starts: LessonStarts, tier: Tier, today: string): number {
  if (tier === 'plus') return Infinity;
  return Math.max(0, FREE_LESSON_STARTS_PER_DAY - getStartsOnDay(starts, today).lessonStartsToday);
}

export function countLessonStart(starts: LessonStarts, today: string): LessonStarts {
  const { lessonDay, lessonStartsToday } = getStartsOnDay(starts, today);
  return { lessonDay, lessonStartsToday: lessonStartsToday + 1 };
}

/** The record with the most starts on `today`, out of the phone's own and the server's. */
export function mergeLessonStarts(records: LessonStarts[], today: string): LessonStarts {
  return records
    .map((starts) => getStartsOnDay(starts, today))
    .reduce(
      (highest, starts) => (starts.lessonStartsToday > highest.lessonStartsToday ? starts : highest),
      NO_LESSON_STARTS,
    );
}
