import { UnitedStates_En } from '@romcal/calendar.united-states';
import { Romcal } from 'romcal';

/** The celebrations of each `YYYY-MM-DD`, the one that takes precedence first. */
type Calendar = Record<string, { name: string; colors: string[]; seasons: string[] }[]>;

/** Import this module dynamically: romcal is large. */
export async function generateCalendar(years: number[]): Promise<Calendar> {
  const romcal = new Romcal({ localizedCalendar: UnitedStates_En });
  const calendars = await Promise.all(years.map((year) => romcal.generateCalendar(year)));
  return Object.fromEntries(calendars.flatMap((calendar) => Object.entries(calendar)));
}
