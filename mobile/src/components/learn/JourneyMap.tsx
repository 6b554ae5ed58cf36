import { LESSONS, type LessonSummary } from '@ambo/core/learn/catalog';
import { findCurrentLesson, getMastery, isLessonUnlocked } from '@ambo/core/learn/learner';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useUser } from '@/hooks/account/useUser';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { ChapterHeading } from './ChapterHeading';
import { LessonNode } from './LessonNode';

interface JourneyMapProps extends Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag'> {
  /** The lesson to scroll to in place of the current one. */
  focusedLesson?: LessonSummary;
  assignedLessonIds: string[];
  onSelectLesson: (lessonId: string) => void;
}

/** The row to show at the top, so that `lesson` is in view with the path that led to it, if both fit. */
function getTopIndex(lesson: LessonSummary | undefined, isCramped: boolean): number {
  if (!lesson) return 0;
  return lesson.order === 1 || isCramped ? lesson.index : lesson.index - 1;
}

export function JourneyMap({
  focusedLesson,
  assignedLessonIds,
  onSelectLesson,
  ...scrollProps
}: JourneyMapProps): ReactNode {
  const user = useUser();
  const currentLesson = findCurrentLesson(user);
  const isCramped = useIsLayoutCramped();
  const topIndex = getTopIndex(focusedLesson ?? currentLesson, isCramped);
  const list = useRef<FlashListRef<LessonSummary>>(null);
  const shownTopIndex = useRef(topIndex);

  useEffect(() => {
    if (shownTopIndex.current === topIndex) return;
    shownTopIndex.current = topIndex;
    void list.current?.scrollToIndex({ index: topIndex });
  }, [topIndex]);

  return (
    <FlashList
      ref={list}
      data={LESSONS}
      extraData={[user.masteryByLessonId, assignedLessonIds]}
      initialScrollIndex={topIndex}
      keyExtractor={({ id }) => id}
      getItemType={({ order }) => (order === 1 ? 'chapterStart' : 'lesson')}
      contentContainerStyle={{ paddingBottom: 24 }}
      renderItem={({ item: lesson }) => (
        <>
          {lesson.order === 1 && <ChapterHeading chapterOrder={lesson.chapterOrder} />}
          <LessonNode
            lesson={lesson}
            mastery={getMastery(user, lesson.id)}
            isUnlocked={isLessonUnlocked(user, lesson) || assignedLessonIds.includes(lesson.id)}
            isCurrent={lesson === currentLesson}
            isBehindLearner={lesson.index < (currentLesson?.index ?? LESSONS.length)}
            onSelect={onSelectLesson}
          />
        </>
      )}
      {...scrollProps}
    />
  );
}
