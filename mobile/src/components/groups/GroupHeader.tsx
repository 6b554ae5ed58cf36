import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Info from 'lucide-react-native/icons/info';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useGoBack } from '@/hooks/app/useGoBack';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useJoinRequests } from '@/hooks/groups/useJoinRequests';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GroupAvatar } from './GroupAvatar';
import type { GroupTabProps } from './groupTabProps';

export function GroupHeader({ group, isLeader }: GroupTabProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const isCramped = useIsLayoutCramped();
  const requestCount = useJoinRequests(group.id, isLeader).length;
  const openDetails = (): void => router.navigate(`/group/${group.id}/manage`);
  const leaderLabel =
    requestCount > 0 ? t('groups.manageWithRequests', { count: requestCount }) : t('groups.manage');

  return (
    <View className="-ml-2 flex-row items-center gap-1">
      <IconButton icon={ChevronLeft} label={t('common.back')} color="onDark" onPress={goBack} />
      <Touchable onPress={openDetails} className="min-h-11 flex-1 flex-row items-center gap-2.5">
        {!isCramped && <GroupAvatar group={group} size={40} />}
        <View className="flex-1">
          <Text variant="bodyStrong" color="onDark" maxScale={MAX_BAR_TEXT_SCALE} numberOfLines={1}>
            {group.name}
          </Text>
          <Text variant="caption" color="onDarkMuted" maxScale={MAX_BAR_TEXT_SCALE} numberOfLines={1}>
            {t('groups.memberCount', { count: group.memberCount })}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={isLeader ? leaderLabel : t('groups.info')}
        onPress={openDetails}
        className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full bg-on-dark-border px-3"
      >
        {isLeader && !isCramped ? (
          <Text variant="secondaryStrong" color="onDark" maxScale={MAX_BAR_TEXT_SCALE}>
            {t('groups.manage')}
          </Text>
        ) : (
          <Icon icon={isLeader ? Settings : Info} color="onDark" />
        )}
        <CountBadge count={requestCount} />
      </Touchable>
    </View>
  );
}
