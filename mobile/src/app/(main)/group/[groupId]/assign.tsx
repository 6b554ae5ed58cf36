import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignmentEditor } from '@/components/study/AssignmentEditor';
import { MissingAssignment } from '@/components/study/MissingAssignment';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useCurrentGroup } from '@/hooks/groups/useGroup';
import { useAssignments } from '@/hooks/study/useAssignments';

/** Assigns a lesson, or edits the assignment that the parameter `assignmentId` names. */
export default function AssignScreen(): ReactNode {
  const { t } = useTranslation();
  const { assignmentId } = useLocalSearchParams<{ assignmentId?: string }>();
  const { group, isLeader } = useCurrentGroup();
  const query = useAssignments(group.id);
  if (!isLeader) return <Redirect href={`/group/${group.id}?tab=study`} />;
  return (
    <Screen>
      <Header title={t(assignmentId ? 'study.edit' : 'study.assign')} />
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(assignments) => {
          const stored = assignments.find(({ id }) => id === assignmentId);
          if (assignmentId && !stored) return <MissingAssignment groupId={group.id} />;
          return <AssignmentEditor groupId={group.id} assignments={assignments} stored={stored} />;
        }}
      </QueryState>
    </Screen>
  );
}
