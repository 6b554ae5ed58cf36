import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnouncementsTab } from '@/components/announcements/AnnouncementsTab';
import { ChatTab } from '@/components/chat/ChatTab';
import { EventsTab } from '@/components/events/EventsTab';
import { GroupHeader } from '@/components/groups/GroupHeader';
import { StudyTab } from '@/components/study/StudyTab';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useCurrentGroup } from '@/hooks/groups/useGroup';

const TAB_KEYS = ['chat', 'announcements', 'events', 'study'] as const;
const TAB_COMPONENTS = { chat: ChatTab, announcements: AnnouncementsTab, events: EventsTab, study: StudyTab };

/** The parameter `tab` selects the tab. */
export default function GroupScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams: (params: { tab: string }) => void }>();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const currentGroup = useCurrentGroup();
  const selectedKey = TAB_KEYS.find((key) => key === tab) ?? 'chat';
  const SelectedTab = TAB_COMPONENTS[selectedKey];

  return (
    <Screen>
      <GradientHeader className="gap-2.5 px-4 pb-3">
        <GroupHeader {...currentGroup} />
        <SegmentedTabs
          tabs={TAB_KEYS.map((key) => ({ key, label: t(`groups.tabs.${key}`) }))}
          selectedKey={selectedKey}
          onSelect={(key) => navigation.setParams({ tab: key })}
        />
      </GradientHeader>
      <SelectedTab {...currentGroup} />
    </Screen>
  );
}
