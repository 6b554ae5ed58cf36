import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDueLabel } from '@/hooks/study/useDueLabel';
import type { OwnAssignment } from '@/hooks/study/useOwnAssignments';
import { Text } from '../ui/Text';
import { LeaderNote } from './LeaderNote';
import { VisibilityNotice } from './VisibilityNotice';

/** For a lesson's sheet: which groups assigned it, and what their leaders see. */
export function AssignedLessonDetails({ assignments }: { assignments: OwnAssignment[] }): ReactNode {
  const { t } = useTranslation();
  const getDueLabel = useDueLabel();
  if (assignments.length === 0) return null;
  return (
    <View className="gap-2">
      {assignments.map(({ id, groupName, dueAt, note }) => (
        <View key={id} className="gap-2">
          <Text variant="secondaryStrong">
            {t('study.assignedBy', { groupName, due: getDueLabel(dueAt) })}
          </Text>
          <LeaderNote note={note} />
        </View>
      ))}
      <VisibilityNotice />
    </View>
  );
}
