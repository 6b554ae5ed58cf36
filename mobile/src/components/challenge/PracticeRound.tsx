import { getMissedQuestions } from '@ambo/core/learn/grading';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/hooks/app/useGoBack';
import { useFinishPractice, usePracticeQuestions } from '@/hooks/challenge/usePractice';
import { MissedQuestions } from '../quiz/MissedQuestions';
import { Quiz } from '../quiz/Quiz';
import { QuizLoader } from '../quiz/QuizLoader';
import { ResultEmblem } from '../quiz/ResultEmblem';
import { ResultHeading } from '../quiz/ResultSummary';
import { Button } from '../ui/Button';
import { GradientScreen } from '../ui/GradientScreen';
import { NoQuiz } from './NoQuiz';

export function PracticeRound({
  roundIndex,
  onRepeat,
}: {
  roundIndex: number;
  onRepeat: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = usePracticeQuestions(roundIndex);
  const finish = useFinishPractice();
  const questions = query.data;

  if (!questions) return <QuizLoader title={t('challenge.practice.title')} query={query} />;
  if (questions.length === 0) {
    return (
      <NoQuiz
        screenTitle={t('challenge.practice.title')}
        icon={Target}
        title={t('challenge.practice.emptyTitle')}
        message={t('challenge.practice.emptyMessage')}
      />
    );
  }
  if (!finish.isSuccess) return <Quiz questions={questions} onFinish={finish.mutate} />;

  const missedQuestions = getMissedQuestions(questions, finish.variables);
  const total = questions.length;
  const actions = (
    <>
      <Button label={t('lesson.results.back')} variant="accent" onPress={goBack} />
      <Button label={t('challenge.practice.again')} variant="linkOnDark" onPress={onRepeat} />
    </>
  );
  return (
    <GradientScreen footer={actions}>
      <ResultEmblem icon={Target} isLit={missedQuestions.length === 0} />
      <ResultHeading
        title={t('challenge.practice.resultTitle', { correct: total - missedQuestions.length, total })}
        message={t('challenge.practice.resultMessage')}
      />
      <MissedQuestions questions={missedQuestions} />
    </GradientScreen>
  );
}
