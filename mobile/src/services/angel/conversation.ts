import {
  ASK_TIMEOUT_SECONDS,
  askAngelCallable,
  clearAngelConversationCallable,
} from '@ambo/core/angel/callables';
import { type AngelMessage, angelMessageSchema, type QuestionInput } from '@ambo/core/angel/message';
import { collection, limit, orderBy, query } from 'firebase/firestore';
import { preferencesOperation } from '../account/preferencesOperation';
import { callFunction } from '../firebase/callFunction';
import { listenToQuery } from '../firebase/listeners';
import type { Session } from '../session/session';
import { CONVERSATION_ID, conversations, type UnconfirmedQuestion, unconfirmedQuestions } from './angelCache';

export const CONVERSATION_SOURCES = [conversations.path, unconfirmedQuestions.path];

export interface Conversation {
  /** `null` until the server has first answered. */
  messages: AngelMessage[] | null;
  unconfirmed: UnconfirmedQuestion[];
}

export async function readConversation({ cache }: Session): Promise<Conversation> {
  // Read first: a question that is confirmed meanwhile is then in at least one of the two.
  const unconfirmed = await cache.list(unconfirmedQuestions);
  const stored = await cache.get(conversations, CONVERSATION_ID);
  return { messages: stored?.messages ?? null, unconfirmed };
}

/** Keeps the newest `messageCount` messages on the phone. */
export function syncConversation(
  { firestore, uid, cache }: Session,
  messageCount: number,
  onError: (error: unknown) => void,
): () => void {
  const stored = collection(firestore, 'users', uid, 'angelMessages');
  return listenToQuery(query(stored, orderBy('createdAt', 'desc'), limit(messageCount)), {
    schema: angelMessageSchema,
    onChange: async (messages) => {
      await cache.put(conversations, { messages });
      for (const { id } of await cache.list(unconfirmedQuestions)) {
        if (messages.some((message) => message.id === id)) await cache.remove(unconfirmedQuestions, id);
      }
    },
    onError,
  });
}

export async function askAngel(session: Session, question: QuestionInput): Promise<void> {
  const { cache, functions, syncQueue } = session;
  await cache.put(unconfirmedQuestions, { ...question, createdAt: Date.now() });
  // The server must know of a consent that was given a moment ago.
  await syncQueue.flush(preferencesOperation.getPartitionKey({}));
  const received = await callFunction(functions, askAngelCallable, question, ASK_TIMEOUT_SECONDS * 1000);
  // A lone question is still being answered, and could overwrite the listener's newer version.
  if (!received.some(({ role }) => role === 'angel')) return;
  await cache.update(conversations, CONVERSATION_ID, ({ messages }) => ({
    messages: [...messages.filter(({ id }) => !received.some((message) => message.id === id)), ...received],
  }));
}

export async function clearConversation({ cache, functions }: Session): Promise<void> {
  await callFunction(functions, clearAngelConversationCallable, {});
  await cache.replace(unconfirmedQuestions, []);
  await cache.put(conversations, { messages: [] });
}
