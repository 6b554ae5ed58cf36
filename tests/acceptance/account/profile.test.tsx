import { addFriendCallable, getFriendListCallable } from '@ambo/core/friends/callables';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openDatabase } from '@/services/storage/database';
import { completeLessons, createAccount, PLUS } from '../../support/accounts';
import { launchApp, launchSignedIn, openRoute, press, typeText } from '../../support/app';
import { readDocument } from '../../support/database';
import { writeGroup, writeInviteCode } from '../../support/groups';
import { createUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

jest.mock('expo-camera', () => {
  const getPermission = async () => ({ status: 'granted' });
  return {
    CameraView: 'CameraView',
    useCameraPermissions: () => [{ status: 'granted' }, getPermission, getPermission],
  };
});

async function scanLink(link) {
  await press('Scan');
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'));
  act(() => camera.props.onBarcodeScanned({ type: 'qr', data: link }));
}

async function createDominic() {
  const account = await createAccount({
    displayName: 'Dominic',
    streakCount: 4,
    lastActiveDate: new Date().toISOString().slice(0, 10),
  });
  const { code } = await account.call(getFriendListCallable);
  return { ...account, code };
}

async function openProfile(account, serviceOverrides = {}) {
  const phone = await launchSignedIn(account, serviceOverrides);
  await press('Profile', 'tab');
  return phone;
}

test('a new display name with an e-mail address shows an error and is not saved', async () => {
  const account = await createAccount();
  await openProfile(account);
  await press('Edit display name');

  await typeText('Display name', 'monica@example.com');
  await press('Save');

  expect(await screen.findByText(/Leave out e-mail addresses/)).toBeOnTheScreen();
  expect(await readDocument(`users/${account.uid}`)).toMatchObject({ displayName: 'Monica' });
});

test('a saved name shows on Profile', async () => {
  await openProfile(await createAccount());
  await press('Edit display name');

  await typeText('Display name', ' Thérèse ');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Thérèse' })).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('an open sheet closes when a link opens another screen', async () => {
  await openProfile(await createAccount());
  await press('Sign out');
  await screen.findByText('Yes, sign out');

  openRoute('/settings/about');

  await waitFor(() =>
    expect(screen.queryByText('Yes, sign out', { includeHiddenElements: true })).toBeNull(),
  );
});

test('a text size chosen offline applies to the preview at once and survives a restart', async () => {
  const phone = await openProfile(await createAccount());
  phone.setOnline(false);
  await press('Text size, Default');

  await press('Largest', 'radio');

  await waitFor(() => expect(screen.getByText(/Thy word is a lamp/)).toHaveStyle({ fontSize: 25.5 }));
  await launchApp(phone);
  await press('Profile', 'tab');
  expect(await screen.findByRole('button', { name: 'Text size, Largest' })).toBeOnTheScreen();
});

test('a typed code adds a friend after a confirmation, and the friend can be removed', async () => {
  const dominic = await createDominic();
  const phone = await openProfile(await createAccount());
  await press('Enter code');
  await typeText('Friend code', dominic.code.toLowerCase().replace(/^..../, ' $&-'));
  await press('Continue');

  await press('Add friend');
  await press('Dominic, 4 day streak');
  await press('Remove friend');
  await press('Remove');

  expect(await screen.findByText('Learn with a friend')).toBeOnTheScreen();
  expect((await dominic.call(getFriendListCallable)).friends).toEqual([]);
  expect(phone.reportedErrors).toEqual([]);
});

test('blocking a friend hides them at once, offline too', async () => {
  const [dominic, account] = await Promise.all([createDominic(), createAccount()]);
  await account.call(addFriendCallable, { code: dominic.code });
  const phone = await openProfile(account);
  await press('Dominic, 4 day streak');
  phone.setOnline(false);

  await press('Block Dominic');
  await press('Block');

  expect(await screen.findByText('Learn with a friend')).toBeOnTheScreen();
});

test('scanning a friend’s QR code asks before adding them', async () => {
  const dominic = await createDominic();
  await openProfile(await createAccount());

  await scanLink(`https://ambo.example/friend/${dominic.code}`);
  await press('Add friend');

  expect(await screen.findByRole('button', { name: 'Dominic, 4 day streak' })).toBeOnTheScreen();
});

test('scanning a group’s QR code from Profile opens its Join preview', async () => {
  const code = await writeInviteCode(await writeGroup(await createUser()));
  await openProfile(await createAccount());

  await scanLink(`https://ambo.example/join/${code}`);

  expect(await screen.findByRole('button', { name: 'Request to join' })).toBeOnTheScreen();
});

test('a friend link shows who it is, and declining adds nobody', async () => {
  const dominic = await createDominic();
  await launchSignedIn(await createAccount());

  openRoute(`/friend/${dominic.code}`);
  expect(await screen.findByRole('heading', { name: 'Dominic' })).toBeOnTheScreen();
  await press('Not now');

  expect((await dominic.call(getFriendListCallable)).friends).toEqual([]);
});

test('the user’s own code, a repeat and a malformed code each get their outcome', async () => {
  const [dominic, account] = await Promise.all([createDominic(), createAccount()]);
  await account.call(addFriendCallable, { code: dominic.code });
  const { code: ownCode } = await account.call(getFriendListCallable);
  await launchSignedIn(account);

  for (const [code, outcome] of [
    [ownCode, 'That’s you'],
    [dominic.code, 'You’re already friends.'],
    ['nonsense-code', 'Code not found'],
  ]) {
    openRoute(`/add-friend/${code}`);
    expect(await screen.findByText(outcome)).toBeOnTheScreen();
  }
});

test('My QR holds a link with the current code, also after a replacement and an offline restart', async () => {
  const dominic = await createDominic();
  const phone = await openProfile(dominic);
  await press('My QR');
  await press('Get a new code');
  await press('Replace code');
  await screen.findByText('Get a new code');
  const { code } = await dominic.call(getFriendListCallable);

  phone.setOnline(false);
  await launchApp(phone);
  await press('Profile', 'tab');
  await press('My QR');

  expect(code).not.toBe(dominic.code);
  await waitFor(() => screen.UNSAFE_getByProps({ value: `https://ambo.example/friend/${code}` }));
});

test('after sign-out the next user sees nothing of the last', async () => {
  const [dominic, nextAccount] = await Promise.all([
    createDominic(),
    createAccount({ displayName: 'Clare' }),
  ]);
  const account = await createAccount({ ...PLUS, ...completeLessons(3), theme: 'dark', textSize: 'largest' });
  await account.call(addFriendCallable, { code: dominic.code });
  await writeGroup(dominic.uid, [account.uid]);
  const databaseName = account.loginId;
  const phone = await openProfile(account, { databaseName });
  phone.billing.setSubscription({ buyerId: account.uid, expiresAt: PLUS.plusExpiresAt.getTime() });
  await screen.findByText('Dominic');
  const database = await openDatabase(databaseName);
  const dumpDatabase = async () =>
    JSON.stringify(await database.run((connection) => connection.getAllAsync('SELECT * FROM documents', [])));
  await waitUntil(async () => expect(await dumpDatabase()).toContain('St. Anne Parish'));

  await press('Sign out');
  await press('Yes, sign out');
  phone.loginId = nextAccount.loginId;
  await press('Continue with Google');
  await press('Profile', 'tab');

  expect(await screen.findByText('Learn with a friend')).toBeOnTheScreen();
  for (const name of [
    'Theme, System',
    'Text size, Default',
    'Subscription, Free',
    'Progress by chapter, 0 of 64',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(await dumpDatabase()).not.toMatch(new RegExp(`${account.uid}|Monica|Dominic|St. Anne Parish`));
});
