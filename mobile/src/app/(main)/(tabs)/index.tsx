import { LESSONS } from '@ambo/core/learn/catalog';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { JourneyMap } from '@/components/learn/JourneyMap';
import { LearnHeader } from '@/components/learn/LearnHeader';
import { LessonSheet } from '@/components/learn/LessonSheet';
import { RefusedAttemptNotice } from '@/components/learn/RefusedAttemptNotice';
import { TodayTasks } from '@/components/learn/TodayTasks';
import { Screen } from '@/components/ui/Screen';
import { useCollapseOnScroll } from '@/hooks/app/useCollapseOnScroll';
import { useOwnAssignments } from '@/hooks/study/useOwnAssignments';

/** The parameter `lessonId` scrolls the map to that lesson and opens its sheet. */
export default function LearnScreen(): ReactNode {
  const navigation = useNavigation<{ setParams: (params: { lessonId?: string }) => void }>();
  const { lessonId: linkedLessonId } = useLocalSearchParams<{ lessonId?: string }>();
  const [tappedLessonId, setTappedLessonId] = useState<string>();
  const { isCollapsed, scrollProps } = useCollapseOnScroll();
  const assignments = useOwnAssignments();
  const linkedLesson = LESSONS.find(({ id }) => id === linkedLessonId);
  const selectedLesson = LESSONS.find(({ id }) => id === tappedLessonId) ?? linkedLesson;

  function closeSheet(): void {
    setTappedLessonId(undefined);
    if (linkedLessonId) navigation.setParams({ lessonId: undefined });
  }

  return (
    <Screen>
      <LearnHeader isCollapsed={isCollapsed} />
      <RefusedAttemptNotice />
      <TodayTasks isCollapsed={isCollapsed} assignments={assignments} onSelectLesson={setTappedLessonId} />
      <JourneyMap
        assignedLessonIds={assignments.map(({ lessonId }) => lessonId)}
        focusedLesson={linkedLesson}
        onSelectLesson={setTappedLessonId}
        {...scrollProps}
      />
      {selectedLesson && (
        <LessonSheet
          lesson={selectedLesson}
          assignments={assignments.filter(({ lessonId }) => lessonId === selectedLesson.id)}
          onSelectLesson={setTappedLessonId}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
