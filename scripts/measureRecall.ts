import { getEntryParagraphs } from '../functions/src/angel/reply/matchCitation';
import { retrieveEntries } from '../functions/src/angel/retrieval/retrieveEntries';

const ENTRY_COUNT = 5;

/** The share of `cases` for which one of the top five entries cites one of `paragraphs`. */
export async function measureRecall(cases: { question: string; paragraphs: number[] }[]): Promise<number> {
  let hitCount = 0;
  for (const { question, paragraphs } of cases) {
    const entries = await retrieveEntries({ text: question, cardText: null, turns: [] });
    const citedParagraphs = entries.slice(0, ENTRY_COUNT).flatMap(getEntryParagraphs);
    if (paragraphs.some((paragraph) => citedParagraphs.includes(paragraph))) hitCount += 1;
  }
  return hitCount / cases.length;
}
