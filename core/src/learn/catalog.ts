import catalog from './catalog.json';

export interface LessonSummary {
  id: string;
  title: string;
  summary: string;
  chapterOrder: number;
  /** Position in the chapter, 1 to 8. */
  order: number;
  /** Position in the course, 0 to 63. */
  index: number;
}

export interface Chapter {
  order: number;
  title: string;
  lessons: LessonSummary[];
}

export const LESSONS_PER_CHAPTER = 8;

export const CHAPTERS: Chapter[] = catalog.map((chapter, chapterIndex) => ({
  order: chapterIndex + 1,
  title: chapter.title,
  lessons: chapter.lessons.map((lesson, lessonIndex) => ({
    ...lesson,
    chapterOrder: chapterIndex + 1,
    order: lessonIndex + 1,
    index: chapterIndex * LESSONS_PER_CHAPTER + lessonIndex,
  })),
}));

export const LESSONS: LessonSummary[] = CHAPTERS.flatMap((chapter) => chapter.lessons);

export function getLessonSummary(lessonId: string): LessonSummary {
  const lesson = LESSONS.find(({ id }) => id === lessonId);
  if (!lesson) throw new RangeError(`lessonId "${lessonId}" is not in the catalog`);
  return lesson;
}
