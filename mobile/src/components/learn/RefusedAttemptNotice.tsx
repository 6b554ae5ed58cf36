import { getLessonSummary } from '@ambo/core/learn/catalog';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRefusedAttempt } from '@/hooks/learn/useRefusedAttempt';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function RefusedAttemptNotice(): ReactNode {
  const { t } = useTranslation();
  const attempt = useRefusedAttempt();
  if (!attempt) return null;
  const message = attempt.lessonId
    ? t('learn.attemptRefused', { title: getLessonSummary(attempt.lessonId).title })
    : t('challenge.notSaved');
  return (
    <View className="px-5 pt-3">
      <Notice icon={CircleAlert} tone="danger" message={message}>
        <View className="flex-row gap-2">
          <Button
            label={t('common.retry')}
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={attempt.retry}
          />
          <Button
            label={t('common.delete')}
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={attempt.remove}
          />
        </View>
      </Notice>
    </View>
  );
}
