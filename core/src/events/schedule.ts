import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { startOfHour } from 'date-fns/startOfHour';
import { subMinutes } from 'date-fns/subMinutes';
import type { EventForm } from './callables';
import type { GroupEvent } from './event';

type Schedule = Pick<GroupEvent, 'startsAt' | 'reminderOffsetMin'>;

export function getReminderTime({ startsAt, reminderOffsetMin }: Schedule): Date | null {
  return reminderOffsetMin === null ? null : subMinutes(startsAt, reminderOffsetMin);
}

export function hasSameSchedule(first: Schedule, second: Schedule): boolean {
  return first.startsAt === second.startsAt && first.reminderOffsetMin === second.reminderOffsetMin;
}

/** A start must be in the future, unless an edit leaves it unchanged. */
export function isStartAllowed(startsAt: number, storedStartsAt: number | undefined, now: Date): boolean {
  return startsAt === storedStartsAt || startsAt > now.getTime();
}

/** A blank one-hour event at this time tomorrow, on the hour. */
export function createEventForm(now: Date): EventForm {
  const start = startOfHour(addHours(now, 24));
  return {
    title: '',
    startsAt: start.getTime(),
    endsAt: addHours(start, 1).getTime(),
    place: '',
    description: '',
    reminderOffsetMin: 60,
  };
}

export function getEventForm({
  title,
  startsAt,
  endsAt,
  place,
  description,
  reminderOffsetMin,
}: EventForm): EventForm {
  return { title, startsAt, endsAt, place, description, reminderOffsetMin };
}

/** A copy on the next later date with the same local weekday and time that is still in the future. */
export function duplicateEventForm(event: EventForm, now: Date): EventForm {
  const weekCount = Math.max(0, differenceInWeeks(now, event.startsAt)) + 1;
  const startsAt = addWeeks(event.startsAt, weekCount).getTime();
  return { ...getEventForm(event), startsAt, endsAt: startsAt + event.endsAt - event.startsAt };
}
