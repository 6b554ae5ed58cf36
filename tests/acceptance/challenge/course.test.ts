import {
  reportMistakeCallable,
  startLessonCallable,
  submitAttemptCallable,
} from '@ambo/core/learn/callables';
import { LESSONS } from '@ambo/core/learn/catalog';
import { startLesson, submitAttempt } from '../../../functions/src/learn';
import { createAccount, PLUS } from '../../support/accounts';
import { readCollection, readDocument } from '../../support/database';
import { createAttempt, readLessonFile } from '../../support/lessons';
import { createServerContext } from '../../support/serverContext';

test('a Plus user masters all 192 levels by the callables and ends at 1,920 talents', async () => {
  const account = await createAccount(PLUS);

  for (const { id: lessonId } of LESSONS) {
    for (const level of [1, 2, 3]) {
      const lesson = await account.call(startLessonCallable, { lessonId, level, timeZone: 'UTC' });
      await account.call(submitAttemptCallable, createAttempt(lesson, { level }));
    }
  }

  const user = await readDocument(`users/${account.uid}`);
  expect(user.talents).toBe(1920);
  expect(Object.values(user.masteryByLessonId)).toEqual(Array(64).fill(3));
}, 400_000);

test('an attempt on the older version of a corrected lesson is graded by its own key', async () => {
  const account = await createAccount();
  const context = createServerContext({ uid: account.uid });
  const input = { lessonId: '1-1', level: 1, timeZone: 'UTC' };
  const olderFile = readLessonFile('1-1');
  for (const question of olderFile.questions) question.answer = ['The answer before the correction'];
  // The handlers in this process serve the older file, and the Functions emulator the corrected one.
  jest.doMock('../../../content/lessons/1-1.json', () => olderFile);
  const olderLesson = await startLesson.handle(context, input);
  jest.dontMock('../../../content/lessons/1-1.json');

  const correctedLesson = await account.call(startLessonCallable, input);
  const learner = await submitAttempt.handle(context, createAttempt(olderLesson));

  expect(correctedLesson.version).not.toBe(olderLesson.version);
  expect(learner).toMatchObject({ talents: 10, masteryByLessonId: { '1-1': 1 } });
});

describe('a report of a mistake', () => {
  const { cards, questions } = readLessonFile('2-5');

  test.each([
    ['2-5-c2', cards[1].text],
    ['2-5-q11', questions[10].prompt],
  ])('in %s is stored with the text that the server holds', async (contentId, text) => {
    const account = await createAccount();
    await account.call(reportMistakeCallable, { contentId, reason: 'wording', note: 'A typo' });

    const reports = (await readCollection('reports')).filter(({ reporterId }) => reporterId === account.uid);
    expect(reports).toMatchObject([
      { kind: 'content', subjectId: contentId, text, reason: 'wording', note: 'A typo', status: 'open' },
    ]);
  });

  test.each([
    ['2-5-q99', 'not-found'],
    ['9-1-c1', 'invalid-input'],
  ])('in %s is refused as %s', async (contentId, code) => {
    const account = await createAccount();
    await expect(
      account.call(reportMistakeCallable, { contentId, reason: 'wording', note: 'A typo' }),
    ).rejects.toMatchObject({
      code,
    });
  });
});
