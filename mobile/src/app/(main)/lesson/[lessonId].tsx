import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LessonPlayer } from '@/components/lesson/LessonPlayer';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useOpenedLesson } from '@/hooks/learn/useLessonRun';

export default function LessonScreen(): ReactNode {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="mt-28 h-96 rounded-card" />
    </Skeleton>
  );
  return (
    <Screen>
      <QueryState query={useOpenedLesson(lessonId)} skeleton={skeleton}>
        {(opened) =>
          opened ? <LessonPlayer {...opened} /> : <Redirect href={{ pathname: '/', params: { lessonId } }} />
        }
      </QueryState>
    </Screen>
  );
}
