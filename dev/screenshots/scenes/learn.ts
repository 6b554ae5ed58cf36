import { answerQuestion, findShownQuestion } from '../answerQuestion';
import type { Scene, SceneTools } from '../scene';

async function takeQuiz(tools: SceneTools, isCorrect: boolean): Promise<void> {
  for (let index = 0; index < 5; index += 1) {
    const { type } = await findShownQuestion(tools);
    await answerQuestion(tools, isCorrect);
    await tools.capture(`${type}-${isCorrect ? 'right' : 'wrong'}`);
    await tools.press(/^(Continue|See results)$/);
  }
}

export const scenes: Scene[] = [
  {
    name: 'learn-welcome',
    run: async ({ capture, press, waitForText, page }) => {
      await waitForText('Continue with Google');
      await capture('start');
      await press('Continue with Google');
      await press('New user');
      await page.getByLabel('Display name').fill('anna@example.com');
      await press('Begin');
      await capture('name-error');
    },
  },
  {
    name: 'learn-map',
    login: 'learner',
    run: async ({ capture, press, openRoute, waitForText }) => {
      await capture('current');
      await press('Providence and Suffering');
      await capture('levels');
      await openRoute('/?lessonId=3-2');
      await waitForText('This lesson opens');
      await capture('locked');
      await openRoute('/');
      await press('Your rose window');
      await capture('window');
      await openRoute('/missing');
      await waitForText('This page isn’t here');
      await capture('not-found');
    },
  },
  {
    name: 'learn-lesson',
    login: 'plus',
    run: async (tools) => {
      const { capture, press, page } = tools;
      await press('Holy Communion, 0 of 3');
      await press('Start level 1');
      await press(/^Continue$/);
      await capture('card');
      await press(/^Close$/);
      await capture('leave');
      await press('Keep learning');
      while (!(await page.getByText('Start the quiz').isVisible())) {
        await press(/^(Continue)$/);
        await page.waitForTimeout(300);
      }
      await press('Start the quiz');
      await capture('question');
      await takeQuiz(tools, false);
      await tools.waitForText('Not there yet');
      await capture('failed');
      await press('Try the quiz again');
      await takeQuiz(tools, true);
      await page.waitForTimeout(600);
      await capture('passed');
    },
  },
];
