import { randomUUID } from 'node:crypto';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { createMessageFields, writeMessage } from '../support/chat';
import { getFirestoreAs, readDocument, writeDocument } from '../support/database';
import { writeGroup, writeMembership } from '../support/groups';

const DENIED = { code: 'permission-denied' };
const DELETION = { text: '', status: 'deleted', deletedBy: 'sender' };
let groupId;
let messagesPath;
let messagePath;

beforeAll(async () => {
  groupId = await writeGroup('dominic', ['monica', 'teresa']);
  for (const status of ['pending', 'rejected', 'removed']) await writeMembership(groupId, status, { status });
  messagesPath = `groups/${groupId}/messages`;
  messagePath = `${messagesPath}/${await writeMessage(groupId, 'monica')}`;
});

function createNewMessage(senderId, fields = {}) {
  return createMessageFields(groupId, senderId, { createdAt: serverTimestamp(), ...fields });
}

function addMessageAs(uid, fields = {}) {
  return addDoc(collection(getFirestoreAs(uid), messagesPath), createNewMessage(uid, fields));
}

function reactAs(uid, fields = {}, path = `${messagePath}/reactions/${uid}`) {
  return setDoc(doc(getFirestoreAs(uid), path), { userId: uid, emoji: '🙏', ...fields });
}

describe.each([
  ['a signed-out client', null],
  ['a non-member', 'stranger'],
  ['a pending user', 'pending'],
  ['a rejected user', 'rejected'],
  ['a removed member', 'removed'],
])('%s', (_name, uid) => {
  test('cannot read messages', async () => {
    const firestore = getFirestoreAs(uid);
    await expect(getDoc(doc(firestore, messagePath))).rejects.toMatchObject(DENIED);
    await expect(getDocs(query(collection(firestore, messagesPath), limit(30)))).rejects.toMatchObject(
      DENIED,
    );
  });

  test('cannot send', () => expect(addMessageAs(uid)).rejects.toMatchObject(DENIED));

  test('cannot react', () => expect(reactAs(uid)).rejects.toMatchObject(DENIED));

  test('cannot delete a message in their name', async () => {
    const path = `${messagesPath}/${await writeMessage(groupId, uid)}`;
    await expect(updateDoc(doc(getFirestoreAs(uid), path), DELETION)).rejects.toMatchObject(DENIED);
  });
});

describe('a message', () => {
  test('is readable by a member', async () => {
    const messages = await getDocs(query(collection(getFirestoreAs('teresa'), messagesPath), limit(30)));
    expect(messages.docs.map(({ ref }) => ref.path)).toContain(messagePath);
  });

  test.each([
    ['2,000 characters', { text: 'é'.repeat(2000) }],
    ['2,000 code units of emoji', { text: '🙏'.repeat(1000) }],
    ['a reply', { replyToId: 'earlier-message' }],
  ])('may hold %s', async (_name, fields) => {
    expect(await readDocument((await addMessageAs('monica', fields)).path)).toMatchObject(fields);
  });

  test.each([
    ['another sender', { senderId: 'teresa' }],
    ['a time chosen by the client', { createdAt: new Date() }],
    ['another groupId', { groupId: 'choir' }],
    ['2,001 characters', { text: 'a'.repeat(2001) }],
    ['blank text', { text: ' \n ' }],
    ['text that is no string', { text: ['Amen'] }],
    ['a clientId that is no string', { clientId: 7 }],
    ['a replyToId that is a path', { replyToId: 'a/reactions/b' }],
    ['reactions', { reactions: { '🙏': ['teresa'] } }],
    ['a fenceToken and no fence', { fenceToken: 'latest' }],
    ['the status deleted', { status: 'deleted' }],
    ['an unknown field', { senderName: 'Father Tom' }],
  ])('is refused with %s', (_name, fields) =>
    expect(addMessageAs('monica', fields)).rejects.toMatchObject(DENIED),
  );

  test('is refused under an id that callables do not accept', async () => {
    const reference = doc(getFirestoreAs('monica'), `${messagesPath}/no reports`);
    await expect(setDoc(reference, createNewMessage('monica'))).rejects.toMatchObject(DENIED);
  });

  test('can be deleted by its sender, which clears the text', async () => {
    const { path } = await addMessageAs('monica');
    await updateDoc(doc(getFirestoreAs('monica'), path), DELETION);
    expect(await readDocument(path)).toMatchObject({ text: '', status: 'deleted' });
  });

  test.each([
    ['its sender editing the text', 'monica', { text: 'Edited' }],
    ['its sender keeping text in a deletion', 'monica', { ...DELETION, text: 'Edited' }],
    ['its sender clearing the text alone', 'monica', { ...DELETION, status: 'sent' }],
    ['its sender blaming a leader', 'monica', { ...DELETION, deletedBy: 'leader' }],
    ['its sender changing the time', 'monica', { ...DELETION, createdAt: new Date(0) }],
    ['a member writing the reactions', 'teresa', { reactions: { '🙏': ['teresa'] } }],
    ['another member deleting it', 'teresa', DELETION],
    ['a leader deleting it without the callable', 'dominic', DELETION],
  ])('is protected from %s', (_name, uid, fields) =>
    expect(updateDoc(doc(getFirestoreAs(uid), messagePath), fields)).rejects.toMatchObject(DENIED),
  );

  test('keeps its document', () =>
    expect(deleteDoc(doc(getFirestoreAs('monica'), messagePath))).rejects.toMatchObject(DENIED));
});

describe('a send fence', () => {
  function writeFenceAs(uid, clientId, fields = { token: 'latest' }) {
    return setDoc(doc(getFirestoreAs(uid), `users/monica/sendFences/${clientId}`), fields);
  }

  test('admits only the message that has its latest token', async () => {
    const clientId = randomUUID();
    await writeFenceAs('monica', clientId, { token: 'earlier' });
    await writeFenceAs('monica', clientId);

    await expect(addMessageAs('monica', { clientId })).rejects.toMatchObject(DENIED);
    await expect(addMessageAs('monica', { clientId, fenceToken: 'earlier' })).rejects.toMatchObject(DENIED);
    const { path } = await addMessageAs('monica', { clientId, fenceToken: 'latest' });
    expect(await readDocument(path)).toMatchObject({ clientId });
  });

  test.each([
    ['another user', 'teresa', { token: 'latest' }],
    ['a token that is no string', 'monica', { token: 7 }],
    ['an unknown field', 'monica', { token: 'latest', text: 'Amen' }],
  ])('is refused with %s', (_name, uid, fields) =>
    expect(writeFenceAs(uid, randomUUID(), fields)).rejects.toMatchObject(DENIED),
  );
});

describe('a reaction', () => {
  test('can be made, read and withdrawn by its owner', async () => {
    const reference = doc(getFirestoreAs('teresa'), `${messagePath}/reactions/teresa`);
    await reactAs('teresa', { emoji: '❤️' });
    await updateDoc(reference, { emoji: null });
    expect((await getDoc(reference)).data()).toEqual({ userId: 'teresa', emoji: null });
  });

  test('is hidden and protected from another member', async () => {
    const path = `${messagePath}/reactions/dominic`;
    await reactAs('dominic');
    const reference = doc(getFirestoreAs('monica'), path);
    await expect(getDoc(reference)).rejects.toMatchObject(DENIED);
    await expect(updateDoc(reference, { emoji: '😂' })).rejects.toMatchObject(DENIED);
  });

  test('is hidden from its owner after their removal', async () => {
    const reference = doc(getFirestoreAs('removed'), `${messagePath}/reactions/removed`);
    await expect(getDoc(reference)).rejects.toMatchObject(DENIED);
  });

  test.each([
    ['an emoji outside the set', { emoji: '🔥' }],
    ['another userId', { userId: 'teresa' }],
    ['an unknown field', { count: 100 }],
  ])('is refused with %s', (_name, fields) =>
    expect(reactAs('monica', fields)).rejects.toMatchObject(DENIED),
  );

  test('is refused for a missing message', () =>
    expect(reactAs('monica', {}, `${messagesPath}/missing/reactions/monica`)).rejects.toMatchObject(DENIED));
});

describe('a read state', () => {
  const userId = randomUUID();
  const path = `users/${userId}/readStates/choir`;
  const readState = { userId, groupId: 'choir', lastReadAt: new Date(1000) };

  test('can be written and read by its owner', async () => {
    const reference = doc(getFirestoreAs(userId), path);
    await setDoc(reference, readState);
    expect((await getDoc(reference)).get('lastReadAt').toMillis()).toBe(1000);
  });

  test('is hidden and protected from another user', async () => {
    const reference = doc(getFirestoreAs('monica'), path);
    await expect(getDoc(reference)).rejects.toMatchObject(DENIED);
    await expect(setDoc(reference, readState)).rejects.toMatchObject(DENIED);
  });

  test.each([
    ['another userId', { userId: 'monica' }],
    ['another groupId', { groupId: 'parish' }],
    ['a time that is no timestamp', { lastReadAt: 'now' }],
    ['an unknown field', { role: 'leader' }],
  ])('is refused with %s', (_name, fields) =>
    expect(setDoc(doc(getFirestoreAs(userId), path), { ...readState, ...fields })).rejects.toMatchObject(
      DENIED,
    ),
  );
});

test.each(['dominic', 'monica', 'teresa'])('hides a report from direct access by %s', async (uid) => {
  const path = `reports/${randomUUID()}`;
  await writeDocument(path, { groupId, reporterId: 'teresa', reportedUserId: 'monica' });
  await expect(getDoc(doc(getFirestoreAs(uid), path))).rejects.toMatchObject(DENIED);
});
