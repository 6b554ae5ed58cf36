import type { Answers } from '@ambo/core/learn/grading';
import type { Lesson } from '@ambo/core/learn/lesson';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { type LessonRun, lessonRuns, lessons, type QuizRun } from '@/services/learn/lessonCache';
import { finishQuiz, saveAnswers, showCard, startQuiz } from '@/services/learn/lessonRun';
import { useUser } from '../account/useUser';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

export type { LessonResult, LessonRun, QuizRun } from '@/services/learn/lessonCache';

export interface OpenedLesson {
  lesson: Lesson;
  run: LessonRun;
}

/** `null` for a lesson that was never opened on this phone. */
export function useOpenedLesson(lessonId: string): UseQueryResult<OpenedLesson | null> {
  const { cache } = useSession();
  return useLocalQuery({
    queryKey: ['openedLesson', lessonId],
    queryFn: async () => {
      const [lesson, run] = await Promise.all([
        cache.get(lessons, lessonId),
        cache.get(lessonRuns, lessonId),
      ]);
      return lesson && run && { lesson, run };
    },
    sources: [lessons.path, lessonRuns.path],
  });
}

interface LessonActions {
  showCard: (cardIndex: number) => void;
  startQuiz: () => void;
  saveAnswers: (answers: Answers) => void;
  finishQuiz: (quiz: QuizRun) => void;
}

export function useLessonActions({ lesson, run }: OpenedLesson): LessonActions {
  const session = useSession();
  const user = useUser();
  const { mutate } = useMutation({ mutationFn: (action: () => Promise<void>) => action() });
  return {
    showCard: (cardIndex) => mutate(() => showCard(session, lesson.id, cardIndex)),
    startQuiz: () => mutate(() => startQuiz(session, lesson)),
    saveAnswers: (answers) => mutate(() => saveAnswers(session, lesson.id, answers)),
    finishQuiz: (quiz) => mutate(() => finishQuiz(session, user, run, quiz)),
  };
}
