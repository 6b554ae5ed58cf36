import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';
import { idSchema } from '../common/schemas';
import { CHAPTERS } from '../learn/catalog';
import { reportNoteSchema } from '../reports/report';
import { angelMessageSchema, questionInputSchema } from './message';
import { libraryEntrySchema } from './reference';

export const ASK_TIMEOUT_SECONDS = 60;
export const MAX_SEARCH_LENGTH = 300;

export const askAngelCallable = {
  name: 'askAngel',
  input: questionInputSchema.strict(),
  /** The question, then its reply. The reply is missing while an earlier request is still running. */
  output: angelMessageSchema.array(),
};

export const getAngelProviderCallable = {
  name: 'getAngelProvider',
  input: emptySchema,
  output: z.object({ providerName: z.string() }),
};

export const clearAngelConversationCallable = {
  name: 'clearAngelConversation',
  input: emptySchema,
  output: emptySchema,
};

export const replyReportReasonSchema = z.enum(['teaching', 'source', 'harmful', 'other']);

export const reportAngelReplyCallable = {
  name: 'reportAngelReply',
  input: z.object({ questionId: idSchema, reason: replyReportReasonSchema, note: reportNoteSchema }).strict(),
  output: emptySchema,
};

export const searchLibraryCallable = {
  name: 'searchLibrary',
  input: z.object({ query: z.string().trim().min(1).max(MAX_SEARCH_LENGTH) }).strict(),
  output: libraryEntrySchema.array(),
};

export const listLibraryEntriesCallable = {
  name: 'listLibraryEntries',
  input: z.object({ chapterOrder: z.number().int().min(1).max(CHAPTERS.length) }).strict(),
  output: libraryEntrySchema.array(),
};
