import { CHALLENGE_TALENTS } from '@ambo/core/challenge/challenge';
import { countCompletedLessons } from '@ambo/core/learn/learner';
import { QUESTIONS_PER_QUIZ } from '@ambo/core/learn/lesson';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/hooks/account/useUser';
import { useToday } from '@/hooks/app/useToday';
import { useChallenge } from '@/hooks/challenge/useChallenge';
import { TaskCard } from '../learn/TaskCard';

export function ChallengeCard(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useUser();
  const { runQuery, score } = useChallenge(useToday());
  const title = t('challenge.title');
  const total = QUESTIONS_PER_QUIZ;
  const openChallenge = (): void => router.navigate('/challenge');

  if (countCompletedLessons(user) === 0) {
    return <TaskCard icon={Lock} title={title} status={t('challenge.card.unavailable')} />;
  }
  if (score !== undefined) {
    const status = t('challenge.card.done', { score });
    return <TaskCard icon={CircleCheck} title={title} status={status} onPress={openChallenge} />;
  }
  const status = runQuery.data
    ? t('challenge.card.inProgress', { answered: Object.keys(runQuery.data.answers).length, total })
    : t('challenge.card.ready', { total, talents: CHALLENGE_TALENTS });
  return <TaskCard icon={Sparkles} title={title} status={status} isHighlighted onPress={openChallenge} />;
}
