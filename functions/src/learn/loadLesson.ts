import { createHash } from 'node:crypto';
import { type Lesson, lessonFileSchema, type Question } from '@ambo/core/learn/lesson';

/** The bundler makes one chunk of each lesson file, so only requested lessons are loaded. */
export async function loadLesson(lessonId: string): Promise<Lesson> {
  const file: { default: unknown } = await import(`../../../content/lessons/${lessonId}.json`);
  const lesson = lessonFileSchema.parse(file.default);
  const version = createHash('sha256').update(JSON.stringify(lesson)).digest('hex').slice(0, 16);
  return { ...lesson, version };
}

export async function loadQuestions(lessonIds: string[]): Promise<Question[]> {
  const lessons = await Promise.all([...new Set(lessonIds)].map(loadLesson));
  return lessons.flatMap(({ questions }) => questions);
}
