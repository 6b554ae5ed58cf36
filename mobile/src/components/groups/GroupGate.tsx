import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseWhenMembershipEnds } from '@/hooks/groups/useCloseWhenMembershipEnds';
import { CurrentGroupContext, useGroup } from '@/hooks/groups/useGroup';
import { useOwnMemberships } from '@/hooks/groups/useMemberships';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { AwaitingSync } from './AwaitingSync';

/** Shows `children` to an active member, and closes when the membership ends. */
export function GroupGate({ groupId, children }: { groupId: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const membershipsQuery = useOwnMemberships();
  const groupQuery = useGroup(groupId);
  const group = groupQuery.data;
  const membership = membershipsQuery.data?.find((candidate) => candidate.groupId === groupId);
  const isActive = membership?.status === 'active';
  const isLeader = membership?.role === 'leader';
  const currentGroup = useMemo(() => group && { group, isLeader }, [group, isLeader]);
  useCloseWhenMembershipEnds(isActive);

  if (isActive && currentGroup)
    return <CurrentGroupContext value={currentGroup}>{children}</CurrentGroupContext>;

  const state = membership?.status === 'pending' ? 'pending' : 'notMember';
  return (
    <Screen>
      <Header title={membership?.groupName ?? ''} />
      {isActive || !membershipsQuery.data ? (
        <AwaitingSync query={isActive ? groupQuery : membershipsQuery} />
      ) : (
        <EmptyState
          icon={state === 'pending' ? Clock : Lock}
          title={t(`groups.${state}.title`)}
          message={t(`groups.${state}.message`)}
        />
      )}
    </Screen>
  );
}
