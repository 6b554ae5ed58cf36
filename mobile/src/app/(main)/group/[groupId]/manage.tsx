import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupInviteCard } from '@/components/groups/GroupInviteCard';
import { GroupSettings } from '@/components/groups/GroupSettings';
import { GroupSummary } from '@/components/groups/GroupSummary';
import { JoinRequests } from '@/components/groups/JoinRequests';
import { MemberPreview } from '@/components/groups/MemberPreview';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { useCurrentGroup } from '@/hooks/groups/useGroup';

/** Manage group for a leader, and Group info for a member. */
export default function ManageGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const { group, isLeader } = useCurrentGroup();
  return (
    <Screen>
      <Header title={t(isLeader ? 'groups.manageTitle' : 'groups.info')} />
      <ScreenBody>
        {isLeader ? <GroupInviteCard group={group} /> : <GroupSummary group={group} />}
        {isLeader && <JoinRequests groupId={group.id} />}
        <MemberPreview group={group} />
        <GroupSettings />
      </ScreenBody>
    </Screen>
  );
}
