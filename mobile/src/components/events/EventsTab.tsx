import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GroupTabProps } from '@/components/groups/groupTabProps';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { EventPeriod } from '@/services/events/eventQueries';
import { EventList } from './EventList';
import { FilterTabs } from '@/components/ui/FilterTabs';

const PERIODS: EventPeriod[] = ['upcoming', 'past'];

export function EventsTab({ group, isLeader }: GroupTabProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');

  function openEditor(): void {
    setPeriod('upcoming');
    router.push(`/group/${group.id}/event`);
  }

  return (
    <View className="flex-1">
      <View className="px-5">
        <FilterTabs
          tabs={PERIODS.map((key) => ({ key, label: t(`events.periods.${key}`) }))}
          selectedKey={period}
          onSelect={setPeriod}
        />
      </View>
      <EventList key={period} groupId={group.id} period={period} isLeader={isLeader} />
      {isLeader && <FloatingButton label={t('events.new')} onPress={openEditor} />}
    </View>
  );
}
