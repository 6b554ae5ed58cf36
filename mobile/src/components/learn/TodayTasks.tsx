import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChallengeCard } from '../challenge/ChallengeCard';
import { PracticeButton } from '../challenge/PracticeButton';
import { PendingAssignments, type PendingAssignmentsProps } from '../study/PendingAssignments';
import { Collapsible } from '../ui/Collapsible';

export function TodayTasks({
  isCollapsed,
  ...assignmentProps
}: PendingAssignmentsProps & { isCollapsed: boolean }): ReactNode {
  return (
    <Collapsible isCollapsed={isCollapsed}>
      <View className="gap-2 px-5 py-3">
        <View className="flex-row gap-2">
          <View className="flex-1">
            <ChallengeCard />
          </View>
          <PracticeButton />
        </View>
        <PendingAssignments {...assignmentProps} />
      </View>
    </Collapsible>
  );
}
