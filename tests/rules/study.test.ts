import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { getFirestoreAs } from '../support/database';
import { writeGroup, writeMembership } from '../support/groups';

const DENIED = { code: 'permission-denied' };
const createId = () => crypto.randomUUID();
const uids = {
  leader: createId(),
  member: createId(),
  pending: createId(),
  removed: createId(),
  stranger: createId(),
  'signed-out': null,
};
let assignmentsPath: string;

beforeAll(async () => {
  const groupId = await writeGroup(uids.leader, [uids.member]);
  await writeMembership(groupId, uids.pending, { status: 'pending' });
  await writeMembership(groupId, uids.removed, { status: 'removed', role: 'leader' });
  await writeGroup(uids.stranger);
  assignmentsPath = `groups/${groupId}/assignments`;
});

const listAs = (role: string, path = '') =>
  getDocs(collection(getFirestoreAs(uids[role]), assignmentsPath + path));
const getReference = (role: string, path: string) => doc(getFirestoreAs(uids[role]), assignmentsPath + path);

test.each(['leader', 'member'])('a %s can list assignments', async (role) => {
  expect((await listAs(role)).size).toBe(0);
});

test.each(['pending', 'removed', 'stranger', 'signed-out'])(
  'a %s user cannot list assignments',
  async (role) => {
    await expect(listAs(role)).rejects.toMatchObject(DENIED);
  },
);

describe.each(['completions', 'summaries'])('%s', (collectionId) => {
  test('can be listed by a leader', async () => {
    expect((await listAs('leader', `/a/${collectionId}`)).size).toBe(0);
  });

  test.each(['member', 'pending', 'removed', 'stranger', 'signed-out'])(
    'cannot be listed by a %s user',
    async (role) => {
      await expect(listAs(role, `/a/${collectionId}`)).rejects.toMatchObject(DENIED);
    },
  );

  test('cannot be read singly by a member', async () => {
    await expect(getDoc(getReference('member', `/a/${collectionId}/${uids.member}`))).rejects.toMatchObject(
      DENIED,
    );
  });
});

test('a leader cannot read any other collection of an assignment', async () => {
  await expect(listAs('leader', '/a/answers')).rejects.toMatchObject(DENIED);
});

test.each(['', '/lessonProgress/1-1', '/attempts/a'])(
  'a leader cannot read users/{member}%s',
  async (path) => {
    await expect(
      getDoc(doc(getFirestoreAs(uids.leader), `users/${uids.member}${path}`)),
    ).rejects.toMatchObject(DENIED);
  },
);

describe.each(['leader', 'member'])('a %s', (role) => {
  test.each(['/a', '/a/completions/{uid}', '/a/summaries/mostMissed'])(
    'cannot write or delete %s',
    async (path) => {
      const reference = getReference(role, path.replace('{uid}', uids[role]));
      await expect(setDoc(reference, { userId: uids[role] })).rejects.toMatchObject(DENIED);
      await expect(deleteDoc(reference)).rejects.toMatchObject(DENIED);
    },
  );
});
