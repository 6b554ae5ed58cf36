import { getMissedQuestions } from '@ambo/core/learn/grading';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChallengeDownload } from '@/components/challenge/ChallengeDownload';
import { ChallengeQuiz } from '@/components/challenge/ChallengeQuiz';
import { ChallengeResults } from '@/components/challenge/ChallengeResults';
import { QuizLoader } from '@/components/quiz/QuizLoader';
import { useToday } from '@/hooks/app/useToday';
import { useChallenge } from '@/hooks/challenge/useChallenge';

export default function ChallengeScreen(): ReactNode {
  const { t } = useTranslation();
  // Fixed when the screen opens, so that midnight does not replace a running quiz.
  const [day] = useState(useToday());
  const { runQuery, score } = useChallenge(day);
  const run = runQuery.data;

  if (run === undefined) return <QuizLoader title={t('challenge.title')} query={runQuery} />;
  if (score !== undefined) {
    const missedQuestions = run ? getMissedQuestions(run.questions, run.answers) : [];
    return <ChallengeResults score={score} missedQuestions={missedQuestions} />;
  }
  return run ? <ChallengeQuiz run={run} /> : <ChallengeDownload day={day} />;
}
