import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { FriendActions } from '@/components/friends/FriendActions';
import { FriendsCard } from '@/components/friends/FriendsCard';
import { LearningList } from '@/components/profile/LearningList';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { ProfileSection } from '@/components/profile/ProfileSection';
import { SettingsList } from '@/components/settings/SettingsList';
import { Screen } from '@/components/ui/Screen';
import { useCollapseOnScroll } from '@/hooks/app/useCollapseOnScroll';
import { useFriendList } from '@/hooks/friends/useFriendList';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { isCollapsed, scrollProps } = useCollapseOnScroll();
  const friendList = useFriendList();
  return (
    <Screen>
      <ProfileHeader isCollapsed={isCollapsed} friendCount={friendList.data?.friends.length} />
      <ScrollView contentContainerClassName="gap-4 px-5 pb-6 pt-4" {...scrollProps}>
        <FriendActions friendList={friendList} />
        <ProfileSection title={t('friends.title')}>
          <FriendsCard friendList={friendList} />
        </ProfileSection>
        <ProfileSection title={t('profile.learning')}>
          <LearningList />
        </ProfileSection>
        <ProfileSection title={t('settings.title')}>
          <SettingsList />
        </ProfileSection>
      </ScrollView>
    </Screen>
  );
}
