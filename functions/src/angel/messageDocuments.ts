import { type AngelMessage, angelMessageSchema, getReplyId } from '@ambo/core/angel/message';
import type { CollectionReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { UserContext } from '../runtime/definitions';
import type { Turn } from './reply/buildPrompt';

const RECENT_MESSAGE_COUNT = 12;
const RECENT_TURN_COUNT = 3;

export function getMessageCollection({ db, uid }: UserContext): CollectionReference {
  return db.collection(`users/${uid}/angelMessages`);
}

export function parseMessage(snapshot: DocumentSnapshot | undefined): AngelMessage | null {
  return snapshot?.exists ? angelMessageSchema.parse({ id: snapshot.id, ...snapshot.data() }) : null;
}

export function writeMessage(transaction: Transaction, context: UserContext, message: AngelMessage): void {
  const { id, ...fields } = message;
  transaction.set(getMessageCollection(context).doc(id), {
    ...fields,
    createdAt: new Date(message.createdAt),
    ...(message.role === 'user' && message.expiresAt && { expiresAt: new Date(message.expiresAt) }),
  });
}

/** Answered turns before `createdAt`, oldest first. A crisis turn never reaches the model. */
export async function readRecentTurns(context: UserContext, createdAt: number): Promise<Turn[]> {
  const { docs } = await getMessageCollection(context)
    .where('createdAt', '<', new Date(createdAt))
    .orderBy('createdAt', 'desc')
    .limit(RECENT_MESSAGE_COUNT)
    .get();
  const messages = docs.flatMap((snapshot) => parseMessage(snapshot) ?? []).reverse();
  return messages
    .flatMap((question) => {
      const reply = messages.find(({ id }) => id === getReplyId(question.id));
      return reply?.role === 'angel' && reply.kind === 'answer'
        ? [{ question: question.text, reply: reply.text }]
        : [];
    })
    .slice(-RECENT_TURN_COUNT);
}
