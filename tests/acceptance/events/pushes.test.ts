import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { DocumentReference, Query } from 'firebase-admin/firestore';
import { notifyAnnouncement, saveAnnouncement } from '../../../functions/src/announcements';
import {
  cancelEvent,
  handleMembershipChange,
  notifyEventChange,
  saveEvent,
} from '../../../functions/src/events';
import { notifyChatMessage, setPushToken } from '../../../functions/src/push';
import { removeAllPushTokens } from '../../../functions/src/push/pushTokens';
import { createIsolatedGroup, HOUR_MS, NOW } from './isolatedGroup';

let group;
const readTokens = async (uid) =>
  (await group.db.doc(`users/${uid}`).get()).get('pushTokens').map(({ value }) => value);

beforeEach(async () => {
  group = await createIsolatedGroup();
  await group.addMembers(['anna', 'ben']);
});
afterEach(() => jest.restoreAllMocks());

describe('an announcement', () => {
  function postAnnouncement(body = 'Use the side door.') {
    const input = {
      groupId: 'parish',
      announcementId: 'news',
      isNew: true,
      form: { title: 'Adoration', body, pinned: false },
    };
    return group.captureChange('groups/parish/announcements/news', () =>
      saveAnnouncement.handle(group.getContext(), input),
    );
  }

  test('reaches active members, but not its author or those who switched it off', async () => {
    await group.addMembers(['pending'], { membership: { status: 'pending' } });
    await group.addMembers(['off'], { user: { disabledNotificationKinds: ['announcements'] } });
    await notifyAnnouncement.handle(group.getContext(), await postAnnouncement());
    expect(group.listPushes()).toMatchObject([
      {
        uids: ['anna', 'ben'],
        title: 'St. Anne Parish',
        body: 'Adoration\nUse the side door.',
        route: '/group/parish?tab=announcements',
      },
    ]);
  });

  test('to 2,000 members is sent in batches, with at most two reads a member', async () => {
    await group.addMembers(Array.from({ length: 1997 }, (_, index) => `member${index}`));
    const change = await postAnnouncement();
    const queryReads = jest.spyOn(Query.prototype, 'get');
    const batchReads = jest.spyOn(group.db, 'getAll');
    const singleReads = jest.spyOn(DocumentReference.prototype, 'get');

    await notifyAnnouncement.handle(group.getContext(), change);

    const pages = await Promise.all(queryReads.mock.results.map(({ value }) => value));
    // `DocumentReference.get` goes through `getAll`. It reads the announcement and the group.
    const userReadCount = batchReads.mock.calls.flat().length - singleReads.mock.calls.length;
    expect(singleReads).toHaveBeenCalledTimes(2);
    expect(pages.flatMap(({ docs }) => docs).length + userReadCount).toBe(4000);
    expect(group.listPushes().map(({ uids }) => uids.length)).toEqual([499, 500, 500, 500]);
  });

  test('deletes dead tokens and keeps the others', async () => {
    group.send.mockResolvedValueOnce({ deadTokens: ['anna'], retryableTokens: [] });
    await notifyAnnouncement.handle(group.getContext(), await postAnnouncement());
    expect([await readTokens('anna'), await readTokens('ben')]).toEqual([[], ['ben']]);
  });

  test('is cut to 240 characters without splitting an emoji', async () => {
    await notifyAnnouncement.handle(group.getContext(), await postAnnouncement('🙏'.repeat(2000)));
    expect(group.listPushes()[0].body).toBe(`Adoration\n${'🙏'.repeat(229)}…`);
  });

  test('is not sent once deleted', async () => {
    const change = await postAnnouncement();
    await change.after.ref.delete();
    await notifyAnnouncement.handle(group.getContext(), change);
    expect(group.listPushes()).toEqual([]);
  });

  test('is not retried after 15 minutes', async () => {
    await notifyAnnouncement.handle(group.getContext(addMinutes(NOW, 16)), await postAnnouncement());
    expect(group.listPushes()).toEqual([]);
  });
});

describe('an event', () => {
  const path = 'groups/parish/events/supper';
  const key = { groupId: 'parish', eventId: 'supper' };
  const startsAt = NOW.getTime() + 48 * HOUR_MS;
  const form = {
    title: 'Supper',
    place: 'Hall',
    description: '',
    reminderOffsetMin: 60,
    startsAt,
    endsAt: startsAt + HOUR_MS,
  };
  const save = (fields = {}) =>
    group.captureChange(path, () =>
      saveEvent.handle(group.getContext(), { ...key, form: { ...form, ...fields } }),
    );
  const cancel = () => group.captureChange(path, () => cancelEvent.handle(group.getContext(), key));
  const notify = (change) => notifyEventChange.handle(group.getContext(), change);
  let creation;

  beforeEach(async () => {
    creation = await save();
    for (const [uid, answer] of Object.entries({ leader: 'yes', anna: 'maybe', ben: 'no' })) {
      await group.db.doc(`${path}/rsvps/${uid}`).set({ answer });
    }
  });

  test('that is new reaches every member but its author', async () => {
    await notify(creation);
    expect(group.listPushes()).toMatchObject([
      { uids: ['anna', 'ben'], body: 'New event: Supper', route: '/group/parish/events/supper' },
    ]);
  });

  test.each([
    ['New time: Supper', { startsAt: startsAt - HOUR_MS }],
    ['New place: Supper', { place: 'Garden' }],
    ['Updated: Picnic', { title: 'Picnic' }],
  ])('that changes tells those attending "%s"', async (body, fields) => {
    await notify(await save(fields));
    expect(group.listPushes()).toMatchObject([{ uids: ['anna'], body }]);
  });

  test('whose reminder alone changes tells nobody', async () => {
    await notify(await save({ reminderOffsetMin: null }));
    expect(group.listPushes()).toEqual([]);
  });

  test('that is cancelled says so, and a late trigger of an earlier edit stays silent', async () => {
    const edit = await save({ place: 'Garden' });
    await notify(await cancel());
    await notify(edit);
    expect(group.listPushes()).toMatchObject([{ uids: ['anna'], body: 'Cancelled: Supper' }]);
  });
});

describe('a membership', () => {
  const setStatus = (status, displayName = 'Clare') =>
    group.captureChange('groups/parish/memberships/clare', () =>
      group.addMembers(['clare'], { membership: { status, displayName } }),
    );
  const notify = (change) => handleMembershipChange.handle(group.getContext(), change);

  test('request reaches only the leaders', async () => {
    await notify(await setStatus('pending'));
    expect(group.listPushes()).toMatchObject([
      { uids: ['leader'], body: 'Clare asked to join.', route: '/group/parish/manage' },
    ]);
  });

  test('request never carries a name that the profanity filter refuses', async () => {
    await notify(await setStatus('pending', 'fuck you'));
    expect(group.listPushes()).toMatchObject([{ body: 'Open Ambo to see what’s new.' }]);
  });

  test('approval reaches the new member, and the overtaken request nobody', async () => {
    const request = await setStatus('pending');
    await notify(await setStatus('active'));
    await notify(request);
    expect(group.listPushes()).toMatchObject([{ uids: ['clare'], route: '/group/parish' }]);
  });
});

describe('a chat message', () => {
  async function sendMessage(seconds, text) {
    const createdAt = addSeconds(NOW, seconds);
    const reference = group.db.doc(`groups/parish/messages/at${seconds}`);
    const message = {
      groupId: 'parish',
      senderId: 'anna',
      clientId: reference.id,
      text,
      replyToId: null,
      reactions: {},
      status: 'sent',
      createdAt,
    };
    const change = await group.captureChange(reference.path, () => reference.set(message));
    await notifyChatMessage.handle(group.getContext(createdAt), change);
    return change;
  }

  test('skips its sender and those who muted the group or blocked the sender', async () => {
    await group.addMembers(['muted'], { user: { mutedGroupIds: ['parish'] } });
    await group.addMembers(['blocker'], { user: { blockedUserIds: ['anna'] } });
    await sendMessage(0, 'Hello');
    expect(group.listPushes()).toMatchObject([{ uids: ['ben', 'leader'], body: 'Monica: Hello' }]);
  });

  test('is pushed at most once a minute for each group', async () => {
    await Promise.all([sendMessage(0, 'First'), sendMessage(1, 'First')]);
    await sendMessage(59, 'Second');
    await sendMessage(61, 'Third');
    expect(group.listPushes().map(({ body }) => body)).toEqual(['Monica: First', 'Monica: Third']);
  });

  test('is not pushed again by a repeated trigger', async () => {
    const change = await sendMessage(0, 'Hello');
    await notifyChatMessage.handle(group.getContext(addMinutes(NOW, 2)), change);
    expect(group.listPushes()).toHaveLength(1);
  });

  test('that the profanity filter refuses is not pushed', async () => {
    await sendMessage(0, 'fuck this');
    expect(group.listPushes()).toEqual([]);
  });
});

describe('a token', () => {
  const register = (uid, value, isEnabled = true) =>
    setPushToken.handle(group.getContext(NOW, uid), { token: { platform: 'android', value }, isEnabled });

  test('moves to the account that registers it', async () => {
    await register('ben', 'anna');
    expect([await readTokens('anna'), await readTokens('ben')]).toEqual([[], ['ben', 'anna']]);
  });

  test('leaves the old account when a user without a profile signs in', async () => {
    await register('newcomer', 'anna');
    expect(await readTokens('anna')).toEqual([]);
  });

  test('is removed without the account’s other tokens', async () => {
    await register('anna', 'tablet');
    await register('anna', 'anna', false);
    expect(await readTokens('anna')).toEqual(['tablet']);
  });

  test('displaces the oldest of ten', async () => {
    for (let index = 0; index < 10; index += 1) await register('anna', `t${index}`);
    expect(await readTokens('anna')).toEqual(['t0', 't1', 't2', 't3', 't4', 't5', 't6', 't7', 't8', 't9']);
  });

  test('with a slash is refused', async () => {
    await expect(register('anna', 'a/b')).rejects.toMatchObject({ code: 'invalid-input' });
  });

  test('is removed with all the others on request', async () => {
    await register('anna', 'tablet');
    await removeAllPushTokens(group.getContext(), 'anna');
    expect(await readTokens('anna')).toEqual([]);
  });
});
