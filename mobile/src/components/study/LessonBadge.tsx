import type { LessonSummary } from '@ambo/core/learn/catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getChapterColor } from '@/constants/colors';
import { Text } from '../ui/Text';

/** A lesson's number on its chapter's color. */
export function LessonBadge({ lesson }: { lesson: LessonSummary }): ReactNode {
  return (
    <View
      aria-hidden
      className="size-11 items-center justify-center rounded-tile"
      style={{ backgroundColor: getChapterColor(lesson.chapterOrder) }}
    >
      <Text variant="bodyStrong" color="onDark" maxScale={1}>
        {lesson.chapterOrder}.{lesson.order}
      </Text>
    </View>
  );
}
