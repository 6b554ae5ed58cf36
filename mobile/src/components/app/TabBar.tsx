import { selectionAsync } from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Feather from 'lucide-react-native/icons/feather';
import Route from 'lucide-react-native/icons/route';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTotalUnreadCount } from '@/hooks/chat/useTotalUnreadCount';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.learn', icon: Route },
  { routeName: 'angel', labelKey: 'common.tabs.angel', icon: Feather },
  { routeName: 'groups', labelKey: 'common.tabs.groups', icon: Users },
  { routeName: 'grow', labelKey: 'common.tabs.grow', icon: Sprout },
  { routeName: 'profile', labelKey: 'common.tabs.profile', icon: CircleUser },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useTotalUnreadCount();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'textMuted';
        const badgeCount = routeName === 'groups' ? unreadCount : 0;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              badgeCount ? t('common.tabs.unread', { tab: t(labelKey), count: badgeCount }) : t(labelKey)
            }
            onPress={() => {
              void selectionAsync();
              navigation.navigate(routeName);
            }}
            className="flex-1 items-center gap-0.5"
          >
            <View className={`mb-1.5 h-[3px] w-8 rounded-b ${isSelected ? 'bg-accent' : ''}`} />
            <Icon icon={icon} color={color} size={24} />
            <Text variant={isSelected ? 'smallStrong' : 'small'} color={color} maxScale={MAX_BAR_TEXT_SCALE}>
              {t(labelKey)}
            </Text>
            <View className="absolute left-1/2 top-1 ml-1">
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
