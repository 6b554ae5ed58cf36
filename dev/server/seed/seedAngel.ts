import { randomUUID } from 'node:crypto';
import { createReply } from '@ambo/core/angel/message';
import { writeMessage } from '../../../functions/src/angel/messageDocuments';
import { buildPrompt } from '../../../functions/src/angel/reply/buildPrompt';
import { checkReply } from '../../../functions/src/angel/reply/checkReply';
import { retrieveEntries } from '../../../functions/src/angel/retrieval/retrieveEntries';
import { writeUsage } from '../../../functions/src/angel/usageDocuments';
import type { Context } from '../../../functions/src/runtime/definitions';
import { composeReply } from '../model/composeReply';

const UID = 'learner';
const QUESTION = 'Is purgatory a second chance?';

/** Gives the learner one answered question, without calling the configured model. */
export async function seedAngel(context: Context): Promise<void> {
  const { db, now, services } = context;
  const userContext = { ...context, uid: UID };
  const inquiry = { text: QUESTION, cardText: null, turns: [] };
  const entries = await retrieveEntries(inquiry);
  const content = checkReply(composeReply(buildPrompt(inquiry, entries)[0]?.content ?? ''), entries);
  const question = {
    id: randomUUID(),
    userId: UID,
    role: 'user',
    text: QUESTION,
    topic: null,
    status: 'sent',
    createdAt: now.getTime(),
    expiresAt: null,
  } as const;

  await db.runTransaction(async (transaction) => {
    transaction.update(db.doc(`users/${UID}`), {
      angelConsentProvider: services.languageModel.getProviderName(),
    });
    writeUsage(transaction, userContext, { angelCount: 1, angelReservations: [] });
    writeMessage(transaction, userContext, question);
    writeMessage(transaction, userContext, createReply(question, content));
  });
}
