import { FlashList } from '@shopify/flash-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReportCard } from '@/components/reports/ReportCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCurrentGroup } from '@/hooks/groups/useGroup';
import { useGroupReports } from '@/hooks/reports/useGroupReports';

export default function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const groupId = useCurrentGroup().group.id;
  const reportsQuery = useGroupReports(groupId);

  return (
    <Screen>
      <Header title={t('reports.list.title')} />
      <QueryState query={reportsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(reports) =>
          reports.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title={t('reports.list.emptyTitle')}
              message={t('reports.list.emptyMessage')}
            />
          ) : (
            <FlashList
              data={reports}
              keyExtractor={({ id }) => id}
              // The key stops a recycled card from keeping another report's state.
              renderItem={({ item }) => <ReportCard key={item.id} groupId={groupId} report={item} />}
              refreshing={reportsQuery.isRefetching}
              onRefresh={() => void reportsQuery.refetch()}
              contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottom + 8 }}
              ListHeaderComponent={
                <Text variant="secondary" color="textMuted" className="pb-4 pt-2">
                  {t('reports.list.explanation')}
                </Text>
              }
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
