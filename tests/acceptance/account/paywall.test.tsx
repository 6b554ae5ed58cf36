import { formatDay } from '@ambo/core/common/days';
import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { unconnectedBilling } from '@/services/billing/unconnectedBilling';
import { createFakeBilling } from '../../../dev/app/fakeBilling';
import { createAccount } from '../../support/accounts';
import { launchSignedIn, openRoute, press } from '../../support/app';
import { setAppState } from '../../support/appState';
import { readDocument, writeDocument } from '../../support/database';
import { createUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

const EXPIRES_AT = new Date(2099, 5, 15).getTime();

async function openPaywall(serviceOverrides = {}) {
  const account = await createAccount();
  const phone = await launchSignedIn(account, serviceOverrides);
  openRoute('/paywall?reason=settings');
  return { phone, readTier: async () => (await readDocument(`users/${account.uid}`)).tier };
}

beforeEach(() => AppState.addEventListener.mockClear());

test('a purchase lifts the lesson limit and the Angel limit at once', async () => {
  const account = await createAccount();
  const today = formatDay(new Date());
  const writeUsage = (month, fields) =>
    writeDocument(`users/${account.uid}/usagePeriods/${month}`, { userId: account.uid, month, ...fields });
  await writeUsage(today.slice(0, 7), { lessonDay: today, lessonStartsToday: 3 });
  await writeUsage(new Date().toISOString().slice(0, 7), { angelCount: 10 });
  const phone = await launchSignedIn(account);
  phone.billing.setPurchaseStatus('purchased');
  await press('Angel', 'tab');
  await screen.findByText('0 left');
  await press('Learn', 'tab');
  await press('Made for God, 0 of 3 stars');
  await press('Start level 1');
  await screen.findByText(/You’ve started today’s 3 free lessons/);

  await press('Monthly, $4.99 a month', 'radio');
  await press('Subscribe');
  await screen.findByText('You have Plus');
  await press('Continue');

  await press('Angel', 'tab');
  expect(await screen.findByText('140 left')).toBeOnTheScreen();
  await press('Learn', 'tab');
  await press('Made for God, 0 of 3 stars');
  await press('Start level 1');
  await waitUntil(async () =>
    expect(await readDocument(`users/${account.uid}/usagePeriods/${today.slice(0, 7)}`)).toMatchObject({
      lessonStartsToday: 4,
    }),
  );
});

test('a cancelled or refused purchase and an empty restore each say so, and leave the tier free', async () => {
  const { phone, readTier } = await openPaywall();

  phone.billing.setPurchaseStatus('cancelled');
  await press('Subscribe');
  expect(await screen.findByText('Purchase cancelled. You weren’t charged.')).toBeOnTheScreen();
  phone.billing.setPurchaseStatus('refused');
  await press('Subscribe');
  expect(await screen.findByText(/The store declined the payment/)).toBeOnTheScreen();
  await press('Restore purchases');
  expect(await screen.findByText(/no current Plus subscription to restore/)).toBeOnTheScreen();

  expect(await readTier()).toBe('free');
});

test('a pending purchase starts Plus when the app returns to the foreground after its approval', async () => {
  const { phone, readTier } = await openPaywall();
  phone.billing.setPurchaseStatus('pending');
  await press('Subscribe');
  await screen.findByText(/waiting for approval/);
  expect(await readTier()).toBe('free');

  setAppState('background');
  phone.billing.approvePendingPurchase();
  setAppState('active');

  await waitUntil(async () => expect(await readTier()).toBe('plus'));
});

test('a purchase whose receipt did not reach the server completes when the connection returns', async () => {
  const { phone } = await openPaywall();
  phone.billing.setPurchaseStatus('purchased');
  await screen.findByText('$39.99 a year');
  phone.setOnline(false);
  await press('Subscribe');
  await screen.findByText(/couldn’t confirm it yet/);

  phone.setOnline(true);

  expect(await screen.findByText('You have Plus')).toBeOnTheScreen();
});

test('restoring another account’s subscription is refused with the reason', async () => {
  const { phone } = await openPaywall();
  phone.billing.setSubscription({ buyerId: await createUser(), expiresAt: EXPIRES_AT });

  await press('Restore purchases');

  expect(await screen.findByText('This subscription belongs to another Ambo account.')).toBeOnTheScreen();
});

test('a lapsed subscription shows when it ended, and a restore renews it', async () => {
  const account = await createAccount({ tier: 'plus', plusExpiresAt: new Date(2026, 0, 15) });
  const phone = await launchSignedIn(account);
  openRoute('/settings/subscription');
  await screen.findByText(/Plus ended on January 15, 2026/);
  phone.billing.setSubscription({ buyerId: account.uid, expiresAt: EXPIRES_AT });

  await press('Restore purchases');

  expect(await screen.findByText('Active until June 15, 2099')).toBeOnTheScreen();
});

test('with no store connected, the paywall says so and offers nothing to buy', async () => {
  await openPaywall({ billing: unconnectedBilling });

  expect(await screen.findByText(/no store is connected/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('the paywall shows a loading state until the store answers', async () => {
  const billing = createFakeBilling();
  let resolveProducts;
  const products = new Promise((resolve) => (resolveProducts = resolve));
  await openPaywall({ billing: { ...billing, getProducts: () => products } });
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  resolveProducts(await billing.getProducts());

  expect(await screen.findByText('$39.99 a year')).toBeOnTheScreen();
});

test('prices that failed to load can be requested again', async () => {
  const billing = createFakeBilling();
  jest.spyOn(billing, 'getProducts').mockRejectedValueOnce(new Error('The store is unavailable'));
  await openPaywall({ billing });
  await screen.findByText('Couldn’t get prices from the store.');

  await press('Try again');

  expect(await screen.findByText('$39.99 a year')).toBeOnTheScreen();
});

test('offline, the paywall says so and shows prices after a reconnect', async () => {
  const phone = await launchSignedIn(await createAccount());
  phone.setOnline(false);
  openRoute('/paywall?reason=settings');
  await screen.findByText(/You’re offline. Prices will show/);

  phone.setOnline(true);

  expect(await screen.findByText('$39.99 a year')).toBeOnTheScreen();
});
