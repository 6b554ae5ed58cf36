import { SAMPLE_FRIEND_CODE } from '../../server/seed/seedFriends';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'account-profile',
    login: 'learner',
    run: async ({ capture, press, waitForText, page }) => {
      await press('Profile', 'tab');
      await waitForText('Agnes.R');
      await capture('top');
      await page.getByText('Sign out').scrollIntoViewIfNeeded();
      await capture('settings');
      for (const [row, name] of Object.entries({
        Theme: 'theme',
        'Text size': 'text-size',
        Subscription: 'subscription',
        About: 'about',
      })) {
        await press(row);
        await capture(name);
        await press(/^Back$/);
      }
      await press('Sign out');
      await capture('sign-out');
      await press('Cancel');
      await press('Edit display name');
      await page.getByRole('textbox', { name: 'Display name' }).fill('monica@example.com');
      await press('Save');
      await capture('name-error');
    },
  },
  {
    name: 'account-friends',
    login: 'plus',
    run: async ({ capture, press, waitForText, openRoute }) => {
      await press('Profile', 'tab');
      await press('All friends');
      await capture('list');
      await press('Mr. Leo');
      await capture('friend');
      await press('Remove friend');
      await capture('remove');
      await press('Cancel');
      await press('My QR');
      await capture('my-qr');
      await press('Get a new code');
      await capture('replace');
      await openRoute(`/friend/${SAMPLE_FRIEND_CODE}`);
      await waitForText('Add as a friend?');
      await capture('add');
      await openRoute('/add-friend/22222222');
      await waitForText('Code not found');
      await capture('not-found');
    },
  },
  {
    name: 'account-empty',
    login: 'leader',
    run: async ({ capture, press, waitForText, setOnline, openRoute, context }) => {
      const user = context.db.doc('users/leader');
      await user.update({ displayName: 'Maximilian Maria Kolbe_1', blockedUserIds: ['learner', 'plus'] });
      await setOnline(false);
      await press('Profile', 'tab');
      await waitForText('Your friends will show');
      await capture('offline');
      await press('My QR');
      await capture('my-qr-offline');
      await setOnline(true);
      await openRoute('/profile');
      await waitForText('Learn with a friend');
      await capture('no-friends');
      await user.update({ displayName: 'Dominic', blockedUserIds: [] });
    },
  },
  {
    name: 'account-prices',
    login: 'leader',
    run: async ({ capture, press, waitForText, setOnline, openRoute }) => {
      await openRoute('/paywall?productsFault=hang');
      await waitForText('Unlimited lessons');
      await capture('loading');
      await openRoute('/paywall?productsFault=error');
      await waitForText('Couldn’t get prices');
      await capture('error');
      await openRoute('/profile');
      await waitForText('Progress by chapter');
      await setOnline(false);
      await press('Practice');
      await waitForText('Prices will show');
      await capture('offline');
      await setOnline(true);
    },
  },
  {
    name: 'account-paywall',
    login: 'leader',
    run: async ({ capture, press, waitForText, openRoute, context }) => {
      await openRoute('/paywall?reason=lessons');
      await waitForText('$39.99');
      await capture('offer');
      await press('Subscribe');
      await press('Refuse the payment');
      await capture('refused');
      await press('Subscribe');
      await press('Leave pending');
      await capture('pending');
      await openRoute('/paywall?reason=angel');
      await press('Subscribe');
      await press(/^Pay$/);
      await waitForText('You have Plus');
      await capture('success');
      const user = context.db.doc('users/leader');
      await user.update({ plusExpiresAt: context.now });
      await openRoute('/settings/subscription');
      await waitForText('Plus ended on');
      await capture('lapsed');
      await user.update({ tier: 'free', plusExpiresAt: null });
    },
  },
];
