import { type ReferenceEntry, referenceEntrySchema } from '@ambo/core/angel/reference';
import type { LessonSummary } from '@ambo/core/learn/catalog';

async function loadLessonEntries({ id }: LessonSummary): Promise<ReferenceEntry[]> {
  const file: { default: unknown } = await import(`../../../../content/reference/${id}.json`);
  return referenceEntrySchema.array().parse(file.default);
}

export async function loadEntries(lessons: LessonSummary[]): Promise<ReferenceEntry[]> {
  return (await Promise.all(lessons.map(loadLessonEntries))).flat();
}
