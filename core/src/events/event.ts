import { z } from 'zod/v3';
import { instantSchema } from '../common/schemas';
import { rsvpCountsSchema } from './rsvp';

export const reminderOffsetSchema = z.union([z.literal(60), z.literal(1440)]).nullable();

/** The document `groups/{groupId}/events/{id}`. */
export const eventSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  /** The leader who last saved or cancelled the event, or `null` once that account is erased. */
  authorId: z.string().nullable(),
  title: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  place: z.string(),
  description: z.string(),
  reminderOffsetMin: reminderOffsetSchema,
  /** When the reminder job next handles the event, or `null` if no reminder is left to send. */
  reminderDueAt: instantSchema.nullable(),
  isCancelled: z.boolean(),
  rsvpCounts: rsvpCountsSchema,
  /** Rises with every recount, also one that leaves `rsvpCounts` unchanged. */
  rsvpCountVersion: z.number(),
  updatedAt: instantSchema,
});
export type GroupEvent = z.infer<typeof eventSchema>;

export function getEventRoute({ groupId, id }: Pick<GroupEvent, 'groupId' | 'id'>): string {
  return `/group/${groupId}/events/${id}`;
}
