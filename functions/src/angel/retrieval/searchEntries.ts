import type { ReferenceEntry } from '@ambo/core/angel/reference';
import { LESSONS } from '@ambo/core/learn/catalog';
import type MiniSearch from 'minisearch';
import { loadLesson } from '../../learn/loadLesson';
import { buildIndex } from './buildIndex';
import { correctWord } from './correctWord';
import {
  extractWords,
  getAdjacentPairs,
  getContentTerms,
  getPhraseTerms,
  isContentWord,
  stemWord,
} from './extractTerms';
import { loadEntries } from './loadEntries';
import { SYNONYM_GROUPS } from './synonyms';

const SYNONYM_WEIGHT = 0.6;
/** Below 1, so that several matching terms outrank one term that matches in every field. */
const TERM_SCORE_EXPONENT = 0.7;
const APPROXIMATE_SEARCH = { fuzzy: 0.25, maxFuzzy: 2, prefix: true, weights: { fuzzy: 0.9, prefix: 0.7 } };
const MIN_APPROXIMATE_LENGTH = 4;
const MAX_WORD_LENGTH = 30;

const synonymTermGroups = SYNONYM_GROUPS.map(getContentTerms);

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

/** Each entry's best score for `term` or a synonym. Only a term with no match is matched approximately. */
function scoreTerm(index: MiniSearch, term: string): Map<number, number> {
  const synonyms = synonymTermGroups.filter((group) => group.includes(term)).flat();
  const matches = [
    ...index.search(term),
    ...synonyms.flatMap((synonym) => index.search(synonym, { boostTerm: () => SYNONYM_WEIGHT })),
  ];
  const isApproximate =
    matches.length === 0 && term.length >= MIN_APPROXIMATE_LENGTH && /^[a-z]+$/.test(term);
  const scoreById = new Map<number, number>();
  for (const { id, score } of isApproximate ? index.search(term, APPROXIMATE_SEARCH) : matches) {
    scoreById.set(id, Math.max(scoreById.get(id) ?? 0, score));
  }
  return scoreById;
}

export async function searchEntries(query: string, count: number): Promise<ReferenceEntry[]> {
  const { entries, index } = await (corpusPromise ??= loadCorpus());
  const isKnown = (word: string): boolean =>
    !isContentWord(word) ||
    SYNONYM_GROUPS.some((group) => group.includes(word)) ||
    index.search(stemWord(word)).length > 0;
  const words = extractWords(query)
    .filter((word) => word.length <= MAX_WORD_LENGTH)
    .map((word) => correctWord(word, isKnown));

  // "god parent" also searches for "godparent".
  const compounds = getAdjacentPairs(words)
    .filter((pair) => pair.every(isContentWord))
    .map((pair) => pair.join(''))
    .filter(isKnown);

  const totalById = new Map<number, number>();
  for (const term of new Set([...getContentTerms([...words, ...compounds]), ...getPhraseTerms(words)])) {
    for (const [id, score] of scoreTerm(index, term)) {
      totalById.set(id, (totalById.get(id) ?? 0) + score ** TERM_SCORE_EXPONENT);
    }
  }
  return [...totalById]
    .sort(([, firstTotal], [, secondTotal]) => secondTotal - firstTotal)
    .slice(0, count)
    .flatMap(([id]) => entries[id] ?? []);
}
