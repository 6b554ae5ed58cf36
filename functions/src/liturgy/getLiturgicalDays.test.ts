import { getLiturgicalDays } from './getLiturgicalDays';

const fetchDays = (now: string) => getLiturgicalDays.handle({ uid: 'reader', now: new Date(now) }, {});

test('covers eight weeks from yesterday, across the end of a year', async () => {
  const days = await fetchDays('2026-12-20T00:30:00Z');
  expect([days.length, days[0].day, days.at(-1).day]).toEqual([56, '2026-12-19', '2027-02-12']);
});

test.each([
  ['2027-01-13', 'Wednesday of the first week of Ordinary Time', 'green'],
  ['2027-02-10', 'Ash Wednesday', 'purple'],
  ['2027-03-07', 'Fourth Sunday of Lent', 'rose'],
  ['2027-03-25', 'Thursday of the Lord’s Supper', 'white'],
  ['2027-03-27', 'Holy Saturday/Easter Vigil', 'white'],
  ['2027-05-16', 'Pentecost Sunday', 'red'],
])('names %s "%s", in %s', async (day, name, color) => {
  expect(await fetchDays(`${day}T12:00:00Z`)).toContainEqual({ day, name, color });
});
