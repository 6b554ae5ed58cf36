import { getCurrentStreak } from '@ambo/core/learn/streak';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/hooks/account/useUser';
import { useToday } from '@/hooks/app/useToday';
import { StatsStrip } from '../ui/StatsStrip';
import { Text } from '../ui/Text';

interface ResultSummaryProps {
  title: string;
  message: string;
  score: number;
  talentsEarned: number;
}

export function ResultHeading({ title, message }: Pick<ResultSummaryProps, 'title' | 'message'>): ReactNode {
  return (
    <View className="items-center gap-1">
      <Text role="heading" variant="display" color="onDark" maxScale={1.3} className="text-center">
        {title}
      </Text>
      <Text color="onDarkMuted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

export function ResultSummary({ title, message, score, talentsEarned }: ResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  const streak = getCurrentStreak(useUser(), useToday());
  return (
    <>
      <ResultHeading title={title} message={message} />
      <StatsStrip
        stats={[
          { icon: CircleCheck, value: `${score}%`, label: t('learn.stats.score') },
          { icon: Coins, value: `+${talentsEarned}`, label: t('learn.stats.talents') },
          { icon: Flame, value: streak, label: t('learn.stats.streak') },
        ]}
      />
    </>
  );
}
