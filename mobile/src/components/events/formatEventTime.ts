import type { GroupEvent } from '@ambo/core/events/event';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

/** In the phone's zone, such as "Friday, 6:00–8:00 pm". `dayFormat` is the date-fns pattern of the start's day. */
export function formatEventTime(
  { startsAt, endsAt }: Pick<GroupEvent, 'startsAt' | 'endsAt'>,
  dayFormat: string,
): string {
  const day = format(startsAt, dayFormat);
  if (!isSameDay(startsAt, endsAt))
    return `${day}, ${format(startsAt, 'h:mm aaa')} – ${format(endsAt, 'EEE, MMM d, h:mm aaa')}`;
  const isSameDayPeriod = format(startsAt, 'a') === format(endsAt, 'a');
  return `${day}, ${format(startsAt, isSameDayPeriod ? 'h:mm' : 'h:mm aaa')}–${format(endsAt, 'h:mm aaa')}`;
}
