import { loadLesson } from '../../../functions/src/learn/loadLesson';
import type { Scene } from '../scene';

const GROUP_ROUTE = '/group/confirmation-class';

export const scenes: Scene[] = [
  {
    name: 'study-leader',
    login: 'leader',
    run: async ({ capture, openRoute, page, press, waitForText }) => {
      await openRoute(`${GROUP_ROUTE}?tab=study`);
      await waitForText('8 of 8 completed');
      await capture('tab');
      await press(/^Confirmation Due/);
      await waitForText('Not yet');
      await capture('under-way');
      await press('Assignment options');
      await press('Withdraw assignment');
      await capture('withdraw');
      await openRoute(`${GROUP_ROUTE}/assignment/made-for-god`);
      await waitForText((await loadLesson('1-1')).questions[1]?.prompt ?? '');
      await capture('summary');
      await openRoute(`${GROUP_ROUTE}/assign`);
      await waitForText('Ways of Knowing God');
      await capture('picker');
      await page.getByLabel('Find a lesson').fill('real presence');
      await press('The Real Presence');
      await capture('form');
      await openRoute('/group/st-anne?tab=study');
      await waitForText('No lessons assigned');
      await capture('empty');
    },
  },
  {
    name: 'study-member',
    login: 'learner',
    run: async ({ capture, openRoute, press, waitForText }) => {
      await waitForText('Assigned: Confirmation');
      await capture('learn');
      await press('Assigned: Confirmation');
      await capture('sheet');
      await openRoute(`${GROUP_ROUTE}?tab=study`);
      await waitForText('Under way');
      await capture('tab');
      await press(/^Confirmation Due/);
      await capture('assignment');
      await openRoute(`${GROUP_ROUTE}/assignment/missing`);
      await waitForText('was withdrawn');
      await capture('withdrawn');
    },
  },
];
