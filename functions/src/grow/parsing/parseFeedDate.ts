const MONTH_LOCALES = ['en', 'it', 'es', 'fr', 'pt', 'de'];

/** Abbreviations that `Date.parse` lacks. It knows UT, UTC, GMT and those of the contiguous US. */
const ZONE_OFFSETS: Record<string, string> = {
  BST: '+0100',
  CET: '+0100',
  CEST: '+0200',
  EET: '+0200',
  EEST: '+0300',
  JST: '+0900',
  AEST: '+1000',
  AEDT: '+1100',
};

const YEAR_FIRST_DATE = /^\d{4}[-/]\d\d?[-/]\d\d?(?!\d)/;
const DAY_AND_MONTH = /\b(\d\d?)\.?[ -](?:de )?(\p{L}{3,})\.?,?[ -](?:de )?(?=\d{2})/u;
const MONTH_AND_DAY = /(\p{L}{3,})\.? (\d\d?),? (?=\d{4}|\d\d:)/u;
const TIME_WITH_ZONE = /:\d\d(\.\d+)?( ?[ap]m)? ?(Z|UTC?|GMT|[ECMP][SD]T|[+-]\d)/i;

const MONTHS = MONTH_LOCALES.flatMap((locale) => {
  const { format } = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => format(Date.UTC(2000, index)).toLowerCase());
});

function findEnglishMonth(name: string): string | undefined {
  const index = MONTHS.findIndex((month) => month.startsWith(name.toLowerCase()));
  return index < 0 ? undefined : MONTHS[index % 12];
}

/** Drops the weekday and translates the month: `Date.parse` reads the Italian "mar," as March. */
function normalizeNamedMonth(text: string): string | undefined {
  const dayFirstMatch = DAY_AND_MONTH.exec(text);
  const match = dayFirstMatch ?? MONTH_AND_DAY.exec(text);
  if (!match) return undefined;
  const [day, monthName = ''] = dayFirstMatch ? [match[1], match[2]] : [match[2], match[1]];
  const month = findEnglishMonth(monthName);
  return month && `${day} ${month} ${text.slice(match.index + match[0].length)}`;
}

/**
 * Epoch milliseconds, or `undefined` for a date that is missing, invalid or ambiguous (01/02/2026).
 * A date without a zone is in UTC.
 */
export function parseFeedDate(rawText = ''): number | undefined {
  const text = rawText
    .replace(/\s+(-\s+|at\s+)?/g, ' ')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/\b[A-Z]{3,4}$/, (zone) => ZONE_OFFSETS[zone] ?? zone);
  const date = YEAR_FIRST_DATE.test(text) ? text.replace(/(?<=\d)T/i, ' ') : normalizeNamedMonth(text);
  if (!date) return undefined;
  const instant = Date.parse(TIME_WITH_ZONE.test(date) ? date : `${date} UTC`);
  return instant > 0 ? instant : undefined;
}
