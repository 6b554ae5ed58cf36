import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventDetails } from '@/components/events/EventDetails';
import { EventMenu } from '@/components/events/EventMenu';
import { ItemState } from '@/components/events/ItemState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useEvent } from '@/hooks/events/useEvents';
import { useCurrentGroup } from '@/hooks/groups/useGroup';

export default function EventScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { group, isLeader } = useCurrentGroup();
  const query = useEvent(group.id, eventId);
  return (
    <Screen>
      <Header title={group.name} action={isLeader && query.data && <EventMenu event={query.data} />} />
      <ItemState query={query}>{(event) => <EventDetails key={event.id} event={event} />}</ItemState>
    </Screen>
  );
}
