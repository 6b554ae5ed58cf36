import type { Membership } from '@ambo/core/groups/membership';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberList } from '@/components/groups/MemberList';
import { MemberMenu } from '@/components/groups/MemberMenu';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCurrentGroup } from '@/hooks/groups/useGroup';

export default function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { group } = useCurrentGroup();
  const [selectedMember, setSelectedMember] = useState<Membership>();
  return (
    <Screen>
      <Header title={t('groups.members.titleWithCount', { count: group.memberCount })} />
      <MemberList groupId={group.id} onSelect={setSelectedMember} />
      {selectedMember && <MemberMenu member={selectedMember} onClose={() => setSelectedMember(undefined)} />}
    </Screen>
  );
}
