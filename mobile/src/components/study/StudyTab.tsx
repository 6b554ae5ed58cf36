import type { Assignment } from '@ambo/core/study/assignment';
import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAssignments } from '@/hooks/study/useAssignments';
import type { GroupTabProps } from '../groups/groupTabProps';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { SectionLabel } from '../ui/SectionLabel';
import { ListSkeleton } from '../ui/Skeleton';
import { AssignmentCard } from './AssignmentCard';
import { VisibilityNotice } from './VisibilityNotice';

type Row = Assignment | 'current' | 'past';

/** Current assignments, the next one due first, then past ones, the latest first. */
function createRows(assignments: Assignment[], now: number): Row[] {
  const sorted = [...assignments].sort((first, second) => first.dueAt - second.dueAt);
  const sections = [
    ['current', sorted.filter(({ dueAt }) => dueAt > now)],
    ['past', sorted.filter(({ dueAt }) => dueAt <= now).reverse()],
  ] as const;
  return sections.flatMap(([heading, items]) => (items.length > 0 ? [heading, ...items] : []));
}

export function StudyTab({ group, isLeader }: GroupTabProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { bottom } = useSafeAreaInsets();
  const assignButton = (
    <Button
      label={t('study.assign')}
      icon={Plus}
      onPress={() => router.navigate(`/group/${group.id}/assign`)}
    />
  );

  return (
    <QueryState query={useAssignments(group.id)} skeleton={<ListSkeleton rowCount={2} />}>
      {(assignments) =>
        assignments.length === 0 ? (
          <EmptyState
            icon={GraduationCap}
            title={t('study.empty.title')}
            message={t(isLeader ? 'study.empty.leader' : 'study.empty.member')}
          >
            {isLeader && assignButton}
          </EmptyState>
        ) : (
          <FlashList
            data={createRows(assignments, Date.now())}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 16, paddingBottom: bottom + 20 }}
            ListHeaderComponent={isLeader ? assignButton : <VisibilityNotice />}
            renderItem={({ item: row }) => (
              <View className="pt-3">
                {typeof row === 'string' ? (
                  <SectionLabel className="pt-2">{t(`study.sections.${row}`)}</SectionLabel>
                ) : (
                  <AssignmentCard key={row.id} assignment={row} group={group} isLeader={isLeader} />
                )}
              </View>
            )}
          />
        )
      }
    </QueryState>
  );
}
