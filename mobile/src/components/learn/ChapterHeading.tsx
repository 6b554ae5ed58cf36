import { CHAPTERS } from '@ambo/core/learn/catalog';
import { countCompletedLessons } from '@ambo/core/learn/learner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getChapterColor } from '@/constants/colors';
import { useUser } from '@/hooks/account/useUser';
import { Text } from '../ui/Text';

export function ChapterHeading({ chapterOrder }: { chapterOrder: number }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const chapter = CHAPTERS[chapterOrder - 1];
  if (!chapter) return null;
  return (
    <View accessible role="heading" className="flex-row gap-3 px-5 pb-4 pt-5">
      <View className="w-1.5 rounded-full" style={{ backgroundColor: getChapterColor(chapterOrder) }} />
      <View className="flex-1">
        <Text variant="captionStrong" color="textMuted" className="uppercase tracking-wider">
          {t('learn.chapterProgress', {
            order: chapterOrder,
            completed: countCompletedLessons(user, chapter.lessons),
            total: chapter.lessons.length,
          })}
        </Text>
        <Text variant="heading">{chapter.title}</Text>
      </View>
    </View>
  );
}
