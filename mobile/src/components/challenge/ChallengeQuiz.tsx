import type { ReactNode } from 'react';
import { type ChallengeRun, useChallengeActions } from '@/hooks/challenge/useChallenge';
import { Quiz } from '../quiz/Quiz';

export function ChallengeQuiz({ run }: { run: ChallengeRun }): ReactNode {
  const { saveAnswers, finish } = useChallengeActions(run);
  return (
    <Quiz questions={run.questions} initialAnswers={run.answers} onAnswer={saveAnswers} onFinish={finish} />
  );
}
