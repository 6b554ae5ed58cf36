import type { ReferenceEntry } from '@ambo/core/angel/reference';
import { LESSONS } from '@ambo/core/learn/catalog';
import type MiniSearch from 'minisearch';
import { loadLesson } from '../../learn/loadLesson';
import { buildIndex } from './buildIndex';
import { extractWords, getContentTerms, getPhraseTerms, isContentWord, stemWord } from './extractTerms';
import { loadEntries } from './loadEntries';

/** MiniSearch multiplies a score by the count of matched terms, which overrates common words. */
const MATCH_COUNT_DAMPING = 0.7;
const MIN_APPROXIMATE_LENGTH = 4;
const MAX_WORD_LENGTH = 30;

interface Corpus {
  entries: ReferenceEntry[];
  index: MiniSearch;
}

let corpusPromise: Promise<Corpus> | undefined;

async function loadCorpus(): Promise<Corpus> {
  const entries = await loadEntries(LESSONS);
  const lessons = await Promise.all(LESSONS.map(({ id }) => loadLesson(id)));
  return { entries, index: buildIndex(entries, lessons) };
}

function isIndexed(index: MiniSearch, term: string): boolean {
  return index.search(term).length > 0;
}

/** Repairs the two slips that an edit distance between stems misses: swapped and doubled letters. */
function correctWord(index: MiniSearch, word: string): string {
  const isKnown = (candidate: string): boolean =>
    !isContentWord(candidate) || isIndexed(index, stemWord(candidate));
  if (isKnown(word)) return word;
  const letters = [...word];
  const swaps = letters.slice(1).map((letter, i) => word.slice(0, i) + letter + word[i] + word.slice(i + 2));
  const doublings = letters.map((letter, i) => word.slice(0, i) + letter + word.slice(i));
  return [...swaps, word.replace(/(.)\1+/g, '$1'), ...doublings].find(isKnown) ?? word;
}

/** The `count` best entries for `query`. Only a term that no entry holds is matched approximately. */
export async function searchEntries(query: string, count: number): Promise<ReferenceEntry[]> {
  const { entries, index } = await (corpusPromise ??= loadCorpus());
  const words = extractWords(query)
    .filter((word) => word.length <= MAX_WORD_LENGTH)
    .map((word) => correctWord(index, word));
  const contentTerms = getContentTerms(words);
  const unknownTerms = new Set(
    contentTerms.filter((term) => term.length >= MIN_APPROXIMATE_LENGTH && !isIndexed(index, term)),
  );
  return index
    .search([...new Set([...contentTerms, ...getPhraseTerms(words)])].join(' '), {
      fuzzy: (term) => unknownTerms.has(term) && 0.25,
      prefix: (term) => unknownTerms.has(term),
      maxFuzzy: 2,
    })
    .map(({ id, score, queryTerms }) => ({ id, score: score / queryTerms.length ** MATCH_COUNT_DAMPING }))
    .sort((first, second) => second.score - first.score)
    .slice(0, count)
    .flatMap(({ id }) => entries[id] ?? []);
}
