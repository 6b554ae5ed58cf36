/** A period ends no sentence before a number ("no. 5") or after an abbreviated title. */
const SENTENCE_BOUNDARY = /(?<=[.!?]["”’]?)(?<!\b(?:St|Fr|[Cc]f)\.)\s+(?!\d+(?! [A-Z])\b)|\n/;

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}
