import { splitLinks } from './messageLinks';

const listUrls = (text) => splitLinks(text).flatMap(({ url }) => url ?? []);

test('leaves the sentence’s punctuation out of a link', () => {
  expect(splitLinks('See https://example.org/mass?day=1.')).toEqual([
    { text: 'See ', url: null },
    { text: 'https://example.org/mass?day=1', url: 'https://example.org/mass?day=1' },
    { text: '.', url: null },
  ]);
});

test('opens a bare domain over https', () => {
  expect(listUrls('www.example.org')).toEqual(['https://www.example.org']);
});

test.each(['javascript:alert(1)', 'file:///notes.txt', 'ftp://example.org', 'anna@example.org', 'John 3:16'])(
  'makes no link of "%s"',
  (text) => expect(listUrls(text)).toEqual([]),
);
