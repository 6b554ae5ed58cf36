import { buildInviteLink, normalizeInviteCode, parseInviteInput, parseInviteLink } from './inviteCode';

const SITE_URL = 'https://ambo.example';

test.each([
  'K7QM2XWD',
  'k7qm2xwd',
  ' K7QM 2XWD\n',
  'k7qm-2xwd',
  'K7QM–2XWD',
  'Ｋ７ＱＭ２ＸＷＤ',
  '\u200EK7QM2XWD',
])('normalizes %j to the code', (input) => expect(normalizeInviteCode(input)).toBe('K7QM2XWD'));

test.each(['', 'K7QM2XW', 'K7QM2XWDD', 'K7QM2XW0', 'K7QM2XWI', '../../AB'])(
  'refuses %j as a code',
  (input) => {
    expect(normalizeInviteCode(input)).toBeNull();
  },
);

test('builds a link from the kind and the code', () => {
  expect(buildInviteLink(SITE_URL, { kind: 'friend', code: 'K7QM2XWD' })).toBe(
    'https://ambo.example/friend/K7QM2XWD',
  );
});

test.each([
  ['https://ambo.example/join/K7QM2XWD', 'join'],
  ['HTTPS://AMBO.EXAMPLE/FRIEND/K7QM2XWD', 'friend'],
  ['https://ambo.example/join/k7qm2xwd/?utm_source=bulletin', 'join'],
])('parses the scanned link %s', (link, kind) => {
  expect(parseInviteLink(SITE_URL, link)).toEqual({ kind, code: 'K7QM2XWD' });
});

test.each([
  'K7QM2XWD',
  'https://other.example/join/K7QM2XWD',
  'https://ambo.example.other.example/join/K7QM2XWD',
  'https://ambo.example@other.example/join/K7QM2XWD',
  'https://ambo.example/join/K7QM2XWD/settings',
  'WIFI:S:Parish;P:K7QM2XWD;;',
])('refuses the scanned text %s', (text) => expect(parseInviteLink(SITE_URL, text)).toBeNull());

test('gives a typed code the default kind', () => {
  expect(parseInviteInput('k7qm 2xwd', 'friend')).toEqual({ kind: 'friend', code: 'K7QM2XWD' });
});

test('finds the link inside a pasted message', () => {
  expect(parseInviteInput('Join St. Anne on Ambo:\nhttps://ambo.example/join/K7QM2XWD.', 'friend')).toEqual({
    kind: 'join',
    code: 'K7QM2XWD',
  });
});
