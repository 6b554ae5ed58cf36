import type { GroupEvent } from '@ambo/core/events/event';
import { type RsvpAnswer, rsvpAnswerSchema } from '@ambo/core/events/rsvp';
import { FlashList } from '@shopify/flash-list';
import { isThisYear } from 'date-fns/isThisYear';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/app/useSession';
import { useAddToCalendar } from '@/hooks/events/useEventMutations';
import { useRsvps } from '@/hooks/events/useEvents';
import { useNow } from '@/hooks/app/useNow';
import { useRsvp } from '@/hooks/events/useRsvp';
import { EventSummary } from './EventSummary';
import { FilterTabs } from '@/components/ui/FilterTabs';
import { RespondentRow } from './RespondentRow';
import { RsvpPanel } from './RsvpPanel';

/** An event in full, above the members who gave the selected answer. */
export function EventDetails({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { uid } = useSession();
  const now = useNow();
  const rsvp = useRsvp(event);
  const addToCalendar = useAddToCalendar();
  const [selectedAnswer, setSelectedAnswer] = useState<RsvpAnswer>('yes');
  const rsvpsQuery = useRsvps(event, selectedAnswer);
  // The user's own row follows their answer at once, ahead of the server.
  const otherIds = rsvpsQuery.data?.map(({ userId }) => userId).filter((userId) => userId !== uid) ?? [];

  const header = (
    <View className="gap-4 pb-2">
      <Card className="gap-3 p-4">
        <EventSummary event={event} dayFormat={isThisYear(event.startsAt) ? 'EEEE' : 'EEE, MMM d, yyyy'} />
        {event.description ? <Text selectable>{event.description}</Text> : null}
        <RsvpPanel event={event} rsvp={rsvp} />
      </Card>
      {!event.isCancelled && event.endsAt > now && (
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label={t('events.calendar.add')}
          onPress={() => addToCalendar(event)}
        />
      )}
      <View className="mt-2">
        <SectionLabel>{t('events.respondents.title')}</SectionLabel>
        <FilterTabs
          tabs={rsvpAnswerSchema.options.map((key) => ({
            key,
            label: `${t(`events.answers.${key}`)} · ${rsvp.counts[key]}`,
          }))}
          selectedKey={selectedAnswer}
          onSelect={setSelectedAnswer}
        />
      </View>
    </View>
  );

  return (
    <FlashList
      data={rsvp.answer === selectedAnswer ? [uid, ...otherIds] : otherIds}
      keyExtractor={(userId) => userId}
      renderItem={({ item }) => <RespondentRow groupId={event.groupId} userId={item} />}
      onEndReached={rsvpsQuery.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 20, paddingTop: 12, paddingBottom: bottom + 20 }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={rsvpsQuery} skeleton={<ListSkeleton rowCount={2} />}>
          {() => (
            <Text color="textMuted" className="py-6 text-center">
              {t(`events.respondents.empty.${selectedAnswer}`)}
            </Text>
          )}
        </QueryState>
      }
    />
  );
}
