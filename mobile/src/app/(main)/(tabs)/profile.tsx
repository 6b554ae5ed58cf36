import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LearningList } from '@/components/profile/LearningList';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { ProfileSection } from '@/components/profile/ProfileSection';
import { SettingsList } from '@/components/settings/SettingsList';
import { Screen } from '@/components/ui/Screen';
import { useCollapseOnScroll } from '@/hooks/app/useCollapseOnScroll';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { isCollapsed, scrollProps } = useCollapseOnScroll();
  return (
    <Screen>
      <ProfileHeader isCollapsed={isCollapsed} />
      <ScrollView contentContainerClassName="gap-4 px-5 pb-6 pt-4" {...scrollProps}>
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
