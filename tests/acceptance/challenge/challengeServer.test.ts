import { submitChallengeCallable, startChallengeCallable } from '@ambo/core/challenge/callables';
import { doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import {
  startChallenge,
  startPractice,
  submitChallenge,
  submitPractice,
} from '../../../functions/src/challenge';
import { startLesson, submitAttempt } from '../../../functions/src/learn';
import { completeLessons, createAccount, PLUS, writeUser } from '../../support/accounts';
import { getFirestoreAs, readCollection, readDocument } from '../../support/database';
import { createAnswers, createAttempt } from '../../support/lessons';
import { createServerContext } from '../../support/serverContext';

const MONDAY = '2026-03-09T12:00:00Z';
const TUESDAY = '2026-03-10T12:00:00Z';
const WEDNESDAY = '2026-03-11T12:00:00Z';
const getIds = (questions) => questions.map(({ id }) => id);

async function createLearner(fields: object = completeLessons(8)) {
  const uid = crypto.randomUUID();
  await writeUser(uid, { createdAt: new Date('2026-01-01'), ...fields });
  const call = (definition, now, input = {}) => definition.handle(createServerContext({ uid, now }), input);
  const start = (now, timeZone = 'UTC') => call(startChallenge, now, { timeZone });
  const submit = (now, { challengeDay, questions }, { correctCount = 5, ...overrides } = {}) =>
    call(submitChallenge, now, {
      challengeDay,
      answers: createAnswers(questions, correctCount),
      completedAt: Date.parse(now),
      timeZone: 'UTC',
      ...overrides,
    });
  /** Passes level 1 of lesson 1-1 but misses its fifth question. */
  async function missFifthQuestion(now) {
    const lesson = await call(startLesson, now, { lessonId: '1-1', level: 1, timeZone: 'UTC' });
    await call(submitAttempt, now, createAttempt(lesson, { correctCount: 4, completedAt: Date.parse(now) }));
  }
  return { uid, call, start, submit, missFifthQuestion };
}

describe('the Daily Challenge', () => {
  test('is unavailable until a lesson is completed', async () => {
    const { start } = await createLearner({});
    await expect(start(MONDAY)).rejects.toMatchObject({ code: 'challenge-unavailable' });
  });

  test('has the same five questions all day, even after another lesson', async () => {
    const { uid, start } = await createLearner();
    const morning = await start('2026-03-09T00:00:00Z');
    await writeUser(uid, completeLessons(30));

    expect(morning.questions).toHaveLength(5);
    expect(await start('2026-03-09T23:59:59Z')).toEqual(morning);
  });

  test('stores its result and is not a lesson start', async () => {
    const { uid, start, submit } = await createLearner();
    await submit(MONDAY, await start(MONDAY), { correctCount: 3 });

    expect(await readCollection(`users/${uid}/dailyChallengeResults`)).toEqual([
      { id: '2026-03-09', userId: uid, date: '2026-03-09', score: 60, talentsEarned: 5 },
    ]);
    expect(await readCollection(`users/${uid}/usagePeriods`)).toEqual([]);
  });

  test('awards once for two submissions at the same time', async () => {
    const account = await createAccount(completeLessons(1));
    const { challengeDay, questions } = await account.call(startChallengeCallable, { timeZone: 'UTC' });
    const submission = {
      challengeDay,
      answers: createAnswers(questions),
      completedAt: Date.now(),
      timeZone: 'UTC',
    };

    await Promise.all([1, 2].map(() => account.call(submitChallengeCallable, submission)));

    expect(await readDocument(`users/${account.uid}`)).toMatchObject({ talents: 15, streakCount: 1 });
  });

  test('gives no second challenge for a date when the time zone changes back and forth', async () => {
    const { uid, start, submit } = await createLearner(completeLessons(1));
    for (const timeZone of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
      await submit(MONDAY, await start(MONDAY, timeZone), { timeZone });
    }

    for (const timeZone of ['Pacific/Honolulu', 'Pacific/Kiritimati', 'UTC']) {
      await expect(start(MONDAY, timeZone)).rejects.toMatchObject({ code: 'challenge-completed' });
    }
    await expect(start(TUESDAY)).rejects.toMatchObject({ code: 'challenge-completed' });
    expect(await readDocument(`users/${uid}`)).toMatchObject({ talents: 20 });
  });

  test('counts for the day that it was finished when it syncs after a later one', async () => {
    const { start, submit } = await createLearner();
    const offlineChallenge = await start(MONDAY);
    await submit(TUESDAY, await start(TUESDAY));

    const learner = await submit(WEDNESDAY, offlineChallenge, { completedAt: Date.parse(MONDAY) });

    expect(learner).toMatchObject({ talents: 90, streakCount: 2, lastActiveDate: '2026-03-10' });
  });

  test('keeps the streak over a date that is skipped at the date line', async () => {
    const { start, submit } = await createLearner();
    await submit(MONDAY, await start(MONDAY, 'Pacific/Honolulu'), { timeZone: 'Pacific/Honolulu' });

    const timeZone = 'Pacific/Auckland';
    expect(await submit(TUESDAY, await start(TUESDAY, timeZone), { timeZone })).toMatchObject({
      streakCount: 3,
    });
  });

  test.each([
    ['a day that was not delivered', { challengeDay: '2026-03-08' }, 'not-found'],
    ['a submission that carries a score', { score: 100 }, 'invalid-input'],
  ])('refuses %s', async (_case, overrides, code) => {
    const { start, submit } = await createLearner();
    await expect(submit(MONDAY, await start(MONDAY), overrides)).rejects.toMatchObject({ code });
  });

  test('brings a missed question back first, until it is right on a later day', async () => {
    const { uid, start, submit, missFifthQuestion } = await createLearner();
    await missFifthQuestion(MONDAY);

    for (const now of [MONDAY, TUESDAY]) {
      const challenge = await start(now);
      expect(challenge.questions[0].id).toBe('1-1-q5');
      await submit(now, challenge);
    }
    expect((await readDocument(`users/${uid}/missedQuestions/all`)).missedDays).toEqual({});
  });

  test.each([
    [
      'write a result',
      (db, uid) => setDoc(doc(db, `users/${uid}/dailyChallengeResults/2026-03-09`), { score: 100 }),
    ],
    ['clear its scores', (db, uid) => updateDoc(doc(db, `users/${uid}`), { challengeScoreByDay: { x: 1 } })],
    [
      'write its questions',
      (db, uid) => setDoc(doc(db, `users/${uid}/dailyChallenges/2026-03-09`), { questions: [] }),
    ],
    ['read the missed questions', (db, uid) => getDoc(doc(db, `users/${uid}/missedQuestions/all`))],
  ])('does not let a client %s', async (_action, request) => {
    const { uid } = await createLearner();
    await expect(request(getFirestoreAs(uid), uid)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('Practice', () => {
  test.each([
    ['a free user', {}],
    ['a lapsed subscriber', { tier: 'plus', plusExpiresAt: new Date('2026-03-01') }],
  ])('is refused to %s', async (_user, fields) => {
    const { call } = await createLearner(fields);
    await expect(call(startPractice, MONDAY)).rejects.toMatchObject({ code: 'plus-required' });
  });

  test('asks the missed questions, clears them on a later day and earns nothing', async () => {
    const { uid, call, missFifthQuestion } = await createLearner(PLUS);
    await missFifthQuestion(MONDAY);
    const userBefore = await readDocument(`users/${uid}`);

    const { questions } = await call(startPractice, TUESDAY);
    const answers = createAnswers(questions);
    await call(submitPractice, TUESDAY, { answers, completedAt: Date.parse(TUESDAY), timeZone: 'UTC' });

    expect(getIds(questions)).toEqual(['1-1-q5']);
    expect(await call(startPractice, TUESDAY)).toEqual({ questions: [] });
    expect(await readDocument(`users/${uid}`)).toEqual(userBefore);
  });
});
