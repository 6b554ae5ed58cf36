import type { GroupEvent } from '@ambo/core/events/event';
import { FlashList } from '@shopify/flash-list';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { QueryState } from '@/components/ui/QueryState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useEvents } from '@/hooks/events/useEvents';
import { useNow } from '@/hooks/app/useNow';
import type { EventPeriod } from '@/services/events/eventQueries';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';
import { EventCard } from './EventCard';

interface EventListProps {
  groupId: string;
  period: EventPeriod;
  isLeader: boolean;
}

/** A stored result can hold events that have ended since it was loaded. */
function sortEvents(events: GroupEvent[], period: EventPeriod, now: number): GroupEvent[] {
  if (period === 'past') return [...events].sort((first, second) => second.startsAt - first.startsAt);
  return events
    .filter(({ endsAt }) => endsAt > now)
    .sort((first, second) => first.startsAt - second.startsAt);
}

export function EventList({ groupId, period, isLeader }: EventListProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useEvents(groupId, period);

  function getSectionTitle({ startsAt }: GroupEvent): string {
    if (period === 'past') return format(startsAt, 'MMMM yyyy');
    if (startsAt <= now || isSameDay(startsAt, now)) return t('events.sections.today');
    const weekCount = differenceInCalendarWeeks(startsAt, now);
    if (weekCount === 0) return t('events.sections.thisWeek');
    return t(weekCount === 1 ? 'events.sections.nextWeek' : 'events.sections.later');
  }

  function renderList(events: GroupEvent[]): ReactNode {
    if (events.length === 0) {
      const emptyKey = period === 'past' ? 'past' : isLeader ? 'leader' : 'member';
      return (
        <EmptyState
          icon={CalendarDays}
          title={t(`events.empty.${emptyKey}.title`)}
          message={t(`events.empty.${emptyKey}.message`)}
        />
      );
    }
    const rows = events.map((event) => ({ event, sectionTitle: getSectionTitle(event) }));
    return (
      <FlashList
        data={rows}
        keyExtractor={({ event }) => event.id}
        onEndReached={query.loadMore}
        // A new first row must come into view instead of being inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        renderItem={({ item: { event, sectionTitle }, index }) => (
          <View className="gap-2 pt-3">
            {sectionTitle !== rows[index - 1]?.sectionTitle && (
              <SectionLabel className="mt-1.5">{sectionTitle}</SectionLabel>
            )}
            <EventCard event={event} />
          </View>
        )}
      />
    );
  }

  return (
    <QueryState query={query} skeleton={<CardListSkeleton />}>
      {(events) => renderList(sortEvents(events, period, now))}
    </QueryState>
  );
}
