import { containsProfanity } from '@ambo/core/chat/profanity';
import { AppError } from '@ambo/core/common/errors';
import { isNewDueTimePast } from '@ambo/core/study/assignment';
import type { AssignmentForm } from '@ambo/core/study/callables';

export function checkAssignmentForm({ dueAt, note }: AssignmentForm, now: Date, storedDueAt?: number): void {
  if (isNewDueTimePast(dueAt, now, storedDueAt)) {
    throw new AppError('event-in-past', `dueAt ${dueAt} is not after the current time`);
  }
  if (containsProfanity(note)) throw new AppError('text-not-allowed', 'note contains a blocked term');
}
