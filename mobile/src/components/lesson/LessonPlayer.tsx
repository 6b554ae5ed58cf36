import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type OpenedLesson, useLessonActions } from '@/hooks/learn/useLessonRun';
import { Quiz } from '../quiz/Quiz';
import { LeaveGuard } from '../ui/LeaveGuard';
import { LessonCards } from './LessonCards';
import { LessonResults } from './LessonResults';

/** Shows the stage that the stored run has reached: the cards, the quiz or the results. */
export function LessonPlayer({ lesson, run }: OpenedLesson): ReactNode {
  const { t } = useTranslation();
  const { showCard, startQuiz, saveAnswers, finishQuiz } = useLessonActions({ lesson, run });
  const { quiz, result } = run;

  if (quiz && result) {
    return (
      <LessonResults run={run} quiz={quiz} result={result} onRetry={startQuiz} onReview={() => showCard(0)} />
    );
  }
  return (
    <>
      {quiz ? (
        <Quiz
          key={quiz.clientId}
          questions={quiz.questions}
          initialAnswers={quiz.answers}
          onAnswer={saveAnswers}
          onFinish={(answers) => finishQuiz({ ...quiz, answers })}
        />
      ) : (
        <LessonCards lesson={lesson} run={run} onShowCard={showCard} onStartQuiz={startQuiz} />
      )}
      <LeaveGuard
        title={t('lesson.leave.title')}
        message={t('lesson.leave.message')}
        confirmLabel={t('lesson.leave.confirm')}
        cancelLabel={t('lesson.leave.cancel')}
      />
    </>
  );
}
