import { readFileSync } from 'node:fs';
import { LESSONS } from '@ambo/core/learn/catalog';
import { readLessonFile } from '../support/lessons';

export const lessons = LESSONS.map(({ id }) => readLessonFile(id));
export const questions = lessons.flatMap((lesson) => lesson.questions);
export const cards = lessons.flatMap((lesson) =>
  lesson.cards.map((card, index) => ({ ...card, id: `${lesson.id}-c${index + 1}` })),
);
export const referenceFiles = LESSONS.map(({ id }) => ({
  id,
  entries: JSON.parse(readFileSync(`content/reference/${id}.json`, 'utf8')),
}));
export const referenceEntries = referenceFiles.flatMap(({ entries }) => entries);

/** The ids of the items that break a rule, so that a failing test names what to correct. */
export function findViolations(items, isValid): string[] {
  return items.filter((item) => !isValid(item)).map(({ id }) => id);
}

export function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
