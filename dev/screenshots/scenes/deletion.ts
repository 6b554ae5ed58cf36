import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'deletion-request',
    login: 'learner',
    run: async ({ capture, openRoute, press, waitForText }) => {
      await openRoute('/settings/delete-account');
      await waitForText('What deleting means');
      await capture('effects');
      await press('Delete my account');
      await capture('first-confirmation');
      await press('Continue');
      await capture('second-confirmation');
    },
  },
  {
    name: 'deletion-sole-leader',
    login: 'leader',
    run: async ({ capture, openRoute, press, waitForText }) => {
      await openRoute('/settings/delete-account');
      await waitForText('First, hand over your groups');
      await capture('groups');
      await press('Choose a new leader');
      await waitForText('Agnes');
      await capture('members');
      await press('Agnes');
      await capture('promotion');
    },
  },
  {
    name: 'deletion-suspended',
    login: 'plus',
    run: async ({ capture, context, waitForText }) => {
      const user = context.db.doc('users/plus');
      await user.update({ suspendedAt: context.now });
      await waitForText('Account suspended');
      await capture('message');
      await user.update({ suspendedAt: null });
    },
  },
];
