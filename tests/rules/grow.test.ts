import { randomUUID } from 'node:crypto';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { getFirestoreAs, writeDocument } from '../support/database';

const DENIED = { code: 'permission-denied' };

describe.each(['newsItems', 'videoItems'])('%s', (collectionName) => {
  async function writeItem() {
    const path = `${collectionName}/${randomUUID()}`;
    await writeDocument(path, { title: 'A headline' });
    return path;
  }

  test('a signed-in user reads an item', async () => {
    const snapshot = await getDoc(doc(getFirestoreAs('reader'), await writeItem()));
    expect(snapshot.data()).toEqual({ title: 'A headline' });
  });

  test('a signed-out client cannot read an item', async () => {
    await expect(getDoc(doc(getFirestoreAs(null), await writeItem()))).rejects.toMatchObject(DENIED);
  });

  test('a user cannot create an item', async () => {
    const reference = doc(getFirestoreAs('reader'), collectionName, randomUUID());
    await expect(setDoc(reference, { title: 'Mine' })).rejects.toMatchObject(DENIED);
  });

  test('a user cannot change an item', async () => {
    const reference = doc(getFirestoreAs('reader'), await writeItem());
    await expect(updateDoc(reference, { title: 'Mine' })).rejects.toMatchObject(DENIED);
  });

  test('a user cannot delete an item', async () => {
    await expect(deleteDoc(doc(getFirestoreAs('reader'), await writeItem()))).rejects.toMatchObject(DENIED);
  });
});
