import fc from 'fast-check';
import { getCurrentStreak, recordActiveDay } from './streak';

const SEEDED = { seed: 20270111 };
const NO_STREAK = { streakCount: 0, lastActiveDate: null, activeDates: [] };
const recordDays = (days) => days.reduce(recordActiveDay, NO_STREAK);
const getDay = (offset) => new Date(Date.UTC(2028, 1, 20 + offset)).toISOString().slice(0, 10);
const offsetLists = fc.array(fc.integer({ min: 0, max: 25 }), { minLength: 1, maxLength: 60, size: 'max' });

test('rises on the next day', () => {
  expect(recordDays(['2026-12-31', '2027-01-01']).streakCount).toBe(2);
});

test('keeps the streak after a second lesson on the same day', () => {
  expect(recordDays(['2027-01-01', '2027-01-02', '2027-01-02']).streakCount).toBe(2);
});

test('resets to 1 after a missed day', () => {
  expect(recordDays(['2027-01-01', '2027-01-02', '2027-01-04']).streakCount).toBe(1);
});

test('shows the streak on the day after the last activity', () => {
  expect(getCurrentStreak({ streakCount: 4, lastActiveDate: '2027-01-10' }, '2027-01-11')).toBe(4);
});

test('shows a lapsed streak as 0', () => {
  expect(getCurrentStreak({ streakCount: 4, lastActiveDate: '2027-01-09' }, '2027-01-11')).toBe(0);
});

test('gives the same streak in whatever order the days arrive', () => {
  fc.assert(
    fc.property(offsetLists, (offsets) => {
      const days = offsets.map(getDay);
      expect(recordDays(days)).toEqual(recordDays([...days].sort()));
    }),
    SEEDED,
  );
});

test('counts the run of days that ends on the latest one', () => {
  fc.assert(
    fc.property(offsetLists, (offsets) => {
      const latest = Math.max(...offsets);
      const runLength = Array.from({ length: 27 }).findIndex(
        (_, distance) => !offsets.includes(latest - distance),
      );
      expect(recordDays(offsets.map(getDay))).toMatchObject({
        streakCount: runLength,
        lastActiveDate: getDay(latest),
      });
    }),
    SEEDED,
  );
});
