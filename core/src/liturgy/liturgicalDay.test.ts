import { shortenCelebrationName } from './liturgicalDay';

test.each([
  ['Friday of the twenty-first week of Ordinary Time', 'Friday · Ordinary Time'],
  ['Friday of the Passion of the Lord', 'Friday of the Passion of the Lord'],
])('shortens "%s" to "%s"', (name, expected) => {
  expect(shortenCelebrationName(name)).toBe(expected);
});
