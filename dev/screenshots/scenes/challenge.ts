import { formatDay } from '@ambo/core/common/days';
import { LESSONS } from '@ambo/core/learn/catalog';
import type { Question } from '@ambo/core/learn/lesson';
import { loadLesson, loadQuestions } from '../../../functions/src/learn/loadLesson';
import { answerQuestion } from '../answerQuestion';
import type { Scene, SceneTools } from '../scene';

function findLongest<Item>(items: Item[], getText: (item: Item) => string): Item {
  return items.reduce((longest, item) => (getText(item).length > getText(longest).length ? item : longest));
}

async function answerQuestions(tools: SceneTools, outcomes: boolean[]): Promise<void> {
  for (const isCorrect of outcomes) {
    await answerQuestion(tools, isCorrect);
    await tools.press(/^(Continue|See results)$/);
  }
}

/** Runs `run` with the Plus user at the lesson of `lessonIndex`, then restores their progress. */
async function runAtLesson(tools: SceneTools, lessonIndex: number, run: () => Promise<void>): Promise<void> {
  const user = await tools.context.db.doc('users/plus').get();
  const masteryByLessonId = Object.fromEntries(LESSONS.slice(0, lessonIndex).map(({ id }) => [id, 1]));
  await user.ref.update({ masteryByLessonId });
  await tools.openRoute(`/?lessonId=${LESSONS[lessonIndex]?.id}`);
  await tools.press('Start level 1');
  await run();
  await user.ref.update({ masteryByLessonId: user.get('masteryByLessonId') });
}

async function readCards({ page, press }: SceneTools, titles: string[]): Promise<void> {
  for (const title of titles) {
    await page.getByRole('heading', { name: title, exact: true }).last().waitFor();
    await press(/^(Continue|Start the quiz)$/);
  }
}

function createCelebrationScene(name: string, lessonId: string): Scene {
  return {
    name,
    login: 'plus',
    run: (tools) =>
      runAtLesson(
        tools,
        LESSONS.findIndex(({ id }) => id === lessonId),
        async () => {
          await readCards(
            tools,
            (await loadLesson(lessonId)).cards.map(({ title }) => title),
          );
          await answerQuestions(tools, [true, true, true, true, true]);
          await tools.page.waitForTimeout(900);
          await tools.capture('results');
        },
      ),
  };
}

async function captureTopAndBottom({ page, capture }: SceneTools, name: string): Promise<void> {
  await capture(`${name}-top`);
  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, 5000);
  await capture(`${name}-bottom`);
}

export const scenes: Scene[] = [
  {
    name: 'challenge-daily',
    login: 'learner',
    run: async (tools) => {
      const { capture, press, setOnline, waitForText } = tools;
      await press('Liturgical color');
      await capture('liturgy');
      await tools.openRoute('/');
      await waitForText('Daily Challenge');
      await capture('ready');
      await setOnline(false);
      await press('Daily Challenge');
      await capture('offline');
      await setOnline(true);
      await answerQuestions(tools, [true, false]);
      await press(/^Close$/);
      await capture('in-progress');
      await press('Daily Challenge');
      await answerQuestions(tools, [true, true, true]);
      await capture('results');
      await press('Back to the journey');
      await capture('done');
      await press('day streak');
      await capture('streak');
    },
  },
  {
    name: 'challenge-practice',
    login: 'plus',
    run: async (tools) => {
      const { capture, press, context, waitForText } = tools;
      await press('Practice');
      await waitForText('Nothing to practice');
      await capture('empty');
      await press('Back to the journey');
      const questions = await loadQuestions(LESSONS.map(({ id }) => id));
      const getTexts = [
        ({ prompt }: Question) => prompt,
        ({ options }: Question) => findLongest(options, String),
      ];
      // Practice asks the oldest miss first, which fixes the order.
      const missedDays = Object.fromEntries(
        getTexts.map((getText, index) => [
          findLongest(questions, getText).id,
          formatDay(new Date(2020, 0, index + 1)),
        ]),
      );
      await context.db.doc('users/plus/missedQuestions/all').set({ userId: 'plus', missedDays });
      await press('Practice');
      for (const name of ['longest-prompt', 'longest-option']) {
        await waitForText(/^Check$/);
        await captureTopAndBottom(tools, name);
        await answerQuestion(tools, false);
        await capture(`${name}-checked`);
        await press(/^(Continue|See results)$/);
      }
      await capture('results');
    },
  },
  {
    name: 'challenge-longest-card',
    login: 'plus',
    run: async (tools) => {
      const lessons = await Promise.all(LESSONS.map(({ id }) => loadLesson(id)));
      const lesson = findLongest(lessons, ({ cards }) => findLongest(cards, ({ text }) => text).text);
      const cardIndex = lesson.cards.indexOf(findLongest(lesson.cards, ({ text }) => text));
      await runAtLesson(tools, lessons.indexOf(lesson), async () => {
        await readCards(
          tools,
          lesson.cards.slice(0, cardIndex).map(({ title }) => title),
        );
        await captureTopAndBottom(tools, 'card');
        await tools.press('Report a mistake');
        await tools.capture('report');
      });
    },
  },
  createCelebrationScene('challenge-chapter', '1-8'),
  createCelebrationScene('challenge-course', '8-8'),
];
