import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { TFunction } from 'i18next';

const DAYS_PER_WEEK = 7;

/** "2 hours ago". An `instant` ahead of the phone's clock reads "just now". */
export function formatAge(t: TFunction, instant: number): string {
  const now = new Date();
  return differenceInMinutes(now, instant) < 1
    ? t('groups.row.justNow')
    : formatDistanceStrict(instant, now, { addSuffix: true });
}

/** The time today, then "Yesterday", the weekday within a week, and the date after that. */
export function formatActivityTime(t: TFunction, instant: number): string {
  const date = new Date(instant);
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount <= 0) return format(date, 'h:mm aaa');
  if (dayCount === 1) return t('groups.row.yesterday');
  return date.toLocaleDateString(
    undefined,
    dayCount < DAYS_PER_WEEK ? { weekday: 'short' } : { month: 'short', day: 'numeric' },
  );
}
