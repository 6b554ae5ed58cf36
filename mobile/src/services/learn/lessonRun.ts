import { formatDay } from '@ambo/core/common/days';
import { shuffleItems } from '@ambo/core/common/shuffle';
import { type Answers, gradeQuiz, shuffleOptions } from '@ambo/core/learn/grading';
import { applyAttempt, type Learner } from '@ambo/core/learn/learner';
import { getLevelQuestions, type Lesson } from '@ambo/core/learn/lesson';
import { randomUUID } from 'expo-crypto';
import { getTimeZone } from '../device/timeZone';
import type { Session } from '../session/session';
import { attemptOperation } from './attemptOperation';
import { type LessonRun, lessonRuns, type QuizRun } from './lessonCache';

export function showCard({ cache }: Session, lessonId: string, cardIndex: number): Promise<void> {
  return cache.update(lessonRuns, lessonId, (run) => ({ ...run, cardIndex, quiz: null, result: null }));
}

export function startQuiz({ cache }: Session, lesson: Lesson): Promise<void> {
  return cache.update(lessonRuns, lesson.id, (run) => {
    const questions = shuffleItems(getLevelQuestions(lesson.questions, run.level), Math.random).map(
      (question) => shuffleOptions(question, Math.random),
    );
    const quiz = { clientId: randomUUID(), lessonVersion: lesson.version, questions, answers: {} };
    return { ...run, quiz, result: null };
  });
}

export function saveAnswers({ cache }: Session, lessonId: string, answers: Answers): Promise<void> {
  return cache.update(lessonRuns, lessonId, (run) => ({
    ...run,
    quiz: run.quiz && { ...run.quiz, answers },
  }));
}

/** Queues the attempt, then stores the result that the same rules will give on the server. */
export async function finishQuiz(
  session: Session,
  learner: Learner,
  run: LessonRun,
  quiz: QuizRun,
): Promise<void> {
  const { lessonId, level } = run;
  const { clientId, lessonVersion, answers } = quiz;
  const now = new Date();
  const day = formatDay(now);
  const { score, missedQuestionIds } = gradeQuiz(quiz.questions, answers);
  const talentsEarned = applyAttempt(learner, { lessonId, level, score, day }).talents - learner.talents;

  await session.syncQueue.enqueue(attemptOperation, clientId, {
    attempt: {
      clientId,
      lessonId,
      lessonVersion,
      level,
      answers,
      completedAt: now.getTime(),
      timeZone: getTimeZone(),
    },
    score,
    day,
  });
  // A second tap on Finish must not replace the result with one that earned nothing.
  await session.cache.update(lessonRuns, lessonId, (stored) => ({
    ...stored,
    quiz,
    result: stored.result ?? { score, talentsEarned, missedQuestionIds },
  }));
}
