import { getCurrentStreak } from '@ambo/core/learn/streak';
import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useUser } from '@/hooks/account/useUser';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useToday } from '@/hooks/app/useToday';
import { Avatar } from '../ui/Avatar';
import { Collapsible } from '../ui/Collapsible';
import { GradientHeader } from '../ui/GradientHeader';
import { IconButton } from '../ui/IconButton';
import { StatsStrip } from '../ui/StatsStrip';
import { Text } from '../ui/Text';

interface ProfileHeaderProps {
  isCollapsed: boolean;
  /** `undefined` until the friend list has first loaded. */
  friendCount: number | undefined;
}

export function ProfileHeader({ isCollapsed, friendCount }: ProfileHeaderProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useUser();
  const today = useToday();
  const isCramped = useIsLayoutCramped();
  return (
    <GradientHeader className="px-5 pb-4">
      <View className="flex-row items-center gap-3.5">
        {!isCramped && <Avatar seed={user.authId} name={user.displayName} size={64} />}
        <View className="flex-1">
          <Text role="heading" variant="title" color="onDark" maxScale={1}>
            {user.displayName}
          </Text>
          {!isCramped && (
            <Text variant="caption" color="onDarkMuted" maxScale={MAX_BAR_TEXT_SCALE}>
              {t('profile.since', { month: format(user.createdAt, 'MMMM y') })}
            </Text>
          )}
        </View>
        <IconButton
          icon={Pencil}
          label={t('profile.name.edit')}
          color="onDark"
          size={18}
          className="rounded-full bg-on-dark-surface"
          onPress={() => router.navigate('/settings/name')}
        />
      </View>
      <Collapsible isCollapsed={isCollapsed}>
        <View className="pt-4">
          <StatsStrip
            stats={[
              { icon: Flame, value: getCurrentStreak(user, today), label: t('learn.stats.streak') },
              { icon: Coins, value: user.talents, label: t('learn.stats.talents') },
              {
                icon: Users,
                value: friendCount ?? '–',
                label: t('friends.countLabel', { count: friendCount ?? 0 }),
                onPress: () => router.navigate('/friends'),
              },
            ]}
          />
        </View>
      </Collapsible>
    </GradientHeader>
  );
}
