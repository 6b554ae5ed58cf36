import type { ReferenceEntry } from '@ambo/core/angel/reference';
import type { Inquiry } from '../reply/buildPrompt';
import { extractWords, isContentWord } from './extractTerms';
import { searchEntries } from './searchEntries';

const QUESTION_ENTRY_COUNT = 5;
const CONTEXT_ENTRY_COUNT = 3;
const CONTEXT_TURN_COUNT = 2;
const MAX_FOLLOW_UP_WORD_COUNT = 3;

const BACK_REFERENCE =
  /\b(that|this|they|them|there|those|he|she|him|her|more|it(?! (a sin|ok|okay|wrong|true)))\b|^(and|but|so|what about)\b/i;

/** A question that names no subject of its own, such as "why?" or "how long does it last?". */
function isFollowUp(text: string): boolean {
  const wordCount = extractWords(text).filter(isContentWord).length;
  return wordCount === 0 || (wordCount <= MAX_FOLLOW_UP_WORD_COUNT && BACK_REFERENCE.test(text));
}

function getContext({ cardText, turns }: Inquiry): string {
  if (cardText) return cardText;
  const questions = turns.map(({ question }) => question);
  const subject = questions.findLast((question) => !isFollowUp(question));
  // A card is not kept in a turn, so the reply is then the only text that names the subject.
  return (
    subject ??
    turns
      .slice(-CONTEXT_TURN_COUNT)
      .map(({ reply }) => reply)
      .join(' ')
  );
}

/**
 * The best entries for the question alone and for the question in its context, so that both a
 * follow-up and a change of subject are covered. The likelier reading comes first.
 */
export async function retrieveEntries(inquiry: Inquiry): Promise<ReferenceEntry[]> {
  const { text, cardText } = inquiry;
  const questionEntries = await searchEntries(text, QUESTION_ENTRY_COUNT);
  const context = getContext(inquiry);
  if (!context) return questionEntries;
  const contextEntries = await searchEntries(`${context} ${text}`, CONTEXT_ENTRY_COUNT);
  const lists =
    cardText || isFollowUp(text) ? [contextEntries, questionEntries] : [questionEntries, contextEntries];
  // A long objection can outweigh the subject in the combined query.
  const subjectEntries = await searchEntries(context, 1);
  return [...new Set([...lists.flat(), ...subjectEntries])];
}
