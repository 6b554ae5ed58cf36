import type { ReplyContent } from '@ambo/core/angel/message';
import type { LanguageModel } from '../languageModelSettings';
import { retrieveEntries } from '../retrieval/retrieveEntries';
import { buildPrompt, type Inquiry } from './buildPrompt';
import { checkReply } from './checkReply';
import { requestCompletion } from './requestCompletion';

/** Retrieves entries, asks the model and checks what it wrote. */
export async function generateReply(model: LanguageModel, inquiry: Inquiry): Promise<ReplyContent> {
  const entries = await retrieveEntries(inquiry);
  return checkReply(await requestCompletion(model, buildPrompt(inquiry, entries)), entries);
}
