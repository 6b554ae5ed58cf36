import type { ReferenceEntry } from '@ambo/core/angel/reference';
import { expandCatechismCitation } from '@ambo/core/learn/citations';
import { findCitations, type FoundCitation } from './findCitations';

export interface SuppliedCitation {
  source: 'catechism' | 'scripture';
  /** In the format of the content files, such as "1030-1032" or "John 3:16". */
  label: string;
  /** The entries that supply it. */
  entries: ReferenceEntry[];
}

type ScriptureCitation = Extract<FoundCitation, { source: 'scripture' }>;

export function getEntryParagraphs(entry: ReferenceEntry): number[] {
  return entry.catechism.flatMap(expandCatechismCitation);
}

function matchParagraphs(first: number, last: number, entries: ReferenceEntry[]): SuppliedCitation | null {
  const isCited = (paragraph: number): boolean => paragraph >= first && paragraph <= last;
  const suppliedCount = new Set(entries.flatMap(getEntryParagraphs).filter(isCited)).size;
  if (suppliedCount === 0 || suppliedCount !== last - first + 1) return null;
  return {
    source: 'catechism',
    label: first === last ? `${first}` : `${first}-${last}`,
    entries: entries.filter((entry) => getEntryParagraphs(entry).some(isCited)),
  };
}

function normalizeBook(book: string): string {
  return book.replaceAll(' ', '').replace(/s$/, '');
}

/** A book may be shortened ("1 Cor"), and a chapter alone stands for the supplied verses in it. */
function isWithinPassage({ book, chapter, verses }: ScriptureCitation, passage: string): boolean {
  const [supplied] = findCitations(passage);
  if (supplied?.source !== 'scripture' || supplied.chapter !== chapter) return false;
  if (!normalizeBook(supplied.book).startsWith(normalizeBook(book))) return false;
  if (!verses) return true;
  return (
    supplied.verses !== null && verses.first >= supplied.verses.first && verses.last <= supplied.verses.last
  );
}

function matchPassage(citation: ScriptureCitation, entries: ReferenceEntry[]): SuppliedCitation | null {
  const label = entries
    .flatMap(({ scripture }) => scripture)
    .find((passage) => isWithinPassage(citation, passage));
  if (!label) return null;
  return {
    source: 'scripture',
    label,
    entries: entries.filter(({ scripture }) => scripture.includes(label)),
  };
}

/** Returns `null` unless `entries` supply the whole of `citation`. */
export function matchCitation(citation: FoundCitation, entries: ReferenceEntry[]): SuppliedCitation | null {
  if (citation.source === 'catechism') return matchParagraphs(citation.first, citation.last, entries);
  return citation.source === 'scripture' ? matchPassage(citation, entries) : null;
}
