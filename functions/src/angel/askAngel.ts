import { ASK_TIMEOUT_SECONDS, askAngelCallable } from '@ambo/core/angel/callables';
import type { AngelQuestion, ReplyContent } from '@ambo/core/angel/message';
import { AppError } from '@ambo/core/common/errors';
import { logger } from 'firebase-functions/logger';
import { defineCallable, type UserContext } from '../runtime/definitions';
import { readRecentTurns } from './messageDocuments';
import { receiveQuestion } from './receiveQuestion';
import { describeTopic } from './reply/describeTopic';
import { settleQuestion } from './settleQuestion';

async function answerQuestion(context: UserContext, question: AngelQuestion): Promise<ReplyContent> {
  const { generateReply } = await import('./reply/generateReply');
  const turns = await readRecentTurns(context, question.createdAt);
  const cardText = question.topic && (await describeTopic(question.topic));
  const model = context.services.languageModel.getModel();
  return generateReply(model, { text: question.text, cardText, turns });
}

export const askAngel = defineCallable(
  askAngelCallable,
  async (context, input) => {
    const receipt = await receiveQuestion(context, input);
    if ('messages' in receipt) return receipt.messages;

    const question = receipt.reservedQuestion;
    const content = await answerQuestion(context, question).catch((error: unknown) => {
      logger.warn('Angel reply failed', { cause: String(error) });
      return null;
    });
    const messages = await settleQuestion(context, question, content);
    if (!content) throw new AppError('angel-unavailable', `Question ${question.id} got no usable reply`);
    return messages;
  },
  {
    getOptions: ({ languageModel }) => ({
      secrets: languageModel.secrets,
      timeoutSeconds: ASK_TIMEOUT_SECONDS,
      memory: '512MiB',
    }),
  },
);
