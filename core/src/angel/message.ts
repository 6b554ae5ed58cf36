import { z } from 'zod/v3';
import { idSchema, instantSchema } from '../common/schemas';
import { citationsSchema, lessonIdSchema } from '../learn/lesson';

export const MAX_QUESTION_LENGTH = 1000;

/** The lesson card that a question was asked from. */
export const topicSchema = z.object({ lessonId: lessonIdSchema, cardTitle: z.string().min(1).max(100) });
export type Topic = z.infer<typeof topicSchema>;

/** The phone chooses `id`, so that a repeated request can be recognized. */
export const questionInputSchema = z.object({
  id: idSchema.max(64),
  text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  topic: topicSchema.nullable().default(null),
});
export type QuestionInput = z.infer<typeof questionInputSchema>;

const baseSchema = z.object({
  id: z.string(),
  userId: z.string(),
  text: z.string(),
  createdAt: instantSchema,
  status: z.enum(['sending', 'sent', 'failed']),
});

const angelQuestionSchema = baseSchema.extend({
  role: z.literal('user'),
  topic: topicSchema.nullable(),
  /** When a `sending` question counts as failed, because its function has crashed. */
  expiresAt: instantSchema.nullable(),
});
export type AngelQuestion = z.infer<typeof angelQuestionSchema>;

const replyContentSchema = citationsSchema.extend({
  /** Only an `answer` is the model's text, and only an `answer` is counted. */
  kind: z.enum(['answer', 'referral', 'crisis']),
  text: z.string(),
  lessonId: lessonIdSchema.nullable(),
});
export type ReplyContent = z.infer<typeof replyContentSchema>;

const angelReplySchema = baseSchema
  .merge(replyContentSchema)
  .extend({ role: z.literal('angel'), questionId: z.string() });
type AngelReply = z.infer<typeof angelReplySchema>;

/** The document `users/{uid}/angelMessages/{id}`. */
export const angelMessageSchema = z.discriminatedUnion('role', [angelQuestionSchema, angelReplySchema]);
export type AngelMessage = z.infer<typeof angelMessageSchema>;

/** A question's id cannot hold a period, so it never equals the id of a reply. */
export function getReplyId(questionId: string): string {
  return `${questionId}.reply`;
}

/** A reply sorts directly after its question, whenever it was written. */
export function createReply(question: AngelQuestion, content: ReplyContent): AngelReply {
  return {
    ...content,
    id: getReplyId(question.id),
    userId: question.userId,
    role: 'angel',
    status: 'sent',
    questionId: question.id,
    createdAt: question.createdAt + 1,
  };
}

export function isAwaitingReply({ status, expiresAt }: AngelQuestion, now: number): boolean {
  return status === 'sending' && (expiresAt ?? 0) > now;
}
