import { randomUUID } from 'node:crypto';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { writeUser } from '../support/accounts';
import { getFirestoreAs, readDocument, writeDocument } from '../support/database';

const DENIED = { code: 'permission-denied' };
const OWNER_COLLECTIONS = ['lessonProgress', 'dailyChallengeResults', 'usagePeriods', 'angelMessages'];
let uid;
let path;

beforeEach(async () => {
  uid = randomUUID();
  path = `users/${uid}`;
  await writeUser(uid);
});

test('lets the owner read their user', async () => {
  expect((await getDoc(doc(getFirestoreAs(uid), path))).get('displayName')).toBe('Monica');
});

test.each([
  ['another user', 'stranger'],
  ['a signed-out client', null],
])('hides a user from %s', async (_name, readerId) => {
  await expect(getDoc(doc(getFirestoreAs(readerId), path))).rejects.toMatchObject(DENIED);
});

test('lets nobody list users', async () => {
  await expect(getDocs(collection(getFirestoreAs(uid), 'users'))).rejects.toMatchObject(DENIED);
});

test('lets the owner change each preference', async () => {
  const preferences = {
    theme: 'dark',
    textSize: 'largest',
    disabledNotificationKinds: ['chat'],
    mutedGroupIds: ['choir'],
    blockedUserIds: ['stranger'],
    angelConsentProvider: 'Example AI',
  };

  await updateDoc(doc(getFirestoreAs(uid), path), preferences);

  expect(await readDocument(path)).toMatchObject(preferences);
});

test('refuses a preference from another user', async () => {
  await expect(updateDoc(doc(getFirestoreAs('stranger'), path), { theme: 'dark' })).rejects.toMatchObject(
    DENIED,
  );
});

test.each([
  ['tier', 'plus'],
  ['plusExpiresAt', new Date('2100-01-01')],
  ['talents', 1000],
  ['masteryByLessonId', { '1-1': 3 }],
  ['streakCount', 100],
  ['activeDates', ['2027-01-01']],
  ['displayName', 'Other'],
  ['deletionRequestedAt', new Date()],
  ['unlistedField', true],
])('refuses a client write of %s', async (field, value) => {
  await expect(updateDoc(doc(getFirestoreAs(uid), path), { [field]: value })).rejects.toMatchObject(DENIED);
});

test.each([
  ['theme', 'sepia'],
  ['textSize', 3],
  ['disabledNotificationKinds', ['unlisted']],
  ['mutedGroupIds', 'choir'],
  ['blockedUserIds', Array.from({ length: 1001 }, String)],
  ['angelConsentProvider', 'a'.repeat(201)],
])('refuses an invalid %s', async (field, value) => {
  await expect(updateDoc(doc(getFirestoreAs(uid), path), { [field]: value })).rejects.toMatchObject(DENIED);
});

test('refuses a client that creates its own user', async () => {
  const newUid = randomUUID();
  await expect(
    setDoc(doc(getFirestoreAs(newUid), 'users', newUid), await readDocument(path)),
  ).rejects.toMatchObject(DENIED);
});

test('refuses a client that deletes its own user', async () => {
  await expect(deleteDoc(doc(getFirestoreAs(uid), path))).rejects.toMatchObject(DENIED);
});

describe.each(OWNER_COLLECTIONS)('%s', (collectionId) => {
  test('is readable by its owner', async () => {
    await writeDocument(`${path}/${collectionId}/first`, { userId: uid });

    expect((await getDocs(collection(getFirestoreAs(uid), path, collectionId))).size).toBe(1);
  });

  test('is hidden from another user', async () => {
    await expect(getDocs(collection(getFirestoreAs('stranger'), path, collectionId))).rejects.toMatchObject(
      DENIED,
    );
  });

  test('cannot be written by its owner', async () => {
    await expect(
      setDoc(doc(getFirestoreAs(uid), path, collectionId, 'first'), { userId: uid }),
    ).rejects.toMatchObject(DENIED);
  });
});

test.each(['deliveredLessons', 'attempts', 'rateLimits'])('hides %s from its owner', async (collectionId) => {
  await expect(getDocs(collection(getFirestoreAs(uid), path, collectionId))).rejects.toMatchObject(DENIED);
});
