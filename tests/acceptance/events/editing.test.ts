import { addHours } from 'date-fns/addHours';
import { deleteAnnouncement, pinAnnouncement, saveAnnouncement } from '../../../functions/src/announcements';
import { cancelEvent, countRsvps, handleMembershipChange, saveEvent } from '../../../functions/src/events';
import { createIsolatedGroup, HOUR_MS, NOW } from './isolatedGroup';

const START = NOW.getTime() + HOUR_MS;
const EVENT_KEY = { groupId: 'parish', eventId: 'supper' };
const EVENT_FORM = {
  title: 'Supper',
  place: '',
  description: '',
  reminderOffsetMin: 60,
  startsAt: START,
  endsAt: START + HOUR_MS,
};
const ANNOUNCEMENT_KEY = { groupId: 'parish', announcementId: 'news' };
const ANNOUNCEMENT = {
  ...ANNOUNCEMENT_KEY,
  isNew: true,
  form: { title: 'Adoration', body: 'At 7', pinned: false },
};
let group;

const saveEventWith = (fields, now = NOW) =>
  saveEvent.handle(group.getContext(now), { ...EVENT_KEY, form: { ...EVENT_FORM, ...fields } });
const readEvent = async () => (await group.db.doc('groups/parish/events/supper').get()).data();

beforeEach(async () => {
  group = await createIsolatedGroup();
  await group.addMembers(['anna', 'ben']);
  await saveEventWith({});
});

test.each([
  ['saveEvent', saveEvent, { ...EVENT_KEY, form: EVENT_FORM }],
  ['cancelEvent', cancelEvent, EVENT_KEY],
  ['saveAnnouncement', saveAnnouncement, ANNOUNCEMENT],
  ['pinAnnouncement', pinAnnouncement, { ...ANNOUNCEMENT_KEY, pinned: true }],
  ['deleteAnnouncement', deleteAnnouncement, ANNOUNCEMENT_KEY],
])('%s refuses a member who is not a leader', async (_name, callable, input) => {
  await expect(callable.handle(group.getContext(NOW, 'anna'), input)).rejects.toMatchObject({
    code: 'not-a-leader',
  });
});

test.each([
  ['an end at the start', { endsAt: START }, 'invalid-input'],
  ['a blank title', { title: '  ' }, 'invalid-input'],
  ['an unknown offset', { reminderOffsetMin: 5 }, 'invalid-input'],
  ['a start in the past', { startsAt: NOW.getTime() - 1 }, 'event-in-past'],
  ['an obscene place', { place: 'the fucking hall' }, 'invalid-input'],
])('refuses an event with %s', async (_name, fields, code) => {
  await expect(saveEventWith(fields)).rejects.toMatchObject({ code });
});

test('lets a leader correct an event that has begun', async () => {
  await saveEventWith({ place: ' Garden ' }, addHours(NOW, 1.5));
  expect(await readEvent()).toMatchObject({ place: 'Garden' });
});

test('refuses an edit of a cancelled event', async () => {
  await cancelEvent.handle(group.getContext(), EVENT_KEY);
  await expect(saveEventWith({ place: 'Garden' })).rejects.toMatchObject({ code: 'not-found' });
});

test('a repeated post stores one announcement that is not marked as edited', async () => {
  await saveAnnouncement.handle(group.getContext(), ANNOUNCEMENT);
  await saveAnnouncement.handle(group.getContext(), ANNOUNCEMENT);
  const { docs } = await group.db.collection('groups/parish/announcements').get();
  expect(docs.map((document) => document.get('editedAt'))).toEqual([null]);
});

test('an edit does not bring back a deleted announcement', async () => {
  await expect(
    saveAnnouncement.handle(group.getContext(), { ...ANNOUNCEMENT, isNew: false }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

describe('RSVP counts', () => {
  const membershipPath = 'groups/parish/memberships/anna';
  const recount = (change) => countRsvps.handle(group.getContext(), change);

  function setAnswer(userId, answer) {
    const path = `groups/parish/events/supper/rsvps/${userId}`;
    return group.captureChange(
      path,
      () => group.db.doc(path).set({ ...EVENT_KEY, userId, answer }),
      EVENT_KEY,
    );
  }

  test('stay right under repeated and out-of-order triggers', async () => {
    const changes = [
      await setAnswer('anna', 'yes'),
      await setAnswer('ben', 'maybe'),
      await setAnswer('anna', 'no'),
    ];
    for (const index of [2, 0, 1, 0]) await recount(changes[index]);
    expect((await readEvent()).rsvpCounts).toEqual({ yes: 0, maybe: 1, no: 1 });
  });

  test.each([
    ['leaves', (reference) => reference.update({ status: 'removed' })],
    ['is deleted', (reference) => reference.delete()],
  ])('drop a member who %s', async (_name, endMembership) => {
    await setAnswer('ben', 'yes');
    const answerChange = await setAnswer('anna', 'yes');
    const change = await group.captureChange(membershipPath, () =>
      endMembership(group.db.doc(membershipPath)),
    );
    await handleMembershipChange.handle(group.getContext(), change);
    await recount(answerChange);
    expect((await readEvent()).rsvpCounts).toEqual({ yes: 1, maybe: 0, no: 0 });
  });

  test('keep a member who rejoined before the trigger of their leaving ran', async () => {
    const change = await group.captureChange(membershipPath, () =>
      group.db.doc(membershipPath).update({ status: 'removed' }),
    );
    await group.addMembers(['anna']);
    const answerChange = await setAnswer('anna', 'yes');
    await handleMembershipChange.handle(group.getContext(), change);
    await recount(answerChange);
    expect((await readEvent()).rsvpCounts).toEqual({ yes: 1, maybe: 0, no: 0 });
  });
});
