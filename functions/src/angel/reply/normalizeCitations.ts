const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const BOOK_NAME = String.raw`((?:[1-3] )?[A-Z][a-z]+)`;
const ORDINAL_CHAPTER = new RegExp(String.raw`\b(${ORDINALS.join('|')}) chapter\b`, 'g');
const CHAPTER_OF_BOOK = new RegExp(String.raw`\b[Cc]hapter (\d+) of ${BOOK_NAME}`, 'g');

function parseOrdinal(word: string): number {
  return ORDINALS.indexOf(word.toLowerCase()) + 1;
}

/** Rewrites variant spellings, such as "c.c.c." and "First John", to those that `findCitations` reads. */
export function normalizeCitations(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/\bc\.?c\.?c(?![a-z])[.-]?/gi, 'CCC')
    .replace(/\b(?:First|Second|Third)(?= [A-Z][a-z]+\.? \d)/g, (word) => `${parseOrdinal(word)}`)
    .replace(/\bI{1,3}(?= [A-Z][a-z]+\.? \d)/g, (numeral) => `${numeral.length}`)
    .replace(ORDINAL_CHAPTER, (_match, word: string) => `chapter ${parseOrdinal(word)}`)
    .replace(CHAPTER_OF_BOOK, '$2 $1');
}
