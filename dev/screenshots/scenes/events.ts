import { sendPush } from '../../../functions/src/push/sendPush';
import type { Context } from '../../../functions/src/runtime/definitions';
import type { Scene } from '../scene';

function waitForPushToken({ db }: Context, uid: string): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = db.doc(`users/${uid}`).onSnapshot((user) => {
      if (!user.get('pushTokens')?.length) return;
      unsubscribe();
      resolve();
    });
  });
}

export const scenes: Scene[] = [
  {
    name: 'events-member',
    login: 'learner',
    run: async ({ capture, press, openRoute, waitForText, setOnline, context }) => {
      await openRoute('/settings/notifications');
      await waitForText('Notifications are off');
      await capture('settings-off');
      await openRoute('/group/st-anne?tab=events');
      await press('Yes', 'radio');
      await waitForText('Want a reminder?');
      await capture('prompt');
      await press('Turn on notifications');
      await waitForText('Reminder 1 day before');
      await capture('upcoming');
      await press('Past', 'tab');
      await waitForText('Family Rosary');
      await waitForPushToken(context, 'learner');
      await sendPush(context, ['learner'], {
        kind: 'reminders',
        title: 'Parish supper',
        body: 'Starts in 1 hour · Parish hall',
        route: '/group/st-anne/events/supper',
        collapseId: 'sample',
      });
      await waitForText('Starts in 1 hour');
      await capture('past-with-push');
      await press('Starts in 1 hour');
      await waitForText('Agnes.R');
      await capture('details');
      await setOnline(false);
      await press('Maybe', 'radio');
      await capture('offline');
      await setOnline(true);
      await openRoute('/settings/notifications');
      await waitForText('Event reminders');
      await capture('settings-on');
      await openRoute('/group/sunday-choir?tab=announcements');
      await waitForText('No announcements yet');
      await capture('no-announcements');
    },
  },
  {
    name: 'events-leader',
    login: 'leader',
    run: async ({ capture, press, openRoute, waitForText }) => {
      await openRoute('/group/st-anne?tab=announcements');
      await waitForText('The food pantry');
      await capture('announcements');
      await press('Options for Adoration');
      await capture('announcement-menu');
      await press(/^Edit$/);
      await waitForText('Pin to the top');
      await capture('announcement-editor');
      await openRoute('/group/confirmation-class?tab=events');
      await waitForText('the gifts of the Holy Spirit');
      await capture('upcoming');
      await press('New event');
      await press('Create event');
      await capture('editor-error');
      await openRoute('/group/confirmation-class/events/class');
      await press('Event options');
      await press('Cancel event');
      await capture('cancel');
      await press('Cancel event');
      await waitForText(/^Cancelled$/);
      await capture('cancelled');
      await press('Event options');
      await press('Duplicate');
      await capture('duplicate');
    },
  },
];
