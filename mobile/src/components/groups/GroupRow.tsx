import type { Membership } from '@ambo/core/groups/membership';
import { useRouter } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/hooks/account/useUser';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useGroupActivity } from '@/hooks/chat/useGroupActivity';
import { useGroup } from '@/hooks/groups/useGroup';
import { useJoinRequests } from '@/hooks/groups/useJoinRequests';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatActivityTime } from './formatTimes';
import { GroupAvatar } from './GroupAvatar';

export function GroupRow({
  membership: { groupId, groupName, role },
}: {
  membership: Membership;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isCramped = useIsLayoutCramped();
  const { data: group } = useGroup(groupId);
  const { lastMessage, unreadCount } = useGroupActivity(groupId);
  const requestCount = useJoinRequests(groupId, role === 'leader').length;
  const isMuted = useUser().mutedGroupIds.includes(groupId);

  const preview =
    lastMessage?.preview ?? (group ? t('groups.memberCount', { count: group.memberCount }) : '');
  const requestsText = requestCount > 0 && t('groups.row.requests', { count: requestCount });
  const timeText = lastMessage && formatActivityTime(t, lastMessage.createdAt);
  const labelParts = [
    groupName,
    unreadCount > 0 && t('groups.row.unread', { count: unreadCount }),
    requestsText,
    isMuted && t('groups.row.muted'),
    preview,
    timeText,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/group/${groupId}`)}
      className="flex-row items-center gap-3 p-3.5"
    >
      <GroupAvatar
        group={group ?? { id: groupId, name: groupName, type: 'other', imageUrl: null }}
        size={isCramped ? 40 : 54}
      />
      <View className="flex-1 gap-0.5">
        <View className={isCramped ? '' : 'flex-row items-center gap-2'}>
          <Text variant="bodyStrong" numberOfLines={isCramped ? 2 : 1} className={isCramped ? '' : 'flex-1'}>
            {groupName}
          </Text>
          {timeText ? (
            <Text variant="caption" color={unreadCount > 0 ? 'accentText' : 'textMuted'}>
              {timeText}
            </Text>
          ) : null}
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" color="textMuted" numberOfLines={1} className="flex-1">
            {preview}
          </Text>
          {isMuted && <Icon icon={BellOff} color="textMuted" size={16} />}
          <CountBadge count={unreadCount} />
        </View>
        {requestsText && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={UserPlus} color="accentText" size={15} />
            <Text variant="captionStrong" color="accentText" className="flex-1">
              {requestsText}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}
