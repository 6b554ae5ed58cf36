import { CHAPTERS } from '@ambo/core/learn/catalog';
import { countCompletedLessons } from '@ambo/core/learn/learner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getChapterColor } from '@/constants/colors';
import { useUser } from '@/hooks/account/useUser';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function ChapterProgress(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Card className="gap-3.5 p-4">
      {CHAPTERS.map(({ order, title, lessons }) => {
        const completedCount = countCompletedLessons(user, lessons);
        return (
          <View key={order} className="gap-1.5">
            <View className="flex-row items-center gap-3">
              <Text variant="secondaryStrong" className="flex-1">
                {title}
              </Text>
              <Text variant="caption" color="textMuted">
                {t('common.step', { current: completedCount, total: lessons.length })}
              </Text>
            </View>
            <ProgressBar
              label={title}
              value={completedCount}
              max={lessons.length}
              color={getChapterColor(order)}
            />
          </View>
        );
      })}
    </Card>
  );
}
