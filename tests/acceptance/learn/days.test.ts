import { randomUUID } from 'node:crypto';
import { startLesson } from '../../../functions/src/learn/startLesson';
import { submitAttempt } from '../../../functions/src/learn/submitAttempt';
import { completeLessons, PLUS, writeUser } from '../../support/accounts';
import { createAttempt } from '../../support/lessons';
import { createServerContext } from '../../support/serverContext';

const LOS_ANGELES = 'America/Los_Angeles';

/** A learner who received lesson 1-1 at the start of 2027. Each call runs at a chosen server time. */
async function createLearner(userFields = {}) {
  const uid = randomUUID();
  await writeUser(uid, { ...completeLessons(8), ...userFields });
  const start = (lessonId, now, timeZone = LOS_ANGELES) =>
    startLesson.handle(createServerContext({ uid, now }), { lessonId, level: 1, timeZone });
  const lesson = await start('1-1', '2027-01-01T20:00Z');
  const finish = (now, { timeZone = LOS_ANGELES, phoneTime = now } = {}) =>
    submitAttempt.handle(
      createServerContext({ uid, now }),
      createAttempt(lesson, { timeZone, completedAt: Date.parse(phoneTime) }),
    );
  return { start, finish };
}

describe('the streak', () => {
  test('counts two lessons either side of UTC midnight as one day in Los Angeles', async () => {
    const { finish } = await createLearner();

    await finish('2027-01-10T23:30Z');

    expect(await finish('2027-01-11T00:30Z')).toMatchObject({ streakCount: 1, lastActiveDate: '2027-01-10' });
  });

  test('runs across the start of daylight saving time', async () => {
    const { finish } = await createLearner();

    await finish('2027-03-13T23:50-08:00');
    await finish('2027-03-14T12:00-07:00');

    expect(await finish('2027-03-15T00:10-07:00')).toMatchObject({ streakCount: 3 });
  });

  test('counts the 25 hours at the end of daylight saving time as one day', async () => {
    const { finish } = await createLearner();

    await finish('2027-11-06T12:00-07:00');
    await finish('2027-11-07T00:10-07:00');

    expect(await finish('2027-11-07T23:50-08:00')).toMatchObject({
      streakCount: 2,
      lastActiveDate: '2027-11-07',
    });
  });

  test('survives the date that a flight west over the date line skips', async () => {
    const { finish } = await createLearner();

    await finish('2027-02-01T20:00-08:00');

    const learner = await finish('2027-02-03T09:00+11:00', { timeZone: 'Australia/Sydney' });
    expect(learner).toMatchObject({ streakCount: 3, lastActiveDate: '2027-02-03' });
  });

  test('resets when a traveler misses a whole day in both zones', async () => {
    const { finish } = await createLearner();

    await finish('2027-02-01T20:00-08:00');

    expect(await finish('2027-02-04T09:00+11:00', { timeZone: 'Australia/Sydney' })).toMatchObject({
      streakCount: 1,
    });
  });

  test('does not move backward when a flight repeats a date', async () => {
    const { finish } = await createLearner();

    await finish('2027-02-01T09:00+13:00', { timeZone: 'Pacific/Auckland' });
    await finish('2027-02-02T09:00+13:00', { timeZone: 'Pacific/Auckland' });

    const learner = await finish('2027-02-01T22:00-10:00', { timeZone: 'Pacific/Honolulu' });
    expect(learner).toMatchObject({ streakCount: 2, lastActiveDate: '2027-02-02' });
  });

  test('uses server time when the phone clock is fast', async () => {
    const { finish } = await createLearner();

    expect(await finish('2027-01-10T20:00Z', { phoneTime: '2027-06-01T20:00Z' })).toMatchObject({
      lastActiveDate: '2027-01-10',
    });
  });

  test('dates no activity before the delivery of its lesson', async () => {
    const { finish } = await createLearner();

    expect(await finish('2027-01-02T20:00Z', { phoneTime: '2020-01-01T20:00Z' })).toMatchObject({
      activeDates: ['2027-01-01'],
    });
  });

  test('is repaired when a second phone syncs earlier days late', async () => {
    const { finish } = await createLearner();
    await finish('2027-01-05T20:00Z');
    await finish('2027-01-08T20:00Z');

    await finish('2027-01-08T21:00Z', { phoneTime: '2027-01-06T20:00Z' });

    const learner = await finish('2027-01-08T21:00Z', { phoneTime: '2027-01-07T20:00Z' });
    expect(learner).toMatchObject({ streakCount: 4, lastActiveDate: '2027-01-08' });
  });
});

describe('after three lesson starts on 31 January in Los Angeles', () => {
  const LIMIT_REACHED = { code: 'lesson-limit-reached' };

  async function createLearnerAtLimit(userFields = {}) {
    const learner = await createLearner(userFields);
    for (const lessonId of ['1-2', '1-3', '1-4']) await learner.start(lessonId, '2027-01-31T10:00-08:00');
    return learner;
  }

  test('refuses a fourth, although the UTC month has changed', async () => {
    const { start } = await createLearnerAtLimit();

    await expect(start('1-5', '2027-01-31T23:59-08:00')).rejects.toMatchObject(LIMIT_REACHED);
  });

  test('allows another at local midnight', async () => {
    const { start } = await createLearnerAtLimit();

    expect(await start('1-5', '2027-02-01T00:00-08:00')).toMatchObject({ id: '1-5' });
  });

  test('refuses a fourth from a zone where it is still 30 January', async () => {
    const { start } = await createLearner();
    for (const lessonId of ['1-2', '1-3', '1-4']) await start(lessonId, '2027-01-31T00:30-08:00');

    await expect(start('1-5', '2027-01-31T00:40-08:00', 'Pacific/Honolulu')).rejects.toMatchObject(
      LIMIT_REACHED,
    );
  });

  test('lets the learner resume an unfinished lesson', async () => {
    const { start } = await createLearnerAtLimit();

    expect(await start('1-4', '2027-01-31T11:00-08:00')).toMatchObject({ id: '1-4' });
  });

  test('still accepts a quiz that was taken offline', async () => {
    const { finish } = await createLearnerAtLimit();

    expect(await finish('2027-01-31T11:00-08:00')).toMatchObject({ streakCount: 1 });
  });

  test('allows a fourth with Plus', async () => {
    const { start } = await createLearnerAtLimit(PLUS);

    expect(await start('1-5', '2027-01-31T11:00-08:00')).toMatchObject({ id: '1-5' });
  });
});
