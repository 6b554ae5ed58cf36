import { getRemainingLessonStarts } from '@ambo/core/learn/lessonStarts';
import { LEVELS } from '@ambo/core/learn/lesson';
import { lessonRuns } from '@/services/learn/lessonCache';
import { isResumable, LESSON_STARTS_SOURCES, readLessonStarts } from '@/services/learn/openLesson';
import { useTier } from '../account/useUser';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';
import { useToday } from '../app/useToday';

/** `Infinity` with Plus, and `undefined` while loading. */
export function useRemainingLessonStarts(): number | undefined {
  const session = useSession();
  const today = useToday();
  const tier = useTier();
  const { data: starts } = useLocalQuery({
    queryKey: ['lessonStarts', today],
    queryFn: () => readLessonStarts(session, today),
    sources: LESSON_STARTS_SOURCES,
  });
  return starts && getRemainingLessonStarts(starts, tier, today);
}

/** The level of `lessonId` that was left unfinished on this phone, if any. */
export function useResumableLevel(lessonId: string): number | undefined {
  const { cache } = useSession();
  const { data: run } = useLocalQuery({
    queryKey: ['resumableRun', lessonId],
    queryFn: () => cache.get(lessonRuns, lessonId),
    sources: [lessonRuns.path],
  });
  return LEVELS.find((level) => run && isResumable(run, level));
}
