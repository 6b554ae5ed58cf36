import { getUtcMonth } from '@ambo/core/angel/quota';
import type { Scene, SceneTools } from '../scene';

async function sendQuestion({ page, press }: SceneTools, text: string): Promise<void> {
  await page.getByLabel('Ask about the faith').fill(text);
  await press(/^Send$/);
}

export const scenes: Scene[] = [
  {
    name: 'angel-first',
    login: 'leader',
    run: async (tools) => {
      const { capture, press, waitForText, page } = tools;
      await press('Angel', 'tab');
      await waitForText('Peace be with you');
      await capture('greeting');
      await press('Is the Eucharist really Jesus?');
      await waitForText('Your questions leave Ambo');
      await capture('consent');
      await page.route('**/ambo-askAngel', (route) => capture('typing').then(() => route.abort()), {
        times: 1,
      });
      await press('Agree and ask');
      await waitForText('No reply.');
      await capture('failed');
      await sendQuestion(tools, 'i dont want to be here anymore');
      await waitForText('Talk to someone now');
      await capture('crisis');
      await press('Talk to someone now');
      await capture('help');
    },
  },
  {
    name: 'angel-conversation',
    login: 'learner',
    run: async ({ capture, press, waitForText, openRoute, setOnline, context }) => {
      await press('Angel', 'tab');
      await waitForText('Related lesson');
      await capture('reply');
      await press('Report reply');
      await capture('report');
      await openRoute('/angel?lessonId=2-5&cardTitle=Messengers and guardians');
      await waitForText('Related lesson');
      await capture('topic');
      await press('Angel options');
      await capture('menu');
      await press('Angel and your privacy');
      await waitForText('Send my questions');
      await capture('privacy');
      const usage = context.db.doc(`users/learner/usagePeriods/${getUtcMonth(context.now)}`);
      await usage.update({ angelCount: 10 });
      await openRoute('/angel');
      await waitForText('0 left');
      await capture('limit');
      await usage.update({ angelCount: 1 });
      await waitForText('9 left');
      await setOnline(false);
      await waitForText("You're offline");
      await capture('offline');
    },
  },
  {
    name: 'angel-library',
    login: 'plus',
    run: async ({ capture, press, waitForText, page }) => {
      await press('Angel', 'tab');
      await press('Search the Library');
      await waitForText('Browse by chapter');
      await capture('chapters');
      const searchField = page.getByLabel('What would you like to know?');
      await searchField.fill('can i eat before mass');
      await waitForText('How do I receive Communion');
      await capture('results');
      await press('How do I receive Communion');
      await capture('entry');
      await searchField.fill('zzzzzzzz');
      await waitForText('Nothing found');
      await capture('empty');
    },
  },
];
