import { LESSONS } from '@ambo/core/learn/catalog';
import { countCompletedLessons } from '@ambo/core/learn/learner';
import { getCurrentStreak } from '@ambo/core/learn/streak';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import Flame from 'lucide-react-native/icons/flame';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useUser } from '@/hooks/account/useUser';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useToday } from '@/hooks/app/useToday';
import { LiturgicalDayLabel } from '../liturgy/LiturgicalDayLabel';
import { Collapsible } from '../ui/Collapsible';
import { GradientHeader } from '../ui/GradientHeader';
import { RoseWindow } from '../ui/RoseWindow';
import { StatsStrip } from '../ui/StatsStrip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RoseWindowSheet } from './RoseWindowSheet';
import { StreakSheet } from './StreakSheet';

export function LearnHeader({ isCollapsed }: { isCollapsed: boolean }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const isCramped = useIsLayoutCramped();
  const today = useToday();
  const [isWindowOpen, setIsWindowOpen] = useState(false);
  const [isStreakOpen, setIsStreakOpen] = useState(false);
  return (
    <GradientHeader className="px-5 pb-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <LiturgicalDayLabel />
          <Text
            role="heading"
            variant={isCramped ? 'title' : 'display'}
            color="onDark"
            maxScale={MAX_BAR_TEXT_SCALE}
          >
            {t('learn.title')}
          </Text>
        </View>
        <Touchable aria-label={t('learn.window.title')} onPress={() => setIsWindowOpen(true)}>
          <RoseWindow size={isCramped ? 52 : 68} masteryByLessonId={user.masteryByLessonId} />
        </Touchable>
      </View>
      <Collapsible isCollapsed={isCollapsed}>
        <View className="pt-3">
          <StatsStrip
            stats={[
              {
                icon: Flame,
                value: getCurrentStreak(user, today),
                label: t('learn.stats.streak'),
                onPress: () => setIsStreakOpen(true),
              },
              { icon: Coins, value: user.talents, label: t('learn.stats.talents') },
              {
                icon: BookOpen,
                value: `${countCompletedLessons(user)}/${LESSONS.length}`,
                label: t('learn.stats.lessons'),
              },
            ]}
          />
        </View>
      </Collapsible>
      {isWindowOpen && <RoseWindowSheet onClose={() => setIsWindowOpen(false)} />}
      {isStreakOpen && <StreakSheet onClose={() => setIsStreakOpen(false)} />}
    </GradientHeader>
  );
}
