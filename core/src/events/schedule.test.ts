import { duplicateEventForm } from './schedule';

const getLocalTime = (text) => new Date(text).getTime();
const CLASS = {
  title: 'Class',
  place: 'Hall',
  description: '',
  reminderOffsetMin: 60,
  startsAt: getLocalTime('2027-03-07T11:00'),
  endsAt: getLocalTime('2027-03-07T12:30'),
};

test.each([
  ['an upcoming event a week later', '2027-02-01T09:00', '2027-03-14'],
  ['yesterday’s event next week', '2027-03-08T09:00', '2027-03-14'],
  ['an old event on the next such weekday', '2027-04-04T11:30', '2027-04-11'],
])('duplicates %s, at the same local time', (_name, now, expectedDay) => {
  expect(duplicateEventForm(CLASS, new Date(now))).toEqual({
    ...CLASS,
    startsAt: getLocalTime(`${expectedDay}T11:00`),
    endsAt: getLocalTime(`${expectedDay}T12:30`),
  });
});
