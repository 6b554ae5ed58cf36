import { containsProfanity } from '@ambo/core/chat/profanity';
import { AppError } from '@ambo/core/common/errors';

/** Throws `text-not-allowed` if the profanity filter refuses the value of any field. */
export function requireAllowedText(fields: Record<string, string>): void {
  for (const [fieldName, text] of Object.entries(fields)) {
    if (containsProfanity(text))
      throw new AppError('text-not-allowed', `The filter refuses the ${fieldName}`);
  }
}
