import { z } from 'zod/v3';
import { containsProfanity } from '../chat/profanity';
import { groupTypeSchema } from './group';

const MIN_GROUP_NAME_LENGTH = 3;
export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_GROUP_DESCRIPTION_LENGTH = 500;
export const MAX_REQUEST_NOTE_LENGTH = 200;

/** Zero-width spaces and direction overrides, which can blank a name or disguise it. */
const INVISIBLE_CHARACTERS = /[\u200B\u202A-\u202E\u2060-\u2069]/g;

function normalizeName(name: string): string {
  return name.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

const isAllowedText = (text: string): boolean => !containsProfanity(text);

// An issue's message is a key of the app's locale files.
export const groupFormSchema = z.object({
  name: z
    .string()
    .transform(normalizeName)
    .pipe(
      z
        .string()
        .min(MIN_GROUP_NAME_LENGTH, 'groups.form.nameTooShort')
        .max(MAX_GROUP_NAME_LENGTH, 'groups.form.nameTooLong')
        .refine(isAllowedText, 'errors.text-not-allowed'),
    ),
  type: groupTypeSchema,
  description: z
    .string()
    .trim()
    .max(MAX_GROUP_DESCRIPTION_LENGTH, 'groups.form.descriptionTooLong')
    .refine(isAllowedText, 'errors.text-not-allowed'),
});
export type GroupForm = z.infer<typeof groupFormSchema>;

export const joinRequestFormSchema = z.object({
  note: z
    .string()
    .trim()
    .max(MAX_REQUEST_NOTE_LENGTH, 'groups.preview.noteTooLong')
    .refine(isAllowedText, 'errors.text-not-allowed'),
});
