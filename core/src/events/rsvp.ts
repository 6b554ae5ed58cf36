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

/** The member's answer that the event's counts included at `countVersion`. */
export const rsvpBaselineSchema = z.object({
  countVersion: z.number(),
  countedAnswer: rsvpAnswerSchema.nullable(),
});

/** The event's counts with the member's `answer` applied, until the server has recounted. */
export function predictRsvpCounts(
  { rsvpCounts, rsvpCountVersion }: { rsvpCounts: RsvpCounts; rsvpCountVersion: number },
  answer: RsvpAnswer,
  { countVersion, countedAnswer }: z.infer<typeof rsvpBaselineSchema>,
): RsvpCounts {
  if (rsvpCountVersion !== countVersion) return rsvpCounts;
  const counts = { ...rsvpCounts };
  if (countedAnswer) counts[countedAnswer] = Math.max(0, counts[countedAnswer] - 1);
  counts[answer] += 1;
  return counts;
}
