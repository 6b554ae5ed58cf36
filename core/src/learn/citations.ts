const BIBLE_URL = 'https://bible.usccb.org/bible';
const CATECHISM_URL = 'https://www.scborromeo.org/ccc/para';

/** The chapter page of a reference such as "1 Corinthians 13:4" or "Psalm 23". */
export function getScriptureUrl(reference: string): string {
  const separatorIndex = reference.lastIndexOf(' ');
  const book = reference.slice(0, separatorIndex).toLowerCase().replaceAll(' ', '');
  const chapter = parseInt(reference.slice(separatorIndex + 1), 10);
  return `${BIBLE_URL}/${book === 'psalm' ? 'psalms' : book}/${chapter}`;
}

/** The page of the first paragraph of a citation such as "27-30". */
export function getCatechismUrl(citation: string): string {
  return `${CATECHISM_URL}/${parseInt(citation, 10)}.htm`;
}

/** The paragraph numbers of a citation such as "27-30". */
export function expandCatechismCitation(citation: string): number[] {
  const [first = 0, last = first] = citation.split('-').map(Number);
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}
