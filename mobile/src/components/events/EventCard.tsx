import { getEventRoute, type GroupEvent } from '@ambo/core/events/event';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useRsvp } from '@/hooks/events/useRsvp';
import { EventSummary } from './EventSummary';
import { formatEventTime } from './formatEventTime';
import { RsvpPanel } from './RsvpPanel';

export function EventCard({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const rsvp = useRsvp(event);
  const labelParts = [
    event.title,
    event.isCancelled && t('events.cancelled'),
    formatEventTime(event, 'EEEE, MMMM d'),
    event.place,
  ];
  return (
    <Card className="gap-3 p-4">
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => router.push(getEventRoute(event))}
      >
        <EventSummary event={event} dayFormat="EEEE" />
      </Touchable>
      <RsvpPanel event={event} rsvp={rsvp} />
    </Card>
  );
}
