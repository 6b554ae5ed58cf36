import { reportAngelReplyCallable } from '@ambo/core/angel/callables';
import { getReplyId } from '@ambo/core/angel/message';
import { AppError } from '@ambo/core/common/errors';
import { requireUser } from '../account/requireUser';
import { storeReport } from '../reports/storeReport';
import { defineCallable } from '../runtime/definitions';
import { getMessageCollection, parseMessage } from './messageDocuments';

/** The report holds the reply, and not the user's question. */
export const reportAngelReply = defineCallable(
  reportAngelReplyCallable,
  async (context, { questionId, reason, note }) => {
    const { db, uid } = context;
    const [userSnapshot, replySnapshot] = await db.getAll(
      db.doc(`users/${uid}`),
      getMessageCollection(context).doc(getReplyId(questionId)),
    );
    requireUser(userSnapshot);
    const reply = parseMessage(replySnapshot);
    if (!reply) throw new AppError('not-found', `Question ${questionId} has no reply`);
    await storeReport(context, { kind: 'angel', subjectId: reply.id, text: reply.text, reason, note });
    return {};
  },
);
