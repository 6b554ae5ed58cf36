import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { createAccount, createAuthAccount } from '../../support/accounts';
import { launchApp, launchSignedIn, openRoute, press, typeText } from '../../support/app';
import { readDocument } from '../../support/database';
import { createPhone } from '../../support/phone';

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.fn(),
}));

const DARK_THEME_TEXT = { color: '#F3F1EA' };
const LIGHT_THEME_TEXT = { color: '#171A26' };

beforeEach(() => useColorScheme.mockReturnValue('light'));

async function submitDisplayName(displayName) {
  const account = await createAuthAccount();
  const phone = await createPhone();
  phone.loginId = account.loginId;
  await launchApp(phone);
  await press('Continue with Google');
  await typeText('Display name', displayName);
  await press('I am 13 or older', 'checkbox');
  await press(/^I agree to the Terms/, 'checkbox');
  await press('Begin');
  return account;
}

test('acceptance 1: a new account has only the first lesson unlocked, and no talents', async () => {
  await submitDisplayName('Monica');

  expect(await screen.findByRole('button', { name: 'Made for God, 0 of 3 stars' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /of 3 stars$/ })).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Ways of Knowing God, locked' })).toBeOnTheScreen();
  expect(screen.getByLabelText('0 talents')).toBeOnTheScreen();
});

test('acceptance 11: a display name with an e-mail address shows an error and is not saved', async () => {
  const { uid } = await submitDisplayName('anna@example.com');

  expect(
    await screen.findByText('Leave out e-mail addresses, so that yours stays private.'),
  ).toBeOnTheScreen();
  expect(await readDocument(`users/${uid}`)).toBeUndefined();
});

test('acceptance 12: the system theme follows a dark device, and Light applies at once', async () => {
  useColorScheme.mockReturnValue('dark');
  const phone = await launchSignedIn(await createAccount({ theme: 'system' }));
  expect(await screen.findByText('Made for God')).toHaveStyle(DARK_THEME_TEXT);
  phone.setOnline(false);

  await press('Profile', 'tab');
  await press(/^Theme/);
  await press(/^Light/, 'radio');

  await screen.findByRole('radio', { name: /^Light/, checked: true });
  expect(screen.getByText('Light')).toHaveStyle(LIGHT_THEME_TEXT);
});

test('stays on Welcome with an error when sign-in is unreachable', async () => {
  const phone = await createPhone();
  await launchApp(phone);
  phone.setOnline(false);

  await press('Continue with Google');

  expect(
    await screen.findByText('Couldn’t reach Ambo. Check your connection and try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

test('lets the user cancel a slow sign-in', async () => {
  const signInProvider = { methods: ['google'], getCredential: () => new Promise(() => {}) };
  await launchApp(await createPhone(), { signInProvider });
  await press('Continue with Google');
  await screen.findByRole('button', { name: 'Signing in…', busy: true });

  await press('Cancel');

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

test('leads from an unknown link back to Learn', async () => {
  await launchSignedIn(await createAccount());
  openRoute('/missing');

  await press('Go to Ambo');

  expect(await screen.findByText('Your journey')).toBeOnTheScreen();
});
