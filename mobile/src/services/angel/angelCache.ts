import { angelMessageSchema, questionInputSchema } from '@ambo/core/angel/message';
import { z } from 'zod/v3';
import type { CacheCollection } from '../storage/cache';

export const CONVERSATION_ID = 'current';

const conversationSchema = z.object({ messages: angelMessageSchema.array() });

/** One document, which is missing until the server has first answered. */
export const conversations: CacheCollection<z.infer<typeof conversationSchema>> = {
  path: 'angelConversation',
  schema: conversationSchema,
  getId: () => CONVERSATION_ID,
};

const unconfirmedQuestionSchema = questionInputSchema.extend({ createdAt: z.number() });
export type UnconfirmedQuestion = z.infer<typeof unconfirmedQuestionSchema>;

/** Questions that the server has not stored. They outlast a restart, and are sent again only by Retry. */
export const unconfirmedQuestions: CacheCollection<UnconfirmedQuestion> = {
  path: 'angelUnconfirmedQuestions',
  schema: unconfirmedQuestionSchema,
  getId: ({ id }) => id,
};
