import { randomUUID } from 'node:crypto';
import { getSearchKey } from '@ambo/core/groups/memberSearch';
import { createGroup, deleteGroup, previewInvite, updateGroup } from '../../../functions/src/groups';
import { serializeMembership } from '../../../functions/src/groups/groupDocuments';
import { renameMember } from '../../../functions/src/groups/renameMember';
import { eraseUnattachedImages, removeImage, uploadImage } from '../../../functions/src/media';
import { fetchMembers } from '../../../mobile/src/services/groups/fetchMembers';
import { getFirestoreAs, readCollection, readDocument, writeDocument } from '../../support/database';
import { writeGroup, writeMembership } from '../../support/groups';
import { createServerUser } from '../../support/groupServer';
import { createServerContext } from '../../support/serverContext';
import { waitUntil } from '../../support/waitUntil';

const FORM = { name: 'Sunday Choir', type: 'ministry', description: '' };
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);

const uploadJpeg = async (user) => (await user.run(uploadImage, { base64: JPEG.toString('base64') })).url;
const getImagePath = (url) => `images/${url.split('/').at(-1)}`;

async function arrangeGroupWithImage() {
  const leader = await createServerUser();
  const groupId = randomUUID();
  const imageUrl = await uploadJpeg(leader);
  await leader.run(createGroup, { ...FORM, groupId, imageUrl });
  return { leader, groupId, imageUrl };
}

describe('creation', () => {
  test('a repeated request returns the same group and keeps its invite code', async () => {
    const { leader, groupId, imageUrl } = await arrangeGroupWithImage();
    const invite = await readDocument(`groups/${groupId}/leaderData/invite`);

    expect(await leader.run(createGroup, { ...FORM, groupId, imageUrl })).toMatchObject({
      group: { id: groupId, memberCount: 1 },
      membership: { role: 'leader', status: 'active' },
    });
    expect(await readDocument(`groups/${groupId}/leaderData/invite`)).toEqual(invite);
  });

  test('the id of another user’s group is refused', async () => {
    const user = await createServerUser();
    const groupId = await writeGroup(randomUUID());
    await expect(user.run(createGroup, { ...FORM, groupId, imageUrl: null })).rejects.toMatchObject({
      code: 'not-a-member',
    });
  });
});

describe('editing', () => {
  test('a rename reaches every membership and keeps the image', async () => {
    const { leader, groupId, imageUrl } = await arrangeGroupWithImage();
    await writeMembership(groupId, randomUUID(), { status: 'rejected' });
    await leader.run(updateGroup, { ...FORM, groupId, name: 'Schola' });

    expect(await readDocument(`groups/${groupId}`)).toMatchObject({ name: 'Schola', imageUrl });
    expect(await readCollection(`groups/${groupId}/memberships`)).toMatchObject([
      { groupName: 'Schola' },
      { groupName: 'Schola' },
    ]);
  });

  test('a member can neither edit nor delete the group', async () => {
    const member = await createServerUser();
    const groupId = await writeGroup(randomUUID(), [member.uid]);
    await expect(member.run(updateGroup, { ...FORM, groupId })).rejects.toMatchObject({
      code: 'not-a-leader',
    });
    await expect(member.run(deleteGroup, { groupId })).rejects.toMatchObject({ code: 'not-a-leader' });
  });
});

test('deleting a group erases its documents, invite code and image', async () => {
  const { leader, groupId, imageUrl } = await arrangeGroupWithImage();
  const invite = await readDocument(`groups/${groupId}/leaderData/invite`);
  await writeMembership(groupId, randomUUID());
  await writeDocument(`groups/${groupId}/events/supper/rsvps/someone`, { answer: 'yes' });
  await leader.run(deleteGroup, { groupId });

  await expect(leader.run(previewInvite, invite)).rejects.toMatchObject({ code: 'invite-not-found' });
  expect(await readDocument(getImagePath(imageUrl))).toBeUndefined();
  await waitUntil(async () => expect(await readDocument(`groupDeletions/${groupId}`)).toBeUndefined());
  for (const path of ['memberships', 'leaderData', 'events/supper/rsvps']) {
    expect(await readCollection(`groups/${groupId}/${path}`)).toEqual([]);
  }
});

describe('images', () => {
  test('an upload is served as a cacheable JPEG', async () => {
    const response = await fetch(await uploadJpeg(await createServerUser()));
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG);
  });

  test.each([
    ['is not a JPEG', Buffer.from('<svg></svg>')],
    ['exceeds 200 KB', Buffer.concat([JPEG, Buffer.alloc(200 * 1024)])],
  ])('an upload that %s is refused', async (_title, bytes) => {
    const user = await createServerUser();
    await expect(user.run(uploadImage, { base64: bytes.toString('base64') })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('a group can use neither another user’s upload nor an outside address', async () => {
    const { leader, groupId } = await arrangeGroupWithImage();
    for (const imageUrl of [await uploadJpeg(await createServerUser()), 'https://other.example/images/a']) {
      await expect(leader.run(updateGroup, { ...FORM, groupId, imageUrl })).rejects.toMatchObject({
        code: 'invalid-input',
      });
    }
  });

  test('replacing an image deletes the previous one', async () => {
    const { leader, groupId, imageUrl } = await arrangeGroupWithImage();
    await leader.run(updateGroup, { ...FORM, groupId, imageUrl: await uploadJpeg(leader) });
    expect(await readDocument(getImagePath(imageUrl))).toBeUndefined();
  });

  test('removal deletes an unused upload and keeps a group’s image', async () => {
    const { leader, groupId, imageUrl } = await arrangeGroupWithImage();
    const unusedUrl = await uploadJpeg(leader);
    for (const url of [unusedUrl, imageUrl]) await leader.run(removeImage, { url });

    expect(await readDocument(getImagePath(unusedUrl))).toBeUndefined();
    expect(await readDocument(getImagePath(imageUrl))).toMatchObject({ groupId });
  });

  test('the daily job erases only old unused uploads', async () => {
    const { leader, imageUrl } = await arrangeGroupWithImage();
    const paths = [await uploadJpeg(leader), imageUrl, await uploadJpeg(leader)].map(getImagePath);
    for (const path of paths.slice(0, 2)) await writeDocument(path, { createdAt: new Date('2020-01-01') });
    await eraseUnattachedImages.run(createServerContext({ now: new Date('2020-01-03') }));

    expect((await Promise.all(paths.map(readDocument))).map(Boolean)).toEqual([false, true, true]);
  });
});

describe('member list', () => {
  const getNames = ({ members }) => members.map(({ displayName }) => displayName);

  async function arrangeMembers(displayNames: string[]) {
    const { db } = createServerContext();
    const memberId = randomUUID();
    const groupId = await writeGroup(randomUUID(), [memberId]);
    const batch = db.batch();
    for (const displayName of displayNames) {
      const fields = {
        groupId,
        userId: randomUUID(),
        displayName,
        groupName: 'St. Anne Parish',
        requestedAt: 0,
        decidedAt: 0,
      };
      batch.set(
        db.doc(`groups/${groupId}/memberships/${fields.userId}`),
        serializeMembership({ ...fields, role: 'member', status: 'active', hasJoined: true }),
      );
    }
    await batch.commit();
    const firestore = getFirestoreAs(memberId);
    const fetchPage = (searchText = '', cursor = null) =>
      fetchMembers({ firestore }, groupId, getSearchKey(searchText), cursor);
    return { db, memberId, fetchPage };
  }

  test('pages of 40 hold every member once, leaders first, although names repeat', async () => {
    const { fetchPage } = await arrangeMembers(Array(45).fill('Anna'));
    const firstPage = await fetchPage();
    const lastPage = await fetchPage('', firstPage.nextCursor);

    expect(getNames(firstPage)).toEqual(['Dominic', ...Array(39).fill('Anna')]);
    expect(new Set([...firstPage.members, ...lastPage.members].map(({ userId }) => userId)).size).toBe(47);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('search ignores case, accents and punctuation, and starts at any word', async () => {
    const { fetchPage } = await arrangeMembers(['José María', 'Łukasz', 'Mr. Leo', 'mariana']);
    const pages = await Promise.all(
      [' MARÍ', 'jose ma', 'luk', 'mr leo', 'zz'].map((text) => fetchPage(text)),
    );
    expect(pages.map(getNames)).toEqual([
      ['José María', 'mariana'],
      ['José María'],
      ['Łukasz'],
      ['Mr. Leo'],
      [],
    ]);
  });

  test('a renamed member is found by the new name only', async () => {
    const { db, memberId, fetchPage } = await arrangeMembers([]);
    await db.runTransaction((transaction) => renameMember(transaction, db, memberId, 'Zélie'));
    expect([getNames(await fetchPage('zel')), getNames(await fetchPage('mon'))]).toEqual([['Zélie'], []]);
  });
});
