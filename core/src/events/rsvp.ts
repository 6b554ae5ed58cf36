import { z } from 'zod/v3';

export const rsvpAnswerSchema = z.enum(['yes', 'maybe', 'no']);
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;

/** The answers whose members get an event's reminder and its changes. */
export const ATTENDING_ANSWERS: RsvpAnswer[] = ['yes', 'maybe'];

/** The fields of `groups/{groupId}/events/{eventId}/rsvps/{userId}` that are read. */
export const rsvpSchema = z.object({ userId: z.string(), answer: rsvpAnswerSchema });
export type Rsvp = z.infer<typeof rsvpSchema>;

export const rsvpCountsSchema = z.object({ yes: z.number(), maybe: z.number(), no: z.number() });
export type RsvpCounts = z.infer<typeof rsvpCountsSchema>;

/** The counts after one member changes `previousAnswer` to `answer`. */
export function applyRsvpChange(
  counts: RsvpCounts,
  previousAnswer: RsvpAnswer | null,
  answer: RsvpAnswer,
): RsvpCounts {
  const result = { ...counts };
  if (previousAnswer) result[previousAnswer] = Math.max(0, result[previousAnswer] - 1);
  result[answer] += 1;
  return result;
}
