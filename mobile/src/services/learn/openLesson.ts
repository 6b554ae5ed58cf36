import type { Tier } from '@ambo/core/account/user';
import { formatDay } from '@ambo/core/common/days';
import { AppError } from '@ambo/core/common/errors';
import { startLessonCallable } from '@ambo/core/learn/callables';
import { PASSING_SCORE } from '@ambo/core/learn/learner';
import {
  countLessonStart,
  getRemainingLessonStarts,
  type LessonStarts,
  mergeLessonStarts,
} from '@ambo/core/learn/lessonStarts';
import { usagePeriods } from '../account/userCache';
import { getTimeZone } from '../device/timeZone';
import { callFunction } from '../firebase/callFunction';
import type { Session } from '../session/session';
import { flushProgress } from './flushProgress';
import { type LessonRun, lessonRuns, lessons, localLessonStarts } from './lessonCache';

export interface LessonLevel {
  lessonId: string;
  level: number;
}

export const LESSON_STARTS_SOURCES = [localLessonStarts.path, usagePeriods.path];

export async function readLessonStarts({ cache }: Session, today: string): Promise<LessonStarts> {
  return mergeLessonStarts(
    [...(await cache.list(localLessonStarts)), ...(await cache.list(usagePeriods))],
    today,
  );
}

/** Whether opening `level` continues `run`, which is not a lesson start. */
export function isResumable(run: LessonRun, level: number): boolean {
  return run.level === level && (run.result?.score ?? 0) < PASSING_SCORE;
}

async function downloadLesson(session: Session, { lessonId, level }: LessonLevel): Promise<void> {
  // The attempt that unlocks this lesson may still be queued.
  await flushProgress(session);
  const lesson = await callFunction(session.functions, startLessonCallable, {
    lessonId,
    level,
    timeZone: getTimeZone(),
  });
  await session.cache.put(lessons, lesson);
}

/** Counts the start and prepares the lesson's run. A cached lesson never waits for the network. */
export async function openLesson(
  session: Session,
  { lessonId, level }: LessonLevel,
  tier: Tier,
): Promise<void> {
  const { cache } = session;
  const today = formatDay(new Date());
  const run = await cache.get(lessonRuns, lessonId);
  const isResumed = run !== null && isResumable(run, level);
  const starts = await readLessonStarts(session, today);
  if (!isResumed && getRemainingLessonStarts(starts, tier, today) === 0) {
    throw new AppError('lesson-limit-reached', `No lesson start remains on ${today}`);
  }

  const isCached = (await cache.get(lessons, lessonId)) !== null;
  const download = downloadLesson(session, { lessonId, level });
  if (isCached) {
    // The request only counts the start and fetches corrections, so its refusal changes nothing.
    download.catch((error: unknown) => {
      if (!(error instanceof AppError)) session.reportError(error);
    });
  } else {
    await download;
  }

  if (!isResumed) await cache.put(localLessonStarts, countLessonStart(starts, today));
  if (!isResumed || run.result)
    await cache.put(lessonRuns, { lessonId, level, cardIndex: 0, quiz: null, result: null });
}
