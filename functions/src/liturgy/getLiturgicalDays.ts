import { shiftDay } from '@ambo/core/common/days';
import { getLiturgicalDaysCallable, liturgicalColorSchema } from '@ambo/core/liturgy/liturgicalDay';
import { defineCallable } from '../runtime/definitions';
import { getLocalDay } from '../runtime/localDay';

const DAY_COUNT = 56;

/** Eight weeks of the United States calendar, from the earliest date that is current in any zone. */
export const getLiturgicalDays = defineCallable(getLiturgicalDaysCallable, async ({ now }) => {
  const { generateCalendar } = await import('./generateCalendar');
  const today = getLocalDay(now.getTime(), 'UTC');
  const days = Array.from({ length: DAY_COUNT }, (_, index) => shiftDay(today, index - 1));
  const calendar = await generateCalendar([...new Set(days.map((day) => Number(day.slice(0, 4))))]);

  return days.map((day) => {
    const celebrations = calendar[day] ?? [];
    // Holy Thursday lists the Lenten weekday before the Mass of the Lord's Supper.
    const celebration =
      celebrations.find(({ seasons }) => seasons.includes('PASCHAL_TRIDUUM')) ?? celebrations[0];
    if (!celebration) throw new RangeError(`The calendar has no celebration on ${day}`);
    // Only Holy Saturday has no color. Its Easter Vigil is white.
    const [color = 'WHITE'] = celebration.colors;
    return { day, name: celebration.name, color: liturgicalColorSchema.parse(color.toLowerCase()) };
  });
});
