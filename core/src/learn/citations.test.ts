import { getCatechismUrl, getScriptureUrl } from './citations';

test.each([
  ['Acts 17:24-28', 'https://bible.usccb.org/bible/acts/17'],
  ['1 Corinthians 13:4', 'https://bible.usccb.org/bible/1corinthians/13'],
  ['Psalm 23', 'https://bible.usccb.org/bible/psalms/23'],
  ['Song of Songs 8:6', 'https://bible.usccb.org/bible/songofsongs/8'],
])('links %s to its chapter', (reference, expectedUrl) => {
  expect(getScriptureUrl(reference)).toBe(expectedUrl);
});

test('links a range of the Catechism to its first paragraph', () => {
  expect(getCatechismUrl('27-30')).toBe('https://www.scborromeo.org/ccc/para/27.htm');
});
