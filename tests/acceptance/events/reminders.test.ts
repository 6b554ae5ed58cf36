import { saveEventCallable } from '@ambo/core/events/callables';
import { addMinutes } from 'date-fns/addMinutes';
import { runJob } from '../../../dev/backendAddress';
import { cancelEvent, saveEvent, sendEventReminders } from '../../../functions/src/events';
import { createAccount } from '../../support/accounts';
import { backendAddress } from '../../support/database';
import { writeRsvp } from '../../support/events';
import { writeGroup } from '../../support/groups';
import { readPushes, writeRecipient } from '../../support/push';
import { createIsolatedGroup, HOUR_MS, NOW } from './isolatedGroup';

const START = NOW.getTime() + 48 * HOUR_MS;

function createForm(startsAt, fields = {}) {
  return {
    title: 'Parish supper',
    place: 'Parish hall',
    description: '',
    reminderOffsetMin: 60,
    startsAt,
    endsAt: startsAt + HOUR_MS,
    ...fields,
  };
}

test('acceptance 9: a member who answered yes gets nothing 61 minutes before and one push at 60', async () => {
  const [leader, memberId] = await Promise.all([createAccount(), writeRecipient()]);
  const groupId = await writeGroup(leader.uid, [memberId]);
  const startsAt = Date.now() + 2 * HOUR_MS;
  await leader.call(saveEventCallable, { groupId, eventId: 'supper', form: createForm(startsAt) });
  await writeRsvp(groupId, 'supper', memberId, 'yes');
  const readReminders = async () =>
    (await readPushes(memberId)).filter(({ title }) => title === 'Parish supper');

  await runJob(backendAddress, 'sendEventReminders', addMinutes(startsAt, -61));
  expect(await readReminders()).toEqual([]);
  await runJob(backendAddress, 'sendEventReminders', addMinutes(startsAt, -60));
  await runJob(backendAddress, 'sendEventReminders', addMinutes(startsAt, -50));

  expect(await readReminders()).toEqual([
    {
      title: 'Parish supper',
      body: 'Starts in 1 hour · Parish hall',
      route: `/group/${groupId}/events/supper`,
      collapseId: `reminder/${groupId}/supper`,
      timeToLiveMs: 3_600_000,
    },
  ]);
});

describe('with one member who answered yes', () => {
  let group;
  const save = (form, now = NOW) =>
    saveEvent.handle(group.getContext(now), { groupId: 'parish', eventId: 'supper', form });
  const runAt = (minutesFromStart) =>
    sendEventReminders.run(group.getContext(addMinutes(START, minutesFromStart)));
  const setAnswer = (uid, answer) => group.db.doc(`groups/parish/events/supper/rsvps/${uid}`).set({ answer });

  beforeEach(async () => {
    group = await createIsolatedGroup();
    await group.addMembers(['anna']);
    await save(createForm(START));
    await setAnswer('anna', 'yes');
  });

  test('two overlapping runs send one reminder', async () => {
    await Promise.all([runAt(-60), runAt(-60)]);
    expect(group.listPushes()).toMatchObject([{ uids: ['anna'] }]);
  });

  test('a run that starts while another is sending sends nothing', async () => {
    group.send.mockImplementationOnce(async () => {
      await runAt(-59);
      return { deadTokens: [], retryableTokens: [] };
    });
    await runAt(-60);
    expect(group.listPushes()).toHaveLength(1);
  });

  test('reminds those who answered maybe, but not no, removed, silent or switched off', async () => {
    await group.addMembers(['maybe', 'no', 'silent']);
    await group.addMembers(['removed'], { membership: { status: 'removed' } });
    await group.addMembers(['off'], { user: { disabledNotificationKinds: ['reminders'] } });
    await Promise.all([
      setAnswer('maybe', 'maybe'),
      setAnswer('no', 'no'),
      setAnswer('removed', 'yes'),
      setAnswer('off', 'yes'),
    ]);
    await runAt(-60);
    expect(group.listPushes()).toMatchObject([{ uids: ['anna', 'maybe'] }]);
  });

  test('an event moved after its reminder went out gets a new one', async () => {
    await runAt(-60);
    await save(createForm(START + 3 * HOUR_MS));
    await runAt(119);
    expect(group.listPushes()).toHaveLength(1);
    await runAt(120);
    expect(group.listPushes()).toHaveLength(2);
  });

  test('an event moved while its reminder is being sent keeps the new one', async () => {
    group.send.mockImplementationOnce(async () => {
      await save(createForm(START + 3 * HOUR_MS));
      return { deadTokens: [], retryableTokens: [] };
    });
    await runAt(-60);
    await runAt(120);
    expect(group.listPushes()).toHaveLength(2);
  });

  test('an edit of the title does not repeat the reminder', async () => {
    await runAt(-60);
    await save(createForm(START, { title: 'Lenten supper' }));
    await runAt(-30);
    expect(group.listPushes()).toHaveLength(1);
  });

  test('an offset of one day reschedules the reminder', async () => {
    await save(createForm(START, { reminderOffsetMin: 1440 }));
    await runAt(-1440);
    expect(group.listPushes()).toMatchObject([{ body: 'Starts in 1 day · Parish hall' }]);
  });

  test.each([
    ['choosing no reminder', () => save(createForm(START, { reminderOffsetMin: null }))],
    ['cancelling', () => cancelEvent.handle(group.getContext(), { groupId: 'parish', eventId: 'supper' })],
  ])('%s stops the reminder', async (_name, change) => {
    await change();
    await runAt(-60);
    expect(group.listPushes()).toEqual([]);
  });

  test('a late run sends, with the time that is left', async () => {
    await runAt(-7);
    expect(group.listPushes()).toMatchObject([{ body: 'Starts in 7 minutes · Parish hall' }]);
  });

  test('a run after the start sends nothing', async () => {
    await runAt(0);
    expect(group.listPushes()).toEqual([]);
  });

  test('the next run retries a failed send under the same collapse id', async () => {
    group.send.mockResolvedValueOnce({ deadTokens: [], retryableTokens: ['anna'] });
    await expect(runAt(-60)).rejects.toThrow('1 of 1 reminders failed');
    await runAt(-59);
    await runAt(-50);
    expect(group.listPushes().map(({ collapseId }) => collapseId)).toEqual([
      'reminder/parish/supper',
      'reminder/parish/supper',
    ]);
  });

  test('a send that keeps failing is retried at growing intervals', async () => {
    group.send.mockResolvedValue({ deadTokens: [], retryableTokens: ['anna'] });
    const failedMinutes = [];
    for (let minute = -60; minute <= -52; minute += 1) {
      await runAt(minute).catch(() => failedMinutes.push(minute));
    }
    expect(failedMinutes).toEqual([-60, -59, -58, -56, -52]);
  });
});
