import { lessonIdSchema } from '@ambo/core/learn/lesson';
import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Closes the Angel when a lesson opened it, also on Android's back. `null` in the ordinary tab. */
export function useReturnToLesson(): (() => void) | null {
  const router = useRouter();
  const lessonId = lessonIdSchema.safeParse(useLocalSearchParams().lessonId).data;
  // `back` would only switch to the Learn tab.
  const returnToLesson = useCallback(() => router.dismissTo(`/lesson/${lessonId}`), [router, lessonId]);

  useFocusEffect(
    useCallback(() => {
      if (!lessonId) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        returnToLesson();
        return true;
      });
      return () => subscription.remove();
    }, [lessonId, returnToLesson]),
  );

  return lessonId ? returnToLesson : null;
}
