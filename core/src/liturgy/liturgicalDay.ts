import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';
import { daySchema } from '../common/schemas';

export const liturgicalColorSchema = z.enum(['green', 'purple', 'white', 'red', 'rose', 'gold', 'black']);
export type LiturgicalColor = z.infer<typeof liturgicalColorSchema>;

export const liturgicalDaySchema = z.object({
  day: daySchema,
  name: z.string(),
  color: liturgicalColorSchema,
});
export type LiturgicalDay = z.infer<typeof liturgicalDaySchema>;

export const getLiturgicalDaysCallable = {
  name: 'getLiturgicalDays',
  input: emptySchema,
  output: z.array(liturgicalDaySchema),
};

/** "Monday of the first week of Lent" becomes "Monday · Lent". Other names stay as they are. */
export function shortenCelebrationName(name: string): string {
  return name.replace(/ of the [\w-]+ week of /, ' · ');
}
