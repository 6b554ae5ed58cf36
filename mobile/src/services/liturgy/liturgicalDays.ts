import {
  getLiturgicalDaysCallable,
  type LiturgicalDay,
  liturgicalDaySchema,
} from '@ambo/core/liturgy/liturgicalDay';
import { callFunction } from '../firebase/callFunction';
import type { Session } from '../session/session';
import type { CacheCollection } from '../storage/cache';

export const liturgicalDays: CacheCollection<LiturgicalDay> = {
  path: 'liturgicalDays',
  schema: liturgicalDaySchema,
  getId: ({ day }) => day,
};

/** The cached days from `today` on, in order. */
export async function readLiturgicalDays({ cache }: Session, today: string): Promise<LiturgicalDay[]> {
  const days = await cache.list(liturgicalDays);
  return days.filter(({ day }) => day >= today).sort((first, second) => first.day.localeCompare(second.day));
}

export async function downloadLiturgicalDays({ functions, cache }: Session): Promise<LiturgicalDay[]> {
  const days = await callFunction(functions, getLiturgicalDaysCallable, {});
  await cache.replace(liturgicalDays, days);
  return days;
}
