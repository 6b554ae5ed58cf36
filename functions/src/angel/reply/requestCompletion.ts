import { AppError } from '@ambo/core/common/errors';
import OpenAI, { APIError } from 'openai';
import { z } from 'zod/v3';
import type { LanguageModel } from '../languageModelSettings';
import type { ChatMessage } from './buildPrompt';

/** Far above the length of a reply, because a reasoning model's hidden tokens count too. */
const MAX_COMPLETION_TOKENS = 2000;

const completionSchema = z.object({
  choices: z
    .object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) })
    .array()
    .nonempty(),
});

/** Errors hold no provider text, which can quote the question. */
export async function requestCompletion(model: LanguageModel, messages: ChatMessage[]): Promise<string> {
  // The client would send the key to its vendor's address if `baseURL` were empty.
  if (!model.baseUrl) throw new AppError('angel-unavailable', 'The model has no baseUrl');
  const client = new OpenAI({ baseURL: model.baseUrl, apiKey: model.apiKey, maxRetries: 0 });
  // Unlike the client's `timeout`, a signal also ends a response whose body stalls.
  const signal = AbortSignal.timeout(model.timeoutMs);
  const response = await client.chat.completions
    .create({ model: model.modelName, messages, max_completion_tokens: MAX_COMPLETION_TOKENS }, { signal })
    .catch((error: unknown) => {
      const status = (error instanceof APIError && error.status) || 'none';
      const cause = signal.aborted ? `timeout after ${model.timeoutMs} ms` : `HTTP status ${status}`;
      throw new AppError('angel-unavailable', `The model request failed (${cause})`);
    });
  const completion = completionSchema.safeParse(response);
  if (!completion.success) {
    throw new AppError(
      'angel-unavailable',
      'The completion has no content or a finish_reason other than "stop"',
    );
  }
  return completion.data.choices[0].message.content;
}
