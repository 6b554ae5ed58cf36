import { normalizeText } from '@ambo/core/angel/normalizeText';
import { stemmer } from 'stemmer';
import { REPLACEMENTS, STOP_WORDS } from './vocabulary';

/** Entries and queries both pass through here, so a word such as "promise" may change harmlessly. */
function unifySpelling(word: string): string {
  return word
    .replace(/(?<=\w{3})is(?=(e|ed|es|ing|ation)$)/, 'iz')
    .replace(/(?<=\w{3})our(?=(s|ed|ing|ite|able)?$)/, 'or');
}

export function extractWords(text: string): string[] {
  return (normalizeText(text).match(/[a-z\d]+/g) ?? []).flatMap(
    (word) => REPLACEMENTS.get(word)?.split(' ') ?? word,
  );
}

export function stemWord(word: string): string {
  return stemmer(unifySpelling(word));
}

export function isContentWord(word: string): boolean {
  return !STOP_WORDS.has(word);
}

export function getContentTerms(words: string[]): string[] {
  return words.filter(isContentWord).map(stemWord);
}

export function getAdjacentPairs(words: string[]): string[][] {
  return words.slice(1).map((_, index) => words.slice(index, index + 2));
}

/**
 * Pairs of adjacent words, with and without stop words, so that a phrase outranks its scattered words.
 * The leading marker keeps a pair out of the approximate matches of a single word.
 */
export function getPhraseTerms(words: string[]): string[] {
  const pairs = [...getAdjacentPairs(words), ...getAdjacentPairs(words.filter(isContentWord))];
  const terms = pairs
    .filter((pair) => pair.some(isContentWord))
    .map((pair) => `##${pair.map(stemWord).join('_')}`);
  return [...new Set(terms)];
}
