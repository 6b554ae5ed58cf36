import { getChallengeTalents } from '@ambo/core/challenge/challenge';
import type { Question } from '@ambo/core/learn/lesson';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/hooks/app/useGoBack';
import { MissedQuestions } from '../quiz/MissedQuestions';
import { ResultEmblem } from '../quiz/ResultEmblem';
import { ResultSummary } from '../quiz/ResultSummary';
import { Button } from '../ui/Button';
import { GradientScreen } from '../ui/GradientScreen';

interface ChallengeResultsProps {
  score: number;
  missedQuestions: Question[];
}

export function ChallengeResults({ score, missedQuestions }: ChallengeResultsProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const talentsEarned = getChallengeTalents(score);
  const outcome = talentsEarned > 0 ? 'passed' : 'failed';
  return (
    <GradientScreen footer={<Button label={t('lesson.results.back')} variant="accent" onPress={goBack} />}>
      <ResultEmblem icon={Sparkles} isLit={outcome === 'passed'} />
      <ResultSummary
        title={t(`challenge.results.${outcome}.title`)}
        message={t(`challenge.results.${outcome}.message`)}
        score={score}
        talentsEarned={talentsEarned}
      />
      <MissedQuestions questions={missedQuestions} />
    </GradientScreen>
  );
}
