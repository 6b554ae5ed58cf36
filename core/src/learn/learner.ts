import { z } from 'zod/v3';
import { CHAPTERS, LESSONS, type LessonSummary } from './catalog';
import { recordActiveDay, streakSchema } from './streak';

export const PASSING_SCORE = 80;
export const TALENTS_PER_LEVEL = 10;

/** Learning state. It lives in one document so that the phone never sees half of an update. */
export const learnerSchema = streakSchema.extend({
  talents: z.number(),
  masteryByLessonId: z.record(z.number()),
  challengeScoreByDay: z.record(z.number()).default({}),
});
export type Learner = z.infer<typeof learnerSchema>;

export const NEW_LEARNER: Learner = {
  talents: 0,
  masteryByLessonId: {},
  challengeScoreByDay: {},
  streakCount: 0,
  lastActiveDate: null,
  activeDates: [],
};

export interface GradedAttempt {
  lessonId: string;
  level: number;
  score: number;
  day: string;
}

export type Milestone = 'chapter' | 'course';

export function getMastery(learner: Learner, lessonId: string): number {
  return learner.masteryByLessonId[lessonId] ?? 0;
}

export function countCompletedLessons(learner: Learner, lessons: LessonSummary[] = LESSONS): number {
  return lessons.filter(({ id }) => getMastery(learner, id) > 0).length;
}

/** The first lesson with no mastery, or `undefined` when all are completed. */
export function findCurrentLesson(learner: Learner): LessonSummary | undefined {
  return LESSONS.find(({ id }) => getMastery(learner, id) === 0);
}

/** The largest finished part of the course that `lesson` belongs to, if any. */
export function findMilestone(learner: Learner, lesson: LessonSummary): Milestone | undefined {
  if (!findCurrentLesson(learner)) return 'course';
  const isChapterCompleted = CHAPTERS[lesson.chapterOrder - 1]?.lessons.every(
    ({ id }) => getMastery(learner, id) > 0,
  );
  return isChapterCompleted ? 'chapter' : undefined;
}

export function isLessonUnlocked(learner: Learner, lesson: LessonSummary): boolean {
  return lesson.index <= (findCurrentLesson(learner)?.index ?? LESSONS.length);
}

export function isLevelUnlocked(learner: Learner, lessonId: string, level: number): boolean {
  return level <= getMastery(learner, lessonId) + 1;
}

/** Idempotent, so the phone may apply a queued attempt over state that already includes it. */
export function applyAttempt(learner: Learner, attempt: GradedAttempt): Learner {
  const { lessonId, level, score, day } = attempt;
  const { talents, masteryByLessonId, challengeScoreByDay } = learner;
  const earnsLevel = score >= PASSING_SCORE && level === getMastery(learner, lessonId) + 1;
  return {
    ...recordActiveDay(learner, day),
    challengeScoreByDay,
    talents: earnsLevel ? talents + TALENTS_PER_LEVEL : talents,
    masteryByLessonId: earnsLevel ? { ...masteryByLessonId, [lessonId]: level } : masteryByLessonId,
  };
}
