import { screen } from '@testing-library/react-native';
import { OAuthProvider } from 'firebase/auth';
import { createAccount, writeUser } from '../../support/accounts';
import { launchApp, launchSignedIn, openRoute, press } from '../../support/app';
import { readDocument, writeDocument } from '../../support/database';
import { writeGroup } from '../../support/groups';
import { createPhone } from '../../support/phone';
import { waitUntil } from '../../support/waitUntil';

async function confirmTwice() {
  await press('Delete my account');
  await press('Continue');
  await press('Delete for good');
}

test('two confirmations close the account, and signing in again says why it is refused', async () => {
  const account = await createAccount();
  await launchSignedIn(account);
  openRoute('/settings/delete-account');
  expect(await screen.findByText(/cancel it in the App Store or Google Play/)).toBeOnTheScreen();
  await confirmTwice();
  await press('Continue with Google');

  expect(await screen.findByRole('alert', { name: /being deleted at your request/ })).toBeOnTheScreen();
  expect(await readDocument(`deletionRequests/${account.uid}`)).toMatchObject({ userId: account.uid });
});

test('a sole leader hands one group over and deletes another before the account can go', async () => {
  const [leader, member] = await Promise.all([createAccount(), createAccount()]);
  const parishId = await writeGroup(leader.uid, [member.uid]);
  const choirId = await writeGroup(leader.uid);
  await writeDocument(`groups/${choirId}`, { name: 'Choir' });
  await writeDocument(`groups/${parishId}/memberships/${member.uid}`, { sortName: 'monica' });
  await launchSignedIn(leader);
  openRoute('/settings/delete-account');
  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await press('Choose a new leader for St. Anne Parish');
  await press('Monica');
  await press('Make leader');
  await press('Delete Choir');
  await press('Delete for everyone');
  await confirmTwice();

  await screen.findByText('Continue with Google');
  expect(await readDocument(`groups/${parishId}/memberships/${member.uid}`)).toMatchObject({
    role: 'leader',
  });
  expect(await readDocument(`groups/${choirId}`)).toBeUndefined();
});

test('an Apple user who cancels Apple’s confirmation keeps the account', async () => {
  const phone = await createPhone();
  const getAppleAuthorizationCode = jest.fn(async () => null);
  const credential = new OAuthProvider('apple.com').credential({
    idToken: JSON.stringify({ sub: phone.loginId }),
  });
  const services = await phone.createServices({
    signInProvider: { methods: ['apple'], getCredential: async () => credential, getAppleAuthorizationCode },
  });
  await launchApp({ createServices: async () => services });
  await press('Continue with Apple');
  const uid = await waitUntil(() => services.firebase.auth.currentUser.uid);
  await writeUser(uid);
  await screen.findByText('Your journey');
  openRoute('/settings/delete-account');
  await confirmTwice();

  await waitUntil(() => expect(screen.queryByText('Delete for good')).toBeNull());
  expect(getAppleAuthorizationCode).toHaveBeenCalledTimes(1);
  expect(await readDocument(`deletionRequests/${uid}`)).toBeUndefined();
});

test('a suspended user who signs in is told so, and can sign out', async () => {
  const phone = await createPhone();
  phone.loginId = (await createAccount({ suspendedAt: new Date() })).loginId;
  await launchApp(phone);
  await press('Continue with Google');

  expect(await screen.findByText('Account suspended')).toBeOnTheScreen();
  expect(screen.getByText('help@ambo.example')).toBeOnTheScreen();
  await press('Sign out');
  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
});
