import { getErrorCode } from '@ambo/core/common/errors';
import { useLocalSearchParams } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinPreview } from '@/components/groups/JoinPreview';
import { Button } from '@/components/ui/Button';
import { CodeEntrySheet } from '@/components/ui/CodeEntrySheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useInvitePreview } from '@/hooks/groups/useInvites';
import { useOpenInvite } from '@/hooks/groups/useOpenInvite';

export default function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useInvitePreview(code);
  const openInvite = useOpenInvite('replace');
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-64 rounded-card" />
      <SkeletonBlock className="h-28 rounded-tile" />
    </Skeleton>
  );

  return (
    <Screen>
      <Header title={t('groups.preview.title')} />
      {getErrorCode(query.error) === 'invite-not-found' ? (
        <EmptyState
          icon={TicketX}
          title={t('errors.invite-not-found')}
          message={t('groups.preview.notFoundMessage')}
        >
          <Button label={t('groups.preview.enterAnother')} onPress={() => setIsEnteringCode(true)} />
        </EmptyState>
      ) : (
        <QueryState query={query} skeleton={skeleton}>
          {({ group }) => <JoinPreview group={group} rawCode={code} />}
        </QueryState>
      )}
      {isEnteringCode && (
        <CodeEntrySheet kind="join" onSubmit={openInvite} onClose={() => setIsEnteringCode(false)} />
      )}
    </Screen>
  );
}
