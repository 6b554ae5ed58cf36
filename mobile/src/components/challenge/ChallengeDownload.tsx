import { getErrorCode } from '@ambo/core/common/errors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallengeDownload } from '@/hooks/challenge/useChallenge';
import { QuizLoader } from '../quiz/QuizLoader';
import { NoQuiz } from './NoQuiz';

/** Fetches the challenge of `day` while mounted. */
export function ChallengeDownload({ day }: { day: string }): ReactNode {
  const { t } = useTranslation();
  const query = useChallengeDownload(day);
  const errorCode = getErrorCode(query.error);
  if (errorCode !== 'challenge-unavailable' && errorCode !== 'challenge-completed') {
    return <QuizLoader title={t('challenge.title')} query={query} />;
  }
  return (
    <NoQuiz
      screenTitle={t('challenge.title')}
      icon={Sparkles}
      title={t(`challenge.refusals.${errorCode}`)}
      message={t(`errors.${errorCode}`)}
    />
  );
}
