import type { ReferenceEntry } from '@ambo/core/angel/reference';
import { expandCatechismCitation } from '@ambo/core/learn/citations';
import type { Lesson } from '@ambo/core/learn/lesson';
import MiniSearch from 'minisearch';
import { getEntryParagraphs } from '../reply/matchCitation';
import { extractWords, getContentTerms, getPhraseTerms } from './extractTerms';

/** `lessons` is the wording of the cards and quiz questions on the entry's paragraphs. */
const FIELD_WEIGHTS = { title: 1, keywords: 2, text: 1, lessons: 0.5, phrases: 0.5 };
/** The share of a passage's paragraphs that an entry must cite for the passage to describe it. */
const MIN_PARAGRAPH_OVERLAP = 0.5;

interface Passage {
  paragraphs: number[];
  terms: string[];
}

function extractTerms(text: string): string[] {
  return getContentTerms(extractWords(text));
}

function getPassages({ cards, questions }: Lesson): Passage[] {
  return [
    ...cards.map(({ catechism, title, text }) => ({ catechism, text: `${title} ${text}` })),
    ...questions.map(({ catechism, prompt, explanation }) => ({
      catechism,
      text: `${prompt} ${explanation}`,
    })),
  ]
    .filter(({ catechism }) => catechism.length > 0)
    .map(({ catechism, text }) => ({
      paragraphs: catechism.flatMap(expandCatechismCitation),
      terms: extractTerms(text),
    }));
}

function getFieldTerms(
  entry: ReferenceEntry,
  passages: Passage[],
): Record<keyof typeof FIELD_WEIGHTS, string[]> {
  const entryParagraphs = new Set(getEntryParagraphs(entry));
  const relatedPassages = passages.filter(
    ({ paragraphs }) =>
      paragraphs.filter((paragraph) => entryParagraphs.has(paragraph)).length >=
      paragraphs.length * MIN_PARAGRAPH_OVERLAP,
  );
  return {
    title: extractTerms(entry.title),
    keywords: entry.keywords.flatMap(extractTerms),
    text: extractTerms(entry.text),
    lessons: relatedPassages.flatMap(({ terms }) => terms),
    phrases: [entry.title, ...entry.keywords, ...entry.text.split(/[.,;:?]/)].flatMap((phrase) =>
      getPhraseTerms(extractWords(phrase)),
    ),
  };
}

/** A document's id is its entry's index. Documents and queries are terms joined by spaces. */
export function buildIndex(entries: ReferenceEntry[], lessons: Lesson[]): MiniSearch {
  const passages = lessons.flatMap(getPassages);
  const index = new MiniSearch({
    fields: Object.keys(FIELD_WEIGHTS),
    stringifyField: (terms: string[]) => terms.join(' '),
    tokenize: (text) => text.split(' '),
    searchOptions: { boost: FIELD_WEIGHTS },
  });
  index.addAll(entries.map((entry, id) => ({ id, ...getFieldTerms(entry, passages) })));
  return index;
}
