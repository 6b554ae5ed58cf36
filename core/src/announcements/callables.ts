import { z } from 'zod/v3';
import { containsProfanity } from '../chat/profanity';
import { emptySchema } from '../common/callable';
import { idSchema } from '../common/schemas';

export const ANNOUNCEMENT_LIMITS = { title: 100, body: 4000 };

/** An issue's message is a key of the app's locale files. */
export const announcementFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'announcements.form.titleRequired')
    .max(ANNOUNCEMENT_LIMITS.title, 'announcements.form.titleTooLong')
    .refine((text) => !containsProfanity(text), 'errors.text-not-allowed'),
  body: z
    .string()
    .trim()
    .min(1, 'announcements.form.bodyRequired')
    .max(ANNOUNCEMENT_LIMITS.body, 'announcements.form.bodyTooLong')
    .refine((text) => !containsProfanity(text), 'errors.text-not-allowed'),
  pinned: z.boolean(),
});
export type AnnouncementForm = z.infer<typeof announcementFormSchema>;

const announcementKeySchema = z.object({ groupId: idSchema, announcementId: idSchema }).strict();

/** The phone chooses the id of a new announcement, so that a repeated call posts it once. */
export const saveAnnouncementCallable = {
  name: 'saveAnnouncement',
  input: announcementKeySchema.extend({ isNew: z.boolean(), form: announcementFormSchema.strict() }),
  output: emptySchema,
};

export const pinAnnouncementCallable = {
  name: 'pinAnnouncement',
  input: announcementKeySchema.extend({ pinned: z.boolean() }),
  output: emptySchema,
};

export const deleteAnnouncementCallable = {
  name: 'deleteAnnouncement',
  input: announcementKeySchema,
  output: emptySchema,
};
