import type { Group } from '@ambo/core/groups/group';
import { getLessonSummary } from '@ambo/core/learn/catalog';
import type { Assignment } from '@ambo/core/study/assignment';
import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMembers } from '@/hooks/groups/useMembers';
import { useCompletions } from '@/hooks/study/useAssignments';
import { LevelPicker } from '../learn/LevelPicker';
import { Button } from '../ui/Button';
import { QueryState } from '../ui/QueryState';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';
import { SkeletonBlock } from '../ui/Skeleton';
import { AssignmentOverview } from './AssignmentOverview';
import { CompletionBar } from './CompletionBar';
import { MissedSummary } from './MissedSummary';
import { RosterRow } from './RosterRow';

export function LeaderAssignmentView({
  assignment,
  group,
}: {
  assignment: Assignment;
  group: Group;
}): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isLessonSheetOpen, setIsLessonSheetOpen] = useState(false);
  const membersQuery = useMembers(group.id);
  const completionsQuery = useCompletions(assignment);
  const completions = completionsQuery.data;
  const completedUserIds = new Set(completions?.map(({ userId }) => userId));
  const members = (completions && membersQuery.data) ?? [];
  const closeLessonSheet = (): void => setIsLessonSheetOpen(false);

  const header = (
    <View className="gap-5 pb-2.5">
      <AssignmentOverview assignment={assignment}>
        <Button
          label={t('study.openLesson')}
          icon={BookOpen}
          variant="secondary"
          size="small"
          onPress={() => setIsLessonSheetOpen(true)}
        />
      </AssignmentOverview>
      <MissedSummary assignment={assignment} />
      <View className="gap-2.5 pb-1">
        <SectionLabel>{t('study.roster.title')}</SectionLabel>
        {completions && <CompletionBar completedCount={completions.length} memberCount={group.memberCount} />}
      </View>
    </View>
  );
  return (
    <>
      <FlashList
        data={members}
        extraData={completions}
        keyExtractor={({ userId }) => userId}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 12, paddingBottom: bottom + 20 }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryState<unknown>
            query={completions ? membersQuery : completionsQuery}
            skeleton={<SkeletonBlock className="h-44 rounded-card" />}
          >
            {() => null}
          </QueryState>
        }
        onEndReached={() => membersQuery.hasNextPage && void membersQuery.fetchNextPage()}
        renderItem={({ item: member, index }) => (
          <RosterRow
            member={member}
            isCompleted={completedUserIds.has(member.userId)}
            isFirst={index === 0}
            isLast={index === members.length - 1}
          />
        )}
      />
      {isLessonSheetOpen && (
        <Sheet title={getLessonSummary(assignment.lessonId).title} onClose={closeLessonSheet}>
          <LevelPicker lessonId={assignment.lessonId} onDone={closeLessonSheet} />
        </Sheet>
      )}
    </>
  );
}
