import { hasCrisisSigns } from '@ambo/core/angel/crisis';
import { CRISIS_REPLY } from '@ambo/core/angel/fixedReplies';
import { isAwaitingReply, type QuestionInput, type ReplyContent } from '@ambo/core/angel/message';
import type { Conversation } from './conversation';

export interface Turn {
  question: QuestionInput;
  /** A turn with no reply that is not pending has failed. */
  reply: ReplyContent | null;
  isPending: boolean;
}

/** Newest first. `inFlightIds` are the questions whose request is running on this phone. */
export function buildTurns(conversation: Conversation, inFlightIds: string[], now: number): Turn[] {
  const messages = conversation.messages ?? [];
  const stored = messages.filter((message) => message.role === 'user');
  const replies = messages.filter((message) => message.role === 'angel');
  const unconfirmed = conversation.unconfirmed.filter(
    ({ id }) => !stored.some((question) => question.id === id),
  );
  const awaitedIds = stored.filter((question) => isAwaitingReply(question, now)).map(({ id }) => id);

  return [...stored, ...unconfirmed]
    .sort((first, second) => second.createdAt - first.createdAt)
    .map(({ id, text, topic }) => {
      // The words for a crisis never wait for the server.
      const reply =
        replies.find(({ questionId }) => questionId === id) ?? (hasCrisisSigns(text) ? CRISIS_REPLY : null);
      const isPending = !reply && (inFlightIds.includes(id) || awaitedIds.includes(id));
      return { question: { id, text, topic }, reply, isPending };
    });
}
