import { z } from 'zod/v3';

/** Every code has a message in the app's `errors` locale file. */
export const errorCodeSchema = z.enum([
  'unknown',
  'offline',
  'invalid-input',
  'unauthenticated',
  'permission-denied',
  'not-found',
  'rate-limited',
  'profile-missing',
  'account-deleted',
  'account-suspended',
  'sign-in-failed',
  'lesson-locked',
  'level-locked',
  'lesson-limit-reached',
  'lesson-not-started',
  'challenge-unavailable',
  'challenge-completed',
  'plus-required',
  'not-a-member',
  'not-a-leader',
  'last-leader',
  'invite-not-found',
  'group-limit-reached',
  'request-already-decided',
  'text-not-allowed',
  'event-in-past',
  'assignment-exists',
  'angel-limit-reached',
  'angel-consent-required',
  'angel-unavailable',
  'friend-code-not-found',
  'friend-code-own',
  'friend-blocked',
  'friend-limit-reached',
  'receipt-refused',
  'receipt-expired',
  'receipt-in-use',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** `message` is for developers; the UI shows the locale string of `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
