import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockedUserList } from '@/components/reports/BlockedUserList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useBlockedUsers } from '@/hooks/reports/useBlockedUsers';

export default function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const { blockedUserIds } = useBlockedUsers();
  return (
    <Screen>
      <Header title={t('reports.blocked.title')} />
      {blockedUserIds.length === 0 ? (
        <EmptyState
          icon={ShieldCheck}
          title={t('reports.blocked.emptyTitle')}
          message={t('reports.blocked.emptyMessage')}
        />
      ) : (
        <BlockedUserList />
      )}
    </Screen>
  );
}
