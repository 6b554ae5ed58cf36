import { getErrorCode } from '@ambo/core/common/errors';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/services/device/toast';
import { type LessonLevel, openLesson } from '@/services/learn/openLesson';
import { useTier } from '../account/useUser';
import { useSession } from '../app/useSession';

/** Opens a lesson at a level, or the paywall when the day's free starts are used. */
export function useOpenLesson(): UseMutationResult<void, Error, LessonLevel> {
  const session = useSession();
  const tier = useTier();
  const router = useRouter();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (target) => openLesson(session, target, tier),
    meta: { isErrorHandled: true },
    onSuccess: (_result, { lessonId }) => router.navigate(`/lesson/${lessonId}`),
    onError: (error) => {
      const errorCode = getErrorCode(error);
      if (errorCode === 'lesson-limit-reached') router.navigate('/paywall?reason=lessons');
      else
        showErrorToast(t(errorCode === 'offline' ? 'learn.downloadNeedsConnection' : `errors.${errorCode}`));
    },
  });
}
