import { getActiveTier, type User } from '@ambo/core/account/user';
import { ASK_TIMEOUT_SECONDS } from '@ambo/core/angel/callables';
import { hasCrisisSigns } from '@ambo/core/angel/crisis';
import { CRISIS_REPLY } from '@ambo/core/angel/fixedReplies';
import {
  type AngelMessage,
  type AngelQuestion,
  createReply,
  getReplyId,
  isAwaitingReply,
  type QuestionInput,
} from '@ambo/core/angel/message';
import { ANGEL_MESSAGES_PER_MONTH, getRemainingAngelMessages } from '@ambo/core/angel/quota';
import { AppError } from '@ambo/core/common/errors';
import type { Transaction } from 'firebase-admin/firestore';
import { requireUser } from '../account/requireUser';
import type { UserContext } from '../runtime/definitions';
import { checkRateLimit } from '../runtime/rateLimit';
import { getMessageCollection, parseMessage, writeMessage } from './messageDocuments';
import {
  type AngelUsage,
  checkProjectLimit,
  getUsageReference,
  parseUsage,
  TRANSACTION_OPTIONS,
  writeUsage,
} from './usageDocuments';

const RESERVATION_MS = (ASK_TIMEOUT_SECONDS + 15) * 1000;
/** A user's daily cap on model calls is the monthly quota plus this many, for failures. */
const EXTRA_CALLS_PER_DAY = 20;

/** Either the question is reserved for a model call, or `messages` are already the response. */
type Receipt = { reservedQuestion: AngelQuestion } | { messages: AngelMessage[] };

async function reserveQuestion(
  transaction: Transaction,
  context: UserContext,
  user: User,
  { angelCount, angelReservations }: AngelUsage,
  question: AngelQuestion,
): Promise<AngelQuestion> {
  const { now, services } = context;
  if (user.angelConsentProvider !== services.languageModel.getProviderName()) {
    throw new AppError('angel-consent-required', 'angelConsentProvider is not the configured provider');
  }
  const tier = getActiveTier(user, now);
  const reservations = angelReservations.filter(({ expiresAt }) => expiresAt > now.getTime());
  if (getRemainingAngelMessages(angelCount + reservations.length, tier) === 0) {
    throw new AppError('angel-limit-reached', `No Angel message remains for tier "${tier}"`);
  }
  const maxPerDay = ANGEL_MESSAGES_PER_MONTH[tier] + EXTRA_CALLS_PER_DAY;
  const countUserCall = await checkRateLimit(transaction, context, { action: 'askAngel', maxPerDay });
  const countProjectCall = await checkProjectLimit(transaction, context);

  const expiresAt = now.getTime() + RESERVATION_MS;
  const reservedQuestion: AngelQuestion = { ...question, status: 'sending', expiresAt };
  countUserCall();
  countProjectCall();
  writeUsage(transaction, context, {
    angelCount,
    angelReservations: [...reservations, { questionId: question.id, expiresAt }],
  });
  writeMessage(transaction, context, reservedQuestion);
  return reservedQuestion;
}

/** Stores the question. A crisis is answered here, ahead of the consent and quota checks. */
export function receiveQuestion(context: UserContext, input: QuestionInput): Promise<Receipt> {
  const { db, uid, now } = context;
  const messages = getMessageCollection(context);
  return db.runTransaction(async (transaction): Promise<Receipt> => {
    const [userSnapshot, usageSnapshot, ...messageSnapshots] = await transaction.getAll(
      db.doc(`users/${uid}`),
      getUsageReference(context),
      messages.doc(input.id),
      messages.doc(getReplyId(input.id)),
    );
    const user = requireUser(userSnapshot);
    const [storedQuestion, storedReply] = messageSnapshots.map(parseMessage);
    if (storedQuestion?.role === 'user') {
      if (storedReply) return { messages: [storedQuestion, storedReply] };
      if (isAwaitingReply(storedQuestion, now.getTime())) return { messages: [storedQuestion] };
    }

    const question: AngelQuestion = {
      ...input,
      userId: uid,
      role: 'user',
      status: 'sent',
      createdAt: now.getTime(),
      expiresAt: null,
    };
    if (!hasCrisisSigns(question.text)) {
      const usage = parseUsage(usageSnapshot);
      return { reservedQuestion: await reserveQuestion(transaction, context, user, usage, question) };
    }
    const crisisTurn = [question, createReply(question, CRISIS_REPLY)];
    for (const message of crisisTurn) writeMessage(transaction, context, message);
    return { messages: crisisTurn };
  }, TRANSACTION_OPTIONS);
}
