import { bcv_parser as BibleParser } from 'bible-passage-reference-parser/cjs/en_bcv_parser.js';
import { cards, questions, referenceEntries } from './contentFiles';

const CATHOLIC_BOOKS = `
  Gen Exod Lev Num Deut Josh Judg Ruth 1Sam 2Sam 1Kgs 2Kgs 1Chr 2Chr Ezra Neh Tob Jdt Esth 1Macc 2Macc
  Job Ps Prov Eccl Song Wis Sir Isa Jer Lam Bar Ezek Dan Hos Joel Amos Obad Jonah Mic Nah Hab Zeph Hag
  Zech Mal Matt Mark Luke John Acts Rom 1Cor 2Cor Gal Eph Phil Col 1Thess 2Thess 1Tim 2Tim Titus Phlm
  Heb Jas 1Pet 2Pet 1John 2John 3John Jude Rev`
  .trim()
  .split(/\s+/);

const parser = new BibleParser();
parser.set_options({ testaments: 'ona', versification_system: 'nab', osis_compaction_strategy: 'bcv' });

/** The parser clamps a range that runs too far, so its result is compared with the written numbers. */
function isValidScripture(reference: string): boolean {
  const written = /^(?:[123] )?[A-Z][A-Za-z ]+ (\d+)(?::(\d+)(?:-(\d+))?)?$/.exec(reference);
  const parsed = /^(\w+)\.(\d+)\.(\d+)(?:-\1\.\2\.(\d+))?$/.exec(parser.parse(reference).osis());
  if (!written || !parsed) return false;
  const [, chapter, firstVerse, lastVerse] = written;
  const [, book, parsedChapter, parsedFirstVerse, parsedLastVerse] = parsed;
  const hasSameVerses = !firstVerse || (firstVerse === parsedFirstVerse && lastVerse === parsedLastVerse);
  return CATHOLIC_BOOKS.includes(book) && chapter === parsedChapter && hasSameVerses;
}

function isValidCatechism(citation: string): boolean {
  const [first, last = first] = citation.split('-').map(Number);
  return first >= 1 && first <= last && last <= 2865;
}

function findInvalidCitations(field: string, isValid: (citation: string) => boolean): string[] {
  return [...cards, ...questions, ...referenceEntries].flatMap((item) =>
    item[field].filter((citation) => !isValid(citation)).map((citation) => `${item.id}: ${citation}`),
  );
}

test('each Scripture reference exists in one of the 73 books', () => {
  expect(CATHOLIC_BOOKS).toHaveLength(73);
  expect(findInvalidCitations('scripture', isValidScripture)).toEqual([]);
});

test('each Psalm is cited whole, because editions number its verses differently', () => {
  expect(findInvalidCitations('scripture', (reference) => !/^Psalms? \d+:/.test(reference))).toEqual([]);
});

test('each Catechism number is in 1-2865', () => {
  expect(findInvalidCitations('catechism', isValidCatechism)).toEqual([]);
});

test.each(['John 22:1', 'John 3:37', 'John 3:16-99', 'John 3:17-16', '3 Maccabees 1:1', 'Hezekiah 1:1'])(
  'the Scripture check refuses %s',
  (reference) => {
    expect(isValidScripture(reference)).toBe(false);
  },
);
