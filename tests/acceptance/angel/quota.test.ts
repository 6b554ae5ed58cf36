import { clearAngelConversation } from '../../../functions/src/angel';
import { PLUS } from '../../support/accounts';
import { readAngelCount, readAngelMessages, scriptQuestion, writeAngelCount } from '../../support/angel';
import { readDocument, writeDocument } from '../../support/database';
import { createServerContext } from '../../support/serverContext';
import { ask, createUser } from './server';

const askNew = async (uid, options = {}, steps = []) =>
  ask(uid, (await scriptQuestion(steps)).input, options);

test('twenty concurrent questions with 10 left get 10 replies', async () => {
  const uid = await createUser();
  // On a day of its own, the burst does not lock the project's counter for other tests.
  const now = new Date('2031-03-03');

  const results = await Promise.allSettled(Array.from({ length: 20 }, () => askNew(uid, { now })));

  const refusals = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
  expect(refusals).toEqual(Array(10).fill('angel-limit-reached'));
  expect((await readAngelMessages(uid)).filter(({ role }) => role === 'angel')).toHaveLength(10);
  expect(await readAngelCount(uid, '2031-03')).toBe(10);
});

test.each([
  ['a free user', {}, 10],
  ['a Plus user', PLUS, 150],
  ['a user whose Plus has expired', { tier: 'plus', plusExpiresAt: new Date('2020-01-01') }, 10],
])('gives %s the last message of the month and no more', async (_name, fields, quota) => {
  const uid = await createUser(fields);
  await writeAngelCount(uid, quota - 1);

  await askNew(uid);

  await expect(askNew(uid)).rejects.toMatchObject({ code: 'angel-limit-reached' });
  expect(await readAngelCount(uid)).toBe(quota);
});

test('starts a new count at midnight UTC on the first of the month', async () => {
  const uid = await createUser();
  await writeAngelCount(uid, 10, '2031-01');

  await expect(askNew(uid, { now: '2031-01-31T23:59:59Z' })).rejects.toMatchObject({
    code: 'angel-limit-reached',
  });
  await askNew(uid, { now: '2031-02-01T00:00:00Z' });

  expect(await readAngelCount(uid, '2031-02')).toBe(1);
});

test('keeps the lesson starts that share the usage document', async () => {
  const uid = await createUser();
  await writeDocument(`users/${uid}/usagePeriods/2031-04`, { lessonStartsToday: 2 });

  await askNew(uid, { now: '2031-04-04' });

  expect(await readDocument(`users/${uid}/usagePeriods/2031-04`)).toMatchObject({
    lessonStartsToday: 2,
    angelCount: 1,
  });
});

test('neither answers nor counts a repeated request twice', async () => {
  const uid = await createUser();
  const { input, readRequests, waitForRequest, release } = await scriptQuestion([{ isHeld: true }]);

  const first = ask(uid, input);
  await waitForRequest();
  expect(await ask(uid, input)).toMatchObject([{ status: 'sending' }]);
  await release();
  const messages = await first;

  expect(await ask(uid, input)).toEqual(messages);
  expect(await readRequests()).toHaveLength(1);
  expect(await readAngelCount(uid)).toBe(1);
});

test('frees the message of a stalled call when its reservation expires, and drops its late reply', async () => {
  const uid = await createUser();
  await writeAngelCount(uid, 9, '2031-05');
  const stalled = await scriptQuestion([{ isHeld: true }]);
  const stalledCall = ask(uid, stalled.input, { now: '2031-05-05T12:00:00Z' });
  await stalled.waitForRequest();

  await expect(askNew(uid, { now: '2031-05-05T12:01:00Z' })).rejects.toMatchObject({
    code: 'angel-limit-reached',
  });
  expect(await askNew(uid, { now: '2031-05-05T12:01:16Z' })).toHaveLength(2);

  await stalled.release();
  expect(await stalledCall).toEqual([]);
  expect(await readAngelCount(uid, '2031-05')).toBe(10);
});

test('stores and counts nothing when the conversation is cleared during a call', async () => {
  const uid = await createUser();
  const { input, waitForRequest, release } = await scriptQuestion([{ isHeld: true }]);
  const call = ask(uid, input);
  await waitForRequest();

  await clearAngelConversation.handle(createServerContext({ uid }), {});
  await release();
  await call;

  expect(await readAngelMessages(uid)).toEqual([]);
  expect(await readAngelCount(uid)).toBe(0);
});

test('counts a failure toward the user’s daily cap', async () => {
  const uid = await createUser();
  const options = { now: '2031-06-06' };
  await writeDocument(`users/${uid}/rateLimits/askAngel`, { day: '2031-06-06', count: 29 });

  await expect(askNew(uid, options, [{ status: 500 }])).rejects.toMatchObject({ code: 'angel-unavailable' });

  await expect(askNew(uid, options)).rejects.toMatchObject({ code: 'rate-limited' });
});

test('counts a failure toward the project’s daily cap', async () => {
  const options = { now: '2031-07-07', model: { maxCallsPerDay: 1 } };
  await expect(askNew(await createUser(), options, [{ status: 500 }])).rejects.toThrow('no usable reply');
  const { input, readRequests } = await scriptQuestion();

  await expect(ask(await createUser(), input, options)).rejects.toMatchObject({ code: 'angel-unavailable' });

  expect(await readRequests()).toEqual([]);
});
