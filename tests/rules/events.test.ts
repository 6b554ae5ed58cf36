import { randomUUID } from 'node:crypto';
import { collection, deleteDoc, doc, getDocs, serverTimestamp, setDoc } from 'firebase/firestore';
import { getFirestoreAs, readDocument } from '../support/database';
import { writeEvent, writeRsvp } from '../support/events';
import { writeGroup, writeMembership } from '../support/groups';

const DENIED = { code: 'permission-denied' };
const uids = {
  leader: randomUUID(),
  member: randomUUID(),
  pending: randomUUID(),
  removed: randomUUID(),
  stranger: randomUUID(),
  signedOut: null,
};
const OUTSIDERS = ['pending', 'removed', 'stranger', 'signedOut'];
let groupId;
let eventId;

beforeAll(async () => {
  groupId = await writeGroup(uids.leader, [uids.member]);
  await writeMembership(groupId, uids.pending, { status: 'pending' });
  await writeMembership(groupId, uids.removed, { status: 'removed' });
  eventId = await writeEvent(groupId);
});

function setRsvp(writerId, fields = {}, { ownerId = writerId, targetId = eventId } = {}) {
  const rsvp = {
    groupId,
    eventId: targetId,
    userId: ownerId,
    answer: 'yes',
    answeredAt: serverTimestamp(),
    ...fields,
  };
  return setDoc(doc(getFirestoreAs(writerId), `groups/${groupId}/events/${targetId}/rsvps/${ownerId}`), rsvp);
}

describe.each([
  ['announcements', () => `groups/${groupId}/announcements`],
  ['events', () => `groups/${groupId}/events`],
  ['RSVPs', () => `groups/${groupId}/events/${eventId}/rsvps`],
])('%s', (_name, getPath) => {
  test('are readable by an active member', async () => {
    await expect(getDocs(collection(getFirestoreAs(uids.member), getPath()))).resolves.toMatchObject({
      metadata: { fromCache: false },
    });
  });

  test.each(OUTSIDERS)('are hidden from a %s user', async (role) => {
    await expect(getDocs(collection(getFirestoreAs(uids[role]), getPath()))).rejects.toMatchObject(DENIED);
  });
});

test.each(['announcements', 'events', 'pushState'])(
  'a leader cannot write %s directly',
  async (collectionId) => {
    const reference = doc(getFirestoreAs(uids.leader), `groups/${groupId}/${collectionId}/${eventId}`);
    await expect(setDoc(reference, { title: 'Changed' })).rejects.toMatchObject(DENIED);
  },
);

test('a member creates and changes their RSVP', async () => {
  await setRsvp(uids.member);
  await setRsvp(uids.member, { answer: 'maybe' });
  expect(await readDocument(`groups/${groupId}/events/${eventId}/rsvps/${uids.member}`)).toMatchObject({
    answer: 'maybe',
  });
});

test('a leader cannot write a member’s RSVP', async () => {
  await expect(setRsvp(uids.leader, {}, { ownerId: uids.member })).rejects.toMatchObject(DENIED);
});

test.each(OUTSIDERS)('a %s user cannot answer', async (role) => {
  await expect(setRsvp(uids[role])).rejects.toMatchObject(DENIED);
});

test.each([
  ['an extra field', { note: 'Hello' }],
  ['another group', { groupId: 'other' }],
  ['another event', { eventId: 'other' }],
  ['another user', { userId: 'other' }],
  ['an unknown answer', { answer: 'perhaps' }],
  ['the phone’s time', { answeredAt: new Date(0) }],
])('an RSVP with %s is refused', async (_name, fields) => {
  await expect(setRsvp(uids.member, fields)).rejects.toMatchObject(DENIED);
});

test('an RSVP to a missing event is refused', async () => {
  await expect(setRsvp(uids.member, {}, { targetId: 'missing' })).rejects.toMatchObject(DENIED);
});

test('an RSVP cannot be deleted by its owner', async () => {
  await writeRsvp(groupId, eventId, uids.leader, 'no');
  const reference = doc(
    getFirestoreAs(uids.leader),
    `groups/${groupId}/events/${eventId}/rsvps/${uids.leader}`,
  );
  await expect(deleteDoc(reference)).rejects.toMatchObject(DENIED);
});
