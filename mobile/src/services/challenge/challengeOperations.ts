import { submitChallengeCallable, submitPracticeCallable } from '@ambo/core/challenge/callables';
import { gradedChallengeSchema } from '@ambo/core/challenge/challenge';
import { z } from 'zod/v3';
import { updateCachedUser } from '../account/userCache';
import { callFunction } from '../firebase/callFunction';
import { PROGRESS_PARTITION_KEY } from '../learn/attemptOperation';
import type { SyncOperation } from '../sync/syncOperation';

/** `result` stays on the phone, where it predicts the server's. */
const queuedChallengeSchema = z.object({
  submission: submitChallengeCallable.input,
  result: gradedChallengeSchema,
});

export const challengeOperation: SyncOperation<z.infer<typeof queuedChallengeSchema>> = {
  kind: 'challenge',
  schema: queuedChallengeSchema,
  getPartitionKey: () => PROGRESS_PARTITION_KEY,
  send: async (session, { payload }) => {
    const learner = await callFunction(session.functions, submitChallengeCallable, payload.submission);
    await updateCachedUser(session, learner);
  },
};

export const practiceOperation: SyncOperation<z.infer<typeof submitPracticeCallable.input>> = {
  kind: 'practice',
  schema: submitPracticeCallable.input,
  getPartitionKey: () => PROGRESS_PARTITION_KEY,
  send: async ({ functions }, { payload }) => {
    await callFunction(functions, submitPracticeCallable, payload);
  },
};

export const CHALLENGE_OPERATIONS: SyncOperation<unknown>[] = [challengeOperation, practiceOperation];
