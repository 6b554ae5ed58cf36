import { randomUUID } from 'node:crypto';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { getFirestoreAs, writeDocument } from '../support/database';
import { writeGroup, writeInviteCode, writeMembership } from '../support/groups';

const DENIED = { code: 'permission-denied' };
const OUTSIDERS = ['signedOut', 'stranger', 'pending', 'rejected', 'removed'];
const uids = {
  ...Object.fromEntries(['leader', 'member', ...OUTSIDERS].map((role) => [role, randomUUID()])),
  signedOut: null,
};
let groupPath: string;
let code: string;

const readAs = (role, path) => getDoc(doc(getFirestoreAs(uids[role]), path));
const listAs = (role, path, ...filters) =>
  getDocs(query(collection(getFirestoreAs(uids[role]), path), ...filters));
const listAcrossGroups = (role, ...filters) =>
  getDocs(query(collectionGroup(getFirestoreAs(uids[role]), 'memberships'), ...filters));
const getMembershipPath = (role) => `${groupPath}/memberships/${uids[role]}`;

beforeAll(async () => {
  const groupId = await writeGroup(uids.leader, [uids.member]);
  groupPath = `groups/${groupId}`;
  code = await writeInviteCode(groupId);
  await writeMembership(groupId, uids.pending, { status: 'pending' });
  await writeMembership(groupId, uids.rejected, { status: 'rejected' });
  await writeMembership(groupId, uids.removed, { status: 'removed', role: 'leader' });
  await writeDocument(`${groupPath}/requestNotes/${uids.pending}`, {
    userId: uids.pending,
    note: 'From the choir',
  });
});

describe('a group', () => {
  test('is read by a member', async () => {
    expect((await readAs('member', groupPath)).get('name')).toBe('St. Anne Parish');
  });

  test.each(OUTSIDERS)('is hidden from a %s user', (role) =>
    expect(readAs(role, groupPath)).rejects.toMatchObject(DENIED),
  );

  test('cannot be found by listing', () => expect(listAs('leader', 'groups')).rejects.toMatchObject(DENIED));
});

describe('memberships', () => {
  test.each(['member', 'pending', 'rejected', 'removed'])('a %s user reads their own', async (role) => {
    expect((await readAs(role, getMembershipPath(role))).get('userId')).toBe(uids[role]);
  });

  test.each(['leader', 'removed'])('a member reads that of a %s user', async (role) => {
    expect((await readAs('member', getMembershipPath(role))).exists()).toBe(true);
  });

  test('a member learns that one is missing', async () => {
    expect((await readAs('member', getMembershipPath('stranger'))).exists()).toBe(false);
  });

  test.each(['pending', 'rejected'])('only a leader reads that of a %s user', async (role) => {
    expect((await readAs('leader', getMembershipPath(role))).get('status')).toBe(role);
    await expect(readAs('member', getMembershipPath(role))).rejects.toMatchObject(DENIED);
  });

  test('only a leader lists all of them', async () => {
    expect((await listAs('leader', `${groupPath}/memberships`)).size).toBe(5);
    await expect(listAs('member', `${groupPath}/memberships`)).rejects.toMatchObject(DENIED);
  });

  test('a member lists present and former members', async () => {
    expect((await listAs('member', `${groupPath}/memberships`, where('hasJoined', '==', true))).size).toBe(3);
  });

  test.each(OUTSIDERS)('a %s user neither reads nor lists members', async (role) => {
    await expect(readAs(role, getMembershipPath('member'))).rejects.toMatchObject(DENIED);
    await expect(
      listAs(role, `${groupPath}/memberships`, where('hasJoined', '==', true)),
    ).rejects.toMatchObject(DENIED);
  });

  test('a user lists their own across groups', async () => {
    expect((await listAcrossGroups('pending', where('userId', '==', uids.pending))).size).toBe(1);
  });

  test.each(['leader', 'signedOut'])('a %s user cannot list another’s across groups', async (role) => {
    await expect(listAcrossGroups(role, where('userId', '==', uids.member))).rejects.toMatchObject(DENIED);
  });

  test.each([
    ['member', { role: 'leader' }],
    ['pending', { status: 'active' }],
    ['stranger', { role: 'leader', status: 'active' }],
  ])('a %s user cannot give themselves %j', async (role, fields) => {
    const reference = doc(getFirestoreAs(uids[role]), getMembershipPath(role));
    await expect(setDoc(reference, fields, { merge: true })).rejects.toMatchObject(DENIED);
  });
});

describe('the invite code and request notes', () => {
  const getPaths = () => [`${groupPath}/leaderData/invite`, `${groupPath}/requestNotes/${uids.pending}`];

  test('are read by a leader', async () => {
    const [invite, note] = await Promise.all(getPaths().map((path) => readAs('leader', path)));
    expect([invite.get('code'), note.get('note')]).toEqual([code, 'From the choir']);
  });

  test.each(['member', ...OUTSIDERS])('are hidden from a %s user', async (role) => {
    for (const path of getPaths()) await expect(readAs(role, path)).rejects.toMatchObject(DENIED);
  });
});

test('not even a leader reads the server’s own collections', async () => {
  for (const path of [`inviteCodes/${code}`, 'images/any', 'groupDeletions/any']) {
    await expect(readAs('leader', path)).rejects.toMatchObject(DENIED);
  }
});

test('not even a leader writes a group’s documents directly', async () => {
  const firestore = getFirestoreAs(uids.leader);
  for (const path of [
    groupPath,
    getMembershipPath('member'),
    `${groupPath}/leaderData/invite`,
    `${groupPath}/requestNotes/${uids.pending}`,
  ]) {
    await expect(setDoc(doc(firestore, path), { role: 'leader' }, { merge: true })).rejects.toMatchObject(
      DENIED,
    );
    await expect(deleteDoc(doc(firestore, path))).rejects.toMatchObject(DENIED);
  }
});
