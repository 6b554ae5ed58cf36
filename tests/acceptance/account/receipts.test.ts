import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { createFakeReceipt } from '../../../dev/fakeReceipt';
import { LOCAL_PROVIDER_NAME } from '../../../dev/functions/devLanguageModel';
import { askAngel } from '../../../functions/src/angel/askAngel';
import { unconnectedPurchaseVerifier } from '../../../functions/src/billing/purchaseVerifier';
import { redeemReceipt } from '../../../functions/src/billing/redeemReceipt';
import { startLesson } from '../../../functions/src/learn/startLesson';
import { completeLessons } from '../../support/accounts';
import { getFirestoreAs, readDocument, writeDocument } from '../../support/database';
import { createServerContext } from '../../support/serverContext';
import { createUser } from '../../support/users';

const NOW = new Date('2030-03-10T12:00:00Z');
const EXPIRES_AT = Date.parse('2030-04-10T12:00:00Z');

function redeem(uid, receipt, options = {}) {
  return redeemReceipt.handle(createServerContext({ uid, now: NOW, ...options }), { receipt });
}

async function readTier(uid) {
  const { tier, plusExpiresAt } = await readDocument(`users/${uid}`);
  return { tier, expiresAt: plusExpiresAt?.toDate().toISOString() };
}

describe('a client', () => {
  test.each([{ tier: 'plus' }, { plusExpiresAt: new Date('2100-01-01') }, { theme: 'dark', tier: 'plus' }])(
    'cannot write %j to its own user document',
    async (fields) => {
      const uid = await createUser();

      await expect(updateDoc(doc(getFirestoreAs(uid), 'users', uid), fields)).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );

  test('cannot create its user document with a tier', async () => {
    const uid = randomUUID();

    await expect(setDoc(doc(getFirestoreAs(uid), 'users', uid), { tier: 'plus' })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test.each(['receipts', 'friendCodes', 'friendships'])(
    'can neither read nor write its own %s',
    async (collectionId) => {
      const uid = await createUser();
      await writeDocument(`${collectionId}/${uid}`, { userId: uid });
      const reference = doc(getFirestoreAs(uid), collectionId, uid);

      await expect(getDoc(reference)).rejects.toMatchObject({ code: 'permission-denied' });
      await expect(setDoc(reference, { userId: uid })).rejects.toMatchObject({ code: 'permission-denied' });
    },
  );
});

test('a verified receipt sets the tier until its expiry', async () => {
  const uid = await createUser();

  await redeem(uid, createFakeReceipt({ buyerId: uid, expiresAt: EXPIRES_AT }));

  expect(await readTier(uid)).toEqual({ tier: 'plus', expiresAt: '2030-04-10T12:00:00.000Z' });
});

test.each([
  [
    'forged',
    JSON.stringify({ subscriptionId: 'a', buyerId: null, expiresAt: EXPIRES_AT }),
    'receipt-refused',
  ],
  ['malformed', 'plus, please', 'receipt-refused'],
  ['expired', createFakeReceipt({ expiresAt: NOW.getTime() }), 'receipt-expired'],
  ['empty', '', 'invalid-input'],
])('a receipt that is %s leaves the tier free', async (_description, receipt, code) => {
  const uid = await createUser();

  await expect(redeem(uid, receipt)).rejects.toMatchObject({ code });
  expect(await readTier(uid)).toEqual({ tier: 'free' });
});

test('another account’s receipt leaves the tier free, even before its buyer redeems it', async () => {
  const [buyerId, uid] = await Promise.all([createUser(), createUser()]);

  await expect(redeem(uid, createFakeReceipt({ buyerId, expiresAt: EXPIRES_AT }))).rejects.toMatchObject({
    code: 'receipt-in-use',
  });
  expect(await readTier(uid)).toEqual({ tier: 'free' });
});

test('one of two accounts that redeem a receipt with no buyer at once gets Plus', async () => {
  const uids = await Promise.all([createUser(), createUser()]);
  const receipt = createFakeReceipt({ expiresAt: EXPIRES_AT });

  await Promise.allSettled(uids.map((uid) => redeem(uid, receipt)));

  const tiers = await Promise.all(uids.map(readTier));
  expect(tiers.map(({ tier }) => tier).sort()).toEqual(['free', 'plus']);
});

test('a subscription whose buyer was erased moves to one new account only', async () => {
  const [firstUid, secondUid] = await Promise.all([createUser(), createUser()]);
  const receipt = createFakeReceipt({ buyerId: randomUUID(), expiresAt: EXPIRES_AT });

  await expect(redeem(firstUid, receipt)).resolves.toMatchObject({ tier: 'plus' });
  await expect(redeem(secondUid, receipt)).rejects.toMatchObject({ code: 'receipt-in-use' });
});

test('a lapsed subscription that another account pays for again serves the new buyer only', async () => {
  const [formerBuyerId, buyerId] = await Promise.all([createUser(), createUser()]);
  const subscriptionId = randomUUID();
  await redeem(
    formerBuyerId,
    createFakeReceipt({ subscriptionId, buyerId: formerBuyerId, expiresAt: EXPIRES_AT }),
  );
  const receipt = createFakeReceipt({ subscriptionId, buyerId, expiresAt: Date.parse('2030-07-01') });
  const now = new Date('2030-06-01');

  await expect(redeem(formerBuyerId, receipt, { now })).rejects.toMatchObject({ code: 'receipt-in-use' });
  await expect(redeem(buyerId, receipt, { now })).resolves.toMatchObject({ tier: 'plus' });
});

test('a renewal extends the expiry', async () => {
  const uid = await createUser();
  const purchase = { buyerId: uid, subscriptionId: `store/${uid}` };
  await redeem(uid, createFakeReceipt({ ...purchase, expiresAt: EXPIRES_AT }));

  await redeem(uid, createFakeReceipt({ ...purchase, expiresAt: Date.parse('2030-05-10T12:00:00Z') }));

  expect(await readTier(uid)).toEqual({ tier: 'plus', expiresAt: '2030-05-10T12:00:00.000Z' });
});

test('a shorter receipt does not cut a longer grant', async () => {
  const uid = await createUser({ tier: 'plus', plusExpiresAt: new Date('2031-01-01') });

  await redeem(uid, createFakeReceipt({ buyerId: uid, expiresAt: EXPIRES_AT }));

  expect(await readTier(uid)).toEqual({ tier: 'plus', expiresAt: '2031-01-01T00:00:00.000Z' });
});

test('the production verifier refuses the fake store’s receipts', async () => {
  const uid = await createUser();
  const services = { purchaseVerifier: unconnectedPurchaseVerifier };

  await expect(redeem(uid, createFakeReceipt({ expiresAt: EXPIRES_AT }), { services })).rejects.toMatchObject(
    { code: 'receipt-refused' },
  );
});

test('a purchase lifts both of the server’s limits at once', async () => {
  const uid = await createUser({ angelConsentProvider: LOCAL_PROVIDER_NAME });
  await writeDocument(`users/${uid}/usagePeriods/2030-03`, {
    userId: uid,
    month: '2030-03',
    angelCount: 10,
    lessonDay: '2030-03-10',
    lessonStartsToday: 3,
  });
  const context = createServerContext({ uid, now: NOW });
  const start = () => startLesson.handle(context, { lessonId: '1-1', level: 1, timeZone: 'UTC' });
  const ask = () => askAngel.handle(context, { id: randomUUID(), text: 'What is purgatory?' });
  await expect(start()).rejects.toMatchObject({ code: 'lesson-limit-reached' });
  await expect(ask()).rejects.toMatchObject({ code: 'angel-limit-reached' });

  await redeem(uid, createFakeReceipt({ buyerId: uid, expiresAt: EXPIRES_AT }));

  await start();
  await ask();
  expect(await readDocument(`users/${uid}/usagePeriods/2030-03`)).toMatchObject({
    angelCount: 11,
    lessonStartsToday: 4,
  });
});

test('a lapsed subscription returns to the free limit and keeps all progress', async () => {
  const uid = await createUser(completeLessons(4));
  await redeem(uid, createFakeReceipt({ buyerId: uid, expiresAt: EXPIRES_AT }));
  const context = createServerContext({ uid, now: addDays(EXPIRES_AT, 1) });
  const start = (lessonId) => startLesson.handle(context, { lessonId, level: 1, timeZone: 'UTC' });

  for (const lessonId of ['1-1', '1-2', '1-3']) await start(lessonId);

  await expect(start('1-4')).rejects.toMatchObject({ code: 'lesson-limit-reached' });
  expect(await readDocument(`users/${uid}`)).toMatchObject({
    talents: 40,
    masteryByLessonId: { '1-1': 1, '1-2': 1, '1-3': 1, '1-4': 1 },
  });
});
