import { randomUUID } from 'node:crypto';
import * as friends from '../../../functions/src/friends';
import { renameUser } from '../../../functions/src/profile';
import { readDocument, writeDocument } from '../../support/database';
import { writeGroup } from '../../support/groups';
import { createServerContext } from '../../support/serverContext';
import { createUser } from '../../support/users';

const NOW = new Date('2030-03-10T02:00:00Z');

async function createCaller(fields = {}) {
  const uid = await createUser(fields);
  const call = (definition, input = {}) => definition.handle(createServerContext({ uid, now: NOW }), input);
  const { code } = await call(friends.getFriendList);
  return {
    uid,
    code,
    call,
    add: (other) => call(friends.addFriend, { code: other.code }),
    listNames: async () => (await call(friends.getFriendList)).friends.map(({ displayName }) => displayName),
    update: (userFields) => writeDocument(`users/${uid}`, userFields),
  };
}

let monica;
let dominic;

beforeEach(async () => {
  [monica, dominic] = await Promise.all([createCaller(), createCaller({ displayName: 'Dominic' })]);
});

describe('a friend code', () => {
  test('stays the same between requests', async () => {
    expect(await monica.call(friends.getFriendList)).toEqual({ code: monica.code, friends: [] });
  });

  test('previews its owner’s name without adding them', async () => {
    expect(await monica.call(friends.previewFriend, { code: dominic.code })).toEqual({
      userId: dominic.uid,
      displayName: 'Dominic',
      isFriend: false,
    });
    expect(await monica.listNames()).toEqual([]);
  });

  test('stops working once replaced, and the new one works', async () => {
    const replacement = await dominic.call(friends.replaceFriendCode);

    await expect(monica.add(dominic)).rejects.toMatchObject({ code: 'friend-code-not-found' });
    await expect(monica.add(replacement)).resolves.toMatchObject({ displayName: 'Dominic' });
  });

  test('is refused for its owner', async () => {
    await expect(monica.add(monica)).rejects.toMatchObject({ code: 'friend-code-own' });
  });

  test('counts a failed look-up toward the daily limit', async () => {
    await writeDocument(`users/${monica.uid}/rateLimits/lookUpFriendCode`, { day: '2030-03-10', count: 199 });

    await expect(monica.add({ code: '22222222' })).rejects.toMatchObject({ code: 'friend-code-not-found' });
    await expect(monica.add(dominic)).rejects.toMatchObject({ code: 'rate-limited' });
  });
});

describe('a friendship', () => {
  test('is mutual, and exists once after repeats from either side', async () => {
    await monica.add(dominic);
    await monica.add(dominic);
    await dominic.add(monica);

    expect([await monica.listNames(), await dominic.listNames()]).toEqual([['Dominic'], ['Monica']]);
  });

  test('ends for both when either removes it', async () => {
    await monica.add(dominic);

    await dominic.call(friends.removeFriend, { friendId: monica.uid });

    expect([await monica.listNames(), await dominic.listNames()]).toEqual([[], []]);
  });

  test.each([
    ['America/Chicago', 7],
    ['Europe/Rome', 0],
  ])('reveals only the name and the streak by the friend’s calendar (%s)', async (timeZone, streakCount) => {
    await dominic.update({ streakCount: 7, lastActiveDate: '2030-03-08', timeZone });

    expect(await monica.add(dominic)).toEqual({ userId: dominic.uid, displayName: 'Dominic', streakCount });
  });

  test.each(['deletionRequestedAt', 'suspendedAt'])('is hidden once the friend has %s', async (field) => {
    await monica.add(dominic);

    await dominic.update({ [field]: NOW });

    expect(await monica.listNames()).toEqual([]);
  });

  test('is refused when the other user has 200 friends', async () => {
    const { db } = createServerContext();
    const batch = db.batch();
    for (let index = 0; index < 200; index += 1) {
      batch.create(db.collection('friendships').doc(), { userIds: [dominic.uid, randomUUID()] });
    }
    await batch.commit();

    await expect(monica.add(dominic)).rejects.toMatchObject({ code: 'friend-limit-reached' });
  });
});

describe('a block', () => {
  test('is explained to the user who set it', async () => {
    await monica.update({ blockedUserIds: [dominic.uid] });

    await expect(monica.add(dominic)).rejects.toMatchObject({ code: 'friend-blocked' });
  });

  test.each(['previewFriend', 'addFriend'])(
    'looks like an unknown code to the blocked user in %s',
    async (name) => {
      await monica.update({ blockedUserIds: [dominic.uid] });

      for (const code of [monica.code, '22222222']) {
        await expect(dominic.call(friends[name], { code })).rejects.toMatchObject({
          code: 'friend-code-not-found',
          message: 'No user owns the code',
        });
      }
    },
  );

  test('hides a friendship from both users until it is lifted', async () => {
    await monica.add(dominic);

    await monica.update({ blockedUserIds: [dominic.uid] });
    expect([await monica.listNames(), await dominic.listNames()]).toEqual([[], []]);

    await monica.update({ blockedUserIds: [] });
    expect(await dominic.listNames()).toEqual(['Monica']);
  });
});

describe('a rename', () => {
  test('reaches friends and groups in its normalized form', async () => {
    const groupId = await writeGroup(dominic.uid, [monica.uid]);
    await monica.add(dominic);

    await monica.call(renameUser, { displayName: '  The\u0301re\u0300se   M. ' });

    expect(await dominic.listNames()).toEqual(['Thérèse M.']);
    expect(await readDocument(`groups/${groupId}/memberships/${monica.uid}`)).toMatchObject({
      displayName: 'Thérèse M.',
    });
  });

  test.each(['monica@example.com', '555 123 4567', 'M'])(
    'to "%s" is refused by the server',
    async (displayName) => {
      await expect(monica.call(renameUser, { displayName })).rejects.toMatchObject({ code: 'invalid-input' });
      expect(await readDocument(`users/${monica.uid}`)).toMatchObject({ displayName: 'Monica' });
    },
  );
});
