import type { Group } from '@ambo/core/groups/group';
import type { Membership } from '@ambo/core/groups/membership';
import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembers } from '@/hooks/groups/useMembers';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';
import { SectionState } from './SectionState';

const SHOWN_MEMBER_COUNT = 5;

/** The first few members, with a link to the whole list. */
export function MemberPreview({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useMembers(group.id);
  const [selectedMember, setSelectedMember] = useState<Membership>();

  return (
    <View className="mt-1 gap-2">
      <SectionLabel>{t('groups.members.titleWithCount', { count: group.memberCount })}</SectionLabel>
      {query.data ? (
        <ListGroup>
          {query.data.slice(0, SHOWN_MEMBER_COUNT).map((member) => (
            <MemberRow key={member.userId} member={member} onSelect={setSelectedMember} />
          ))}
          {group.memberCount > SHOWN_MEMBER_COUNT && (
            <ListRow
              icon={Search}
              title={t('groups.members.seeAll')}
              onPress={() => router.navigate(`/group/${group.id}/members`)}
            />
          )}
        </ListGroup>
      ) : (
        <SectionState query={query} offlineMessage={t('groups.members.offline')} />
      )}
      {selectedMember && <MemberMenu member={selectedMember} onClose={() => setSelectedMember(undefined)} />}
    </View>
  );
}
