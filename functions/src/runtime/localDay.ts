import { formatDay } from '@ambo/core/common/days';
import { AppError } from '@ambo/core/common/errors';
import { TZDate } from '@date-fns/tz/date';
import { isValid } from 'date-fns/isValid';

/** The calendar date of `instant` (epoch milliseconds) in the IANA zone `timeZone`. */
export function getLocalDay(instant: number, timeZone: string): string {
  const localDate = new TZDate(instant, timeZone);
  if (!isValid(localDate)) throw new AppError('invalid-input', `Unknown timeZone "${timeZone}"`);
  return formatDay(localDate);
}
