import { getLessonSummary } from '@ambo/core/learn/catalog';
import type { Assignment } from '@ambo/core/study/assignment';
import { useRouter } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompletions } from '@/hooks/study/useAssignments';
import type { GroupTabProps } from '../groups/groupTabProps';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AssignmentHeading } from './AssignmentHeading';
import { CompletionBar } from './CompletionBar';

interface AssignmentCardProps extends GroupTabProps {
  assignment: Assignment;
}

function GroupProgress({ assignment, group }: Omit<AssignmentCardProps, 'isLeader'>): ReactNode {
  const { t } = useTranslation();
  const { data: completions } = useCompletions(assignment);
  return (
    <>
      {completions && <CompletionBar completedCount={completions.length} memberCount={group.memberCount} />}
      {assignment.summaryStatus === 'ready' && (
        <View className="flex-row">
          <Chip icon={Lightbulb} label={t('study.summary.ready')} />
        </View>
      )}
    </>
  );
}

export function AssignmentCard({ assignment, group, isLeader }: AssignmentCardProps): ReactNode {
  const router = useRouter();
  return (
    <Touchable onPress={() => router.navigate(`/group/${group.id}/assignment/${assignment.id}`)}>
      <Card className="gap-3 p-4">
        <AssignmentHeading assignment={assignment} />
        <Text variant="secondary" color={assignment.note ? 'text' : 'textMuted'} numberOfLines={3}>
          {assignment.note || getLessonSummary(assignment.lessonId).summary}
        </Text>
        {isLeader && <GroupProgress assignment={assignment} group={group} />}
      </Card>
    </Touchable>
  );
}
