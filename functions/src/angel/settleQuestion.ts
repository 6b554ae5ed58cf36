import {
  type AngelMessage,
  type AngelQuestion,
  createReply,
  type ReplyContent,
} from '@ambo/core/angel/message';
import type { UserContext } from '../runtime/definitions';
import { getMessageCollection, parseMessage, writeMessage } from './messageDocuments';
import { getUsageReference, parseUsage, TRANSACTION_OPTIONS, writeUsage } from './usageDocuments';

/**
 * Releases the reservation, and stores the reply or, for a `content` of `null`, the failure. Stores
 * no message if the reservation has lapsed or the conversation was cleared meanwhile.
 */
export function settleQuestion(
  context: UserContext,
  question: AngelQuestion,
  content: ReplyContent | null,
): Promise<AngelMessage[]> {
  return context.db.runTransaction(async (transaction) => {
    const [questionSnapshot, usageSnapshot] = await transaction.getAll(
      getMessageCollection(context).doc(question.id),
      getUsageReference(context),
    );
    const stored = parseMessage(questionSnapshot);
    const { angelCount, angelReservations } = parseUsage(usageSnapshot);
    const otherReservations = angelReservations.filter(
      ({ questionId, expiresAt }) => questionId !== question.id || expiresAt !== question.expiresAt,
    );
    if (otherReservations.length === angelReservations.length) return [];

    const isCurrent = stored?.role === 'user' && stored.expiresAt === question.expiresAt;
    writeUsage(transaction, context, {
      angelCount: angelCount + (isCurrent && content?.kind === 'answer' ? 1 : 0),
      angelReservations: otherReservations,
    });
    if (!isCurrent) return [];

    const messages: AngelMessage[] = [
      { ...question, status: content ? 'sent' : 'failed', expiresAt: null },
      ...(content ? [createReply(question, content)] : []),
    ];
    for (const message of messages) writeMessage(transaction, context, message);
    return messages;
  }, TRANSACTION_OPTIONS);
}
