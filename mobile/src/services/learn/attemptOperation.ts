import { daySchema } from '@ambo/core/common/schemas';
import { attemptSchema, submitAttemptCallable } from '@ambo/core/learn/callables';
import { z } from 'zod/v3';
import { updateCachedUser } from '../account/userCache';
import { callFunction } from '../firebase/callFunction';
import type { SyncOperation } from '../sync/syncOperation';

export const PROGRESS_PARTITION_KEY = 'progress';

/** `score` and `day` stay on the phone, where they predict the server's result. */
const queuedAttemptSchema = z.object({ attempt: attemptSchema, score: z.number(), day: daySchema });

export const attemptOperation: SyncOperation<z.infer<typeof queuedAttemptSchema>> = {
  kind: 'attempt',
  schema: queuedAttemptSchema,
  getPartitionKey: () => PROGRESS_PARTITION_KEY,
  send: async (session, { payload }) => {
    const learner = await callFunction(session.functions, submitAttemptCallable, payload.attempt);
    await updateCachedUser(session, learner);
  },
};
