import { z } from 'zod/v3';
import { containsProfanity } from '../chat/profanity';
import { emptySchema } from '../common/callable';
import { idSchema } from '../common/schemas';
import { reminderOffsetSchema } from './event';

export const EVENT_LIMITS = { title: 100, place: 200, description: 2000 };

const eventTimeSchema = z.number().int().min(0).max(Date.UTC(2200, 0));

/** An issue's message is a key of the app's locale files. */
export const eventFormSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'events.form.titleRequired')
      .max(EVENT_LIMITS.title, 'events.form.titleTooLong')
      .refine((text) => !containsProfanity(text), 'errors.text-not-allowed'),
    startsAt: eventTimeSchema,
    endsAt: eventTimeSchema,
    place: z
      .string()
      .trim()
      .max(EVENT_LIMITS.place, 'events.form.placeTooLong')
      .refine((text) => !containsProfanity(text), 'errors.text-not-allowed'),
    description: z
      .string()
      .trim()
      .max(EVENT_LIMITS.description, 'events.form.descriptionTooLong')
      .refine((text) => !containsProfanity(text), 'errors.text-not-allowed'),
    reminderOffsetMin: reminderOffsetSchema,
  })
  .strict()
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
    path: ['endsAt'],
    message: 'events.form.endBeforeStart',
  });
export type EventForm = z.infer<typeof eventFormSchema>;

const eventKeySchema = z.object({ groupId: idSchema, eventId: idSchema }).strict();

/** The phone chooses the id of a new event, so that a repeated call creates it once. */
export const saveEventCallable = {
  name: 'saveEvent',
  input: eventKeySchema.extend({ form: eventFormSchema }),
  output: emptySchema,
};

export const cancelEventCallable = { name: 'cancelEvent', input: eventKeySchema, output: emptySchema };
