import { getLessonSummary } from '@ambo/core/learn/catalog';
import { type Assignment, isAssignmentCompleted } from '@ambo/core/study/assignment';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/hooks/account/useUser';
import { useDueLabel } from '@/hooks/study/useDueLabel';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { LessonBadge } from './LessonBadge';

/** The lesson, its due time and whether the user has completed it. */
export function AssignmentHeading({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const getDueLabel = useDueLabel();
  const lesson = getLessonSummary(assignment.lessonId);
  const isCompleted = isAssignmentCompleted(useUser(), assignment);
  const isOverdue = !isCompleted && assignment.dueAt <= Date.now();
  return (
    <View className="flex-row gap-3">
      <LessonBadge lesson={lesson} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" maxScale={1.4}>
          {lesson.title}
        </Text>
        <Text variant="secondary" color={isOverdue ? 'danger' : 'textMuted'}>
          {getDueLabel(assignment.dueAt)}
        </Text>
        {isCompleted && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={CircleCheck} color="success" size={16} />
            <Text variant="secondaryStrong" color="success" className="flex-1">
              {t('study.completedByUser')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
