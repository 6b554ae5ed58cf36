import { groupFormSchema } from './groupForm';

const parseForm = (fields) =>
  groupFormSchema.safeParse({ name: 'Choir', type: 'ministry', description: '', ...fields });

test('trims a name and collapses its spaces', () => {
  expect(parseForm({ name: '  St.  Anne\n' }).data.name).toBe('St. Anne');
});

test('accepts the longest name and description', () => {
  expect(parseForm({ name: 'n'.repeat(60), description: 'd'.repeat(500) }).success).toBe(true);
});

test.each([
  ['a name of 2 characters', { name: ' ab ' }, 'groups.form.nameTooShort'],
  ['an obscene name', { name: 'Fuck this choir' }, 'errors.text-not-allowed'],
  ['an invisible name', { name: '\u200B\u200B\u200B' }, 'groups.form.nameTooShort'],
  ['a name of 61 characters', { name: 'n'.repeat(61) }, 'groups.form.nameTooLong'],
  ['a description of 501 characters', { description: 'd'.repeat(501) }, 'groups.form.descriptionTooLong'],
])('refuses %s', (_title, fields, message) => {
  expect(parseForm(fields).error.issues).toMatchObject([{ message }]);
});
