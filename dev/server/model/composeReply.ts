import { splitSentences } from '../../../functions/src/angel/reply/splitSentences';

const FIRST_ENTRY = /^## .*\n(.*)\nSources: ((?:\[.*?\] ?){1,2})/m;

/** Repeats the opening of the first entry in `systemPrompt`, with two of its sources. No model is involved. */
export function composeReply(systemPrompt: string): string {
  const [, text, sources] = FIRST_ENTRY.exec(systemPrompt) ?? [];
  if (!text)
    return 'I can only help with Catholic teaching, and I found nothing on that. A priest may know more.';
  const sentences = splitSentences(text);
  return `${sentences.slice(0, 2).join(' ')}\n\n${sentences.slice(2, 3).join(' ')} ${sources}`;
}
