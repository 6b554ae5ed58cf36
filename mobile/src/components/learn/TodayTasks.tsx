import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MIN_TALL_SCREEN_HEIGHT } from '@/constants/layout';
import { ChallengeCard } from '../challenge/ChallengeCard';
import { PracticeButton } from '../challenge/PracticeButton';
import { PendingAssignments, type PendingAssignmentsProps } from '../study/PendingAssignments';
import { Collapsible } from '../ui/Collapsible';

/** On a short screen the cards share one scrolling row, because two rows would crowd out the map. */
export function TodayTasks({
  isCollapsed,
  ...assignmentProps
}: PendingAssignmentsProps & { isCollapsed: boolean }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Collapsible isCollapsed={isCollapsed}>
      {height < MIN_TALL_SCREEN_HEIGHT ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="grow gap-2 px-5 py-3"
        >
          <ChallengeCard />
          <PendingAssignments {...assignmentProps} />
          <PracticeButton />
        </ScrollView>
      ) : (
        <View className="gap-2 px-5 py-3">
          <View className="flex-row gap-2">
            <View className="flex-1">
              <ChallengeCard />
            </View>
            <PracticeButton />
          </View>
          <PendingAssignments {...assignmentProps} />
        </View>
      )}
    </Collapsible>
  );
}
