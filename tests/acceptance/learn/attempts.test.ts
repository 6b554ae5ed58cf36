import { createProfileCallable } from '@ambo/core/account/callables';
import { startLessonCallable, submitAttemptCallable } from '@ambo/core/learn/callables';
import { completeLessons, createAccount, createAuthAccount } from '../../support/accounts';
import { readDocument } from '../../support/database';
import { createAttempt } from '../../support/lessons';

const PROFILE = {
  displayName: 'Monica',
  isAgeConfirmed: true,
  hasConsented: true,
  theme: 'system',
  textSize: 'default',
};

async function startFirstLesson(userFields = {}) {
  const account = await createAccount(userFields);
  const lesson = await account.call(startLessonCallable, { lessonId: '1-1', level: 1, timeZone: 'UTC' });
  return { ...account, lesson, submit: (attempt) => account.call(submitAttemptCallable, attempt) };
}

test('earns talents once for an attempt that is sent twice', async () => {
  const { lesson, submit } = await startFirstLesson();
  const attempt = createAttempt(lesson);

  await submit(attempt);

  expect(await submit(attempt)).toMatchObject({ talents: 10, masteryByLessonId: { '1-1': 1 } });
});

test('earns talents once when two phones pass the same level at once', async () => {
  const { uid, lesson, submit } = await startFirstLesson();

  await Promise.all([submit(createAttempt(lesson)), submit(createAttempt(lesson))]);

  expect(await readDocument(`users/${uid}`)).toMatchObject({ talents: 10 });
});

test('earns a streak day and nothing else for 60%', async () => {
  const { lesson, submit } = await startFirstLesson();

  const learner = await submit(createAttempt(lesson, { correctCount: 3 }));

  expect([learner.talents, learner.masteryByLessonId, learner.streakCount]).toEqual([0, {}, 1]);
});

test('keeps the higher mastery when a lower level syncs late', async () => {
  const { lesson, submit } = await startFirstLesson({ masteryByLessonId: { '1-1': 3 }, talents: 30 });

  expect(await submit(createAttempt(lesson))).toMatchObject({ talents: 30, masteryByLessonId: { '1-1': 3 } });
});

test('refuses an attempt that carries a score', async () => {
  const { lesson, submit } = await startFirstLesson();

  await expect(submit(createAttempt(lesson, { correctCount: 0, score: 100 }))).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('refuses an attempt that skips a level', async () => {
  const { lesson, submit } = await startFirstLesson();

  await expect(submit(createAttempt(lesson, { level: 2 }))).rejects.toMatchObject({ code: 'level-locked' });
});

test('refuses an attempt at a lesson that was not delivered to the caller', async () => {
  const { submit } = await startFirstLesson();
  const advancedAccount = await createAccount(completeLessons(1));
  const lockedLesson = await advancedAccount.call(startLessonCallable, {
    lessonId: '1-2',
    level: 1,
    timeZone: 'UTC',
  });

  await expect(submit(createAttempt(lockedLesson))).rejects.toMatchObject({ code: 'lesson-not-started' });
});

test.each([
  ['a locked lesson', { lessonId: '2-1' }, 'lesson-locked'],
  ['a skipped level', { level: 3 }, 'level-locked'],
  ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 'invalid-input'],
])('refuses to start with %s', async (_name, input, code) => {
  const { call } = await createAccount(completeLessons(7));

  await expect(
    call(startLessonCallable, { lessonId: '1-1', level: 1, timeZone: 'UTC', ...input }),
  ).rejects.toMatchObject({ code });
});

test.each([
  ['an e-mail address as the name', { displayName: 'anna@example.com' }],
  ['no age confirmation', { isAgeConfirmed: false }],
  ['a tier', { tier: 'plus' }],
])('refuses a profile with %s', async (_name, input) => {
  const { call } = await createAuthAccount();

  await expect(call(createProfileCallable, { ...PROFILE, ...input })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('keeps progress when the profile is created again', async () => {
  const { call } = await createAccount(completeLessons(2));

  expect(await call(createProfileCallable, PROFILE)).toMatchObject({ talents: 20 });
});
