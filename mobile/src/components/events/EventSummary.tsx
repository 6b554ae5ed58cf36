import type { GroupEvent } from '@ambo/core/events/event';
import { format } from 'date-fns/format';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { DetailLine } from './DetailLine';
import { formatEventTime } from './formatEventTime';

/** The date tile, title, time and place of an event. */
export function EventSummary({ event, dayFormat }: { event: GroupEvent; dayFormat: string }): ReactNode {
  const { t } = useTranslation();
  const { title, startsAt, place, isCancelled } = event;
  const isCramped = useIsLayoutCramped();
  const details = (
    <>
      <DetailLine icon={Clock} text={formatEventTime(event, dayFormat)} />
      {place ? <DetailLine icon={MapPin} text={place} /> : null}
    </>
  );
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      <View
        accessible
        aria-label={format(startsAt, 'MMMM d')}
        className="h-[68px] w-14 items-center justify-center overflow-hidden rounded-[14px]"
      >
        <Gradient />
        <Text variant="smallStrong" color="onDarkAccent" maxScale={1.1} className="uppercase">
          {format(startsAt, 'MMM')}
        </Text>
        <Text variant="title" color="onDark" maxScale={1.1}>
          {format(startsAt, 'd')}
        </Text>
      </View>
      <View className="flex-1 justify-center gap-0.5">
        {isCancelled && (
          <Text variant="captionStrong" color="danger">
            {t('events.cancelled')}
          </Text>
        )}
        <Text
          variant="headline"
          color={isCancelled ? 'textMuted' : 'text'}
          className={isCancelled ? 'line-through' : ''}
        >
          {title}
        </Text>
        {!isCramped && details}
      </View>
      {isCramped && <View className="w-full gap-0.5">{details}</View>}
    </View>
  );
}
