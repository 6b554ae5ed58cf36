import type { Membership } from '@ambo/core/groups/membership';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useChatSummaries } from '@/hooks/chat/useChatSummaries';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { SectionLabel } from '../ui/SectionLabel';
import { GroupRow } from './GroupRow';
import { OwnRequestRow } from './OwnRequestRow';

/** The user's groups, most recently active first, and then their requests. */
export function GroupList({ memberships }: { memberships: Membership[] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const activeMemberships = memberships.filter(({ status }) => status === 'active');
  const requests = memberships.filter(({ status }) => status !== 'active');
  const summaries = useChatSummaries(activeMemberships.map(({ groupId }) => groupId));
  const groupRows = activeMemberships
    .map((membership, index) => ({
      membership,
      activeAt: Math.max(summaries[index]?.lastMessage?.createdAt ?? 0, membership.decidedAt ?? 0),
    }))
    .sort((first, second) => second.activeAt - first.activeAt);

  return (
    <ScrollView contentContainerClassName="gap-5 px-5 py-4">
      {!isOnline && <Notice icon={WifiOff} message={t('groups.offline')} />}
      {groupRows.length > 0 && (
        <View className="gap-2">
          <SectionLabel>{t('groups.yourGroups')}</SectionLabel>
          <ListGroup>
            {groupRows.map(({ membership }) => (
              <GroupRow key={membership.groupId} membership={membership} />
            ))}
          </ListGroup>
        </View>
      )}
      {requests.length > 0 && (
        <View className="gap-2">
          <SectionLabel>{t('groups.yourRequests')}</SectionLabel>
          <ListGroup>
            {requests.map((membership) => (
              <OwnRequestRow key={membership.groupId} membership={membership} />
            ))}
          </ListGroup>
        </View>
      )}
    </ScrollView>
  );
}
