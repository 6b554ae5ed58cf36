import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelPicker } from '@/components/learn/LevelPicker';
import { AssignmentMenu } from '@/components/study/AssignmentMenu';
import { AssignmentOverview } from '@/components/study/AssignmentOverview';
import { LeaderAssignmentView } from '@/components/study/LeaderAssignmentView';
import { MissingAssignment } from '@/components/study/MissingAssignment';
import { VisibilityNotice } from '@/components/study/VisibilityNotice';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useGoBack } from '@/hooks/app/useGoBack';
import { useCurrentGroup } from '@/hooks/groups/useGroup';
import { useWithdrawAssignment } from '@/hooks/study/useAssignmentMutations';
import { useAssignment } from '@/hooks/study/useAssignments';

export default function AssignmentScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  const { group, isLeader } = useCurrentGroup();
  const query = useAssignment(group.id, assignmentId);
  const withdrawal = useWithdrawAssignment();
  const shownAssignment = query.data;

  const menu = isLeader && shownAssignment && (
    <AssignmentMenu
      assignment={shownAssignment}
      isWithdrawing={withdrawal.isPending}
      onWithdraw={() => withdrawal.mutate(shownAssignment, { onSuccess: goBack })}
    />
  );
  return (
    <Screen>
      <Header title={t('study.title')} action={menu} />
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(assignment) => {
          if (!assignment) return <MissingAssignment groupId={group.id} />;
          if (isLeader) return <LeaderAssignmentView assignment={assignment} group={group} />;
          return (
            <ScreenBody>
              <AssignmentOverview assignment={assignment} />
              <LevelPicker lessonId={assignment.lessonId} />
              <VisibilityNotice />
            </ScreenBody>
          );
        }}
      </QueryState>
    </Screen>
  );
}
