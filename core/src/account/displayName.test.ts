import { displayNameSchema } from './displayName';

const getProblem = (name) => displayNameSchema.safeParse(name).error?.issues[0].message;

test.each([
  'Jo',
  'Monica_27',
  'Teresa M.',
  'José',
  '小德兰',
  'Иоанн',
  'मरियम',
  'Class of 2027',
  'a'.repeat(24),
])('accepts %s', (name) => {
  expect(displayNameSchema.parse(name)).toBe(name);
});

test('trims the name and collapses its spaces', () => {
  expect(displayNameSchema.parse('  Anna \u00A0 Maria ')).toBe('Anna Maria');
});

test('composes a letter and its accent', () => {
  expect(displayNameSchema.parse('Jose\u0301')).toBe('Jos\u00E9');
});

test.each([
  ['anna@example.com', 'email'],
  ['anna at gmail.com', 'email'],
  ['5551234', 'phone'],
  ['Call 555 12.34', 'phone'],
  ['٥٥٥١٢٣٤', 'phone'],
  [' A ', 'tooShort'],
  ['a'.repeat(25), 'tooLong'],
  ['<b>Anna</b>', 'characters'],
  ['Anna 🙏', 'characters'],
  ['._', 'characters'],
  ['\u3164\u3164', 'characters'],
])('refuses %s as %s', (name, problem) => {
  expect(getProblem(name)).toBe(`onboarding.nameProblems.${problem}`);
});
