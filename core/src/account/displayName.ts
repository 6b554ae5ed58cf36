import { z } from 'zod/v3';

export const MAX_DISPLAY_NAME_LENGTH = 24;
const MIN_DISPLAY_NAME_LENGTH = 2;
const PHONE_NUMBER_DIGIT_COUNT = 7;

const ALLOWED_CHARACTERS = /^[\p{L}\p{M}\p{Nd} ._]+$/u;
const INVISIBLE_CHARACTERS = /[\u115F\u1160\u3164\uFFA0]/;
// Also matches an address whose "@" was spelled out, such as "anna at gmail.com".
const EMAIL_ADDRESS = /@|\.(com|net|org|edu|gov)\b/i;

export type DisplayNameProblem = 'email' | 'phone' | 'tooShort' | 'tooLong' | 'characters';

function normalizeDisplayName(input: string): string {
  return input.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function findProblem(name: string): DisplayNameProblem | undefined {
  const characterCount = [...name].length;
  const digitCount = name.match(/\p{Nd}/gu)?.length ?? 0;
  if (EMAIL_ADDRESS.test(name)) return 'email';
  if (digitCount >= PHONE_NUMBER_DIGIT_COUNT) return 'phone';
  if (characterCount < MIN_DISPLAY_NAME_LENGTH) return 'tooShort';
  if (characterCount > MAX_DISPLAY_NAME_LENGTH) return 'tooLong';
  if (!ALLOWED_CHARACTERS.test(name) || INVISIBLE_CHARACTERS.test(name)) return 'characters';
  if (!/[\p{L}\p{Nd}]/u.test(name)) return 'characters';
  return undefined;
}

/** Normalizes the name. An issue's message is a key of the app's locale files. */
export const displayNameSchema = z
  .string()
  .transform(normalizeDisplayName)
  .superRefine((name, context) => {
    const problem = findProblem(name);
    if (problem) context.addIssue({ code: 'custom', message: `onboarding.nameProblems.${problem}` });
  });
