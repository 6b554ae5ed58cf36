import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The `YYYY-MM-DD` of `date` in its own zone: the device's for a `Date`, its own for a `TZDate`. */
export function formatDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function shiftDay(day: string, dayCount: number): string {
  return formatDay(addDays(parseISO(day), dayCount));
}

export function countDaysBetween(earlierDay: string, laterDay: string): number {
  return differenceInCalendarDays(parseISO(laterDay), parseISO(earlierDay));
}
