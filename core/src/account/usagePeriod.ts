import { z } from 'zod/v3';
import { daySchema } from '../common/schemas';

/**
 * The document `users/{uid}/usagePeriods/{month}`. Angel messages are filed under the UTC month and
 * lesson starts under the month of the local day, so a UTC month change never resets a day's count.
 */
export const usagePeriodSchema = z.object({
  userId: z.string(),
  month: z.string(),
  angelCount: z.number().default(0),
  lessonStartsToday: z.number().default(0),
  lessonDay: daySchema.nullable().default(null),
});
export type UsagePeriod = z.infer<typeof usagePeriodSchema>;
