import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCurrentGroup } from '@/hooks/groups/useGroup';

/** The frame of the event and announcement editors, which only a leader can use. */
export function EditorScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { isLeader } = useCurrentGroup();
  return (
    <Screen>
      <Header title={title} />
      {isLeader ? (
        children
      ) : (
        <EmptyState icon={Lock} title={t('events.leadersOnly')} message={t('errors.not-a-leader')} />
      )}
    </Screen>
  );
}
