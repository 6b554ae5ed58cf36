import type { Scene } from '../scene';

/** Matches St. Anne's last message as seeded, and the one that the chat scenes send. */
const LAST_MESSAGE_PREVIEW = /: I can (bring the soup|come at five)/;

export const scenes: Scene[] = [
  {
    name: 'groups-member',
    login: 'learner',
    run: async ({ capture, press, openRoute, waitForText, setOnline }) => {
      await openRoute('/groups');
      await waitForText('Parish Council');
      await waitForText(LAST_MESSAGE_PREVIEW);
      await capture('list');
      await press(/^Parish Council/);
      await capture('withdraw');
      await press('Keep waiting');
      await press(/^St. Anne Parish/);
      await press('Group info');
      await waitForText('See and search all members');
      await capture('info');
      await press('Back');
      await press('Back');
      await setOnline(false);
      await capture('offline');
      await setOnline(true);
      await openRoute('/invite/P5RSH6CN');
      await waitForText('Request sent');
      await capture('pending');
      await openRoute('/group/parish-council');
      await waitForText('Waiting for approval');
      await capture('closed');
    },
  },
  {
    name: 'groups-leader',
    login: 'leader',
    run: async ({ capture, press, openRoute, waitForText, page }) => {
      await openRoute('/groups');
      await waitForText('2 requests to join');
      await waitForText(LAST_MESSAGE_PREVIEW);
      await capture('list');
      await press(/^St. Anne Parish/);
      await capture('group');
      await press(/^Manage/);
      await waitForText('coffee hour');
      await capture('manage');
      await press('Enlarge QR code');
      await capture('qr');
      await openRoute('/group/st-anne/manage');
      await waitForText('See and search all members');
      await page.getByText('Delete group').scrollIntoViewIfNeeded();
      await capture('settings');
      await press('Leave group');
      await capture('last-leader');
      await press('Choose a leader');
      await waitForText('Teresa M.');
      await capture('members');
      await press('Agnes.R');
      await capture('member-menu');
      await press('Make leader');
      await capture('promote');
      await openRoute('/group/st-anne/edit');
      await waitForText('Edit group');
      await capture('edit');
    },
  },
  {
    name: 'groups-join',
    login: 'plus',
    run: async ({ capture, press, openRoute, waitForText, page }) => {
      await openRoute('/groups');
      await press('Enter code');
      await page.getByLabel('Invite code').fill('p5rs');
      await press('Continue');
      await capture('code');
      await page.getByLabel('Invite code').fill('p5rs h6cn');
      await press('Continue');
      await waitForText('Request to join');
      await capture('preview');
      await openRoute('/invite/22222222');
      await waitForText('Invite not found');
      await capture('not-found');
      await openRoute('/scan');
      await waitForText('Enter invite code');
      await capture('scan');
      await openRoute('/create-group');
      await press(/^Create$/);
      await capture('create');
    },
  },
  {
    name: 'groups-camera',
    login: 'plus',
    run: async ({ capture, openRoute, waitForText, page }) => {
      // The browser has no camera, so a blank canvas supplies the picture.
      await page.context().grantPermissions(['camera']);
      await page.addInitScript(
        'navigator.mediaDevices.getUserMedia = async () => document.createElement("canvas").captureStream()',
      );
      await openRoute('/scan');
      await waitForText('Enter invite code');
      await capture('scan');
    },
  },
  {
    name: 'groups-empty',
    login: 'newcomer',
    run: async ({ capture, press, openRoute, waitForText, page, context }) => {
      await page.getByLabel('Display name').fill('Anna');
      for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
      await press('Begin');
      await waitForText('Your journey');
      await openRoute('/groups');
      await waitForText('Join or create a group');
      await capture('list');
      // Other scenes need this login without a profile.
      const { uid } = await context.auth.getUserByProviderUid('google.com', 'newcomer');
      await context.db.doc(`users/${uid}`).delete();
    },
  },
];
