import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';
import { daySchema, timeZoneSchema } from '../common/schemas';
import { answersSchema } from '../learn/grading';
import { learnerSchema } from '../learn/learner';
import { questionSchema } from '../learn/lesson';

export const challengeSchema = z.object({ challengeDay: daySchema, questions: z.array(questionSchema) });

export const startChallengeCallable = {
  name: 'startChallenge',
  input: z.object({ timeZone: timeZoneSchema }).strict(),
  output: challengeSchema,
};

/** Strict, so that a request that carries a score is refused. */
const submissionSchema = z
  .object({ answers: answersSchema, completedAt: z.number(), timeZone: timeZoneSchema })
  .strict();

export const submitChallengeCallable = {
  name: 'submitChallenge',
  input: submissionSchema.extend({ challengeDay: daySchema }),
  output: learnerSchema,
};

export const startPracticeCallable = {
  name: 'startPractice',
  input: emptySchema,
  output: z.object({ questions: z.array(questionSchema) }),
};

export const submitPracticeCallable = {
  name: 'submitPractice',
  input: submissionSchema,
  output: emptySchema,
};
