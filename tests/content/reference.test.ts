import { readdirSync } from 'node:fs';
import { referenceEntrySchema } from '@ambo/core/angel/reference';
import { expandCatechismCitation } from '@ambo/core/learn/citations';
import { findDuplicates, findViolations, referenceEntries, referenceFiles } from './contentFiles';

test('each lesson has one reference file, whose entries name that lesson', () => {
  expect(readdirSync('content/reference')).toHaveLength(64);
  expect(
    findViolations(
      referenceFiles,
      ({ id, entries }) => entries.length > 0 && entries.every(({ lessonId }) => lessonId === id),
    ),
  ).toEqual([]);
});

test('each entry matches the schema', () => {
  expect(findViolations(referenceEntries, (entry) => referenceEntrySchema.safeParse(entry).success)).toEqual(
    [],
  );
});

test('no entry repeats an id', () => {
  expect(findDuplicates(referenceEntries.map(({ id }) => id))).toEqual([]);
});

test('each entry cites the Catechism', () => {
  expect(findViolations(referenceEntries, ({ catechism }) => catechism.length > 0)).toEqual([]);
});

test('the entries cite at least 80% of the 2,865 paragraphs', () => {
  const paragraphs = new Set(
    referenceEntries.flatMap(({ catechism }) => catechism.flatMap(expandCatechismCitation)),
  );
  expect(paragraphs.size).toBeGreaterThanOrEqual(2292);
});
