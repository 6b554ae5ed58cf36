import { randomUUID } from 'node:crypto';
import {
  decideJoinRequest,
  leaveGroup,
  previewInvite,
  regenerateInviteCode,
  removeMember,
  requestToJoin,
  setMemberRole,
} from '../../../functions/src/groups';
import { readDocument, writeDocument } from '../../support/database';
import { writeGroup, writeInviteCode, writeMembership } from '../../support/groups';
import { createServerUser, readLeaderIds } from '../../support/groupServer';

/** A group of one leader, and a user who is not in it. */
async function arrangeGroup() {
  const [leader, user] = await Promise.all([createServerUser(), createServerUser({ displayName: 'Clare' })]);
  const groupId = await writeGroup(leader.uid);
  const code = await writeInviteCode(groupId);
  return {
    leader,
    user,
    groupId,
    code,
    key: { groupId, userId: user.uid },
    readMembership: () => readDocument(`groups/${groupId}/memberships/${user.uid}`),
    readNote: () => readDocument(`groups/${groupId}/requestNotes/${user.uid}`),
    readMemberCount: async () => (await readDocument(`groups/${groupId}`)).memberCount,
  };
}

/** The same, with `user` active in `role`. */
async function arrangeMember(role = 'member') {
  const group = await arrangeGroup();
  await writeMembership(group.groupId, group.user.uid, { role });
  await writeDocument(`groups/${group.groupId}`, { memberCount: 2 });
  return group;
}

const getRefusalCodes = (results) => results.filter(({ reason }) => reason).map(({ reason }) => reason.code);

describe('invites', () => {
  test('a preview holds the public details and no uid', async () => {
    const { user, groupId, code } = await arrangeGroup();
    expect(await user.run(previewInvite, { code })).toEqual({
      group: {
        id: groupId,
        name: 'St. Anne Parish',
        type: 'parish',
        description: '',
        imageUrl: null,
        memberCount: 1,
      },
    });
  });

  test('a new code works and the replaced one is not found', async () => {
    const { leader, user, groupId, code } = await arrangeGroup();
    const invite = await leader.run(regenerateInviteCode, { groupId });

    expect(await user.run(previewInvite, invite)).toMatchObject({ group: { id: groupId } });
    await expect(user.run(previewInvite, { code })).rejects.toMatchObject({ code: 'invite-not-found' });
    await expect(user.run(requestToJoin, { code, note: '' })).rejects.toMatchObject({
      code: 'invite-not-found',
    });
  });

  test('a failed look-up counts toward the daily limit', async () => {
    const { user, code } = await arrangeGroup();
    await writeDocument(`users/${user.uid}/rateLimits/lookUpInvite`, {
      day: new Date().toISOString().slice(0, 10),
      count: 99,
    });
    await expect(user.run(requestToJoin, { code: '22222222', note: '' })).rejects.toMatchObject({
      code: 'invite-not-found',
    });
    await expect(user.run(previewInvite, { code })).rejects.toMatchObject({ code: 'rate-limited' });
  });
});

describe('requests', () => {
  test('a note is kept apart from the membership, and erased by the decision', async () => {
    const { leader, user, code, key, readMembership, readNote } = await arrangeGroup();
    await user.run(requestToJoin, { code, note: ' From the choir ' });
    expect(await readNote()).toEqual({ userId: user.uid, note: 'From the choir' });
    expect(JSON.stringify(await readMembership())).not.toContain('choir');

    await leader.run(decideJoinRequest, { ...key, status: 'active' });
    expect(await readNote()).toBeUndefined();
  });

  test('a withdrawn request leaves no document', async () => {
    const { user, groupId, code, readMembership, readNote, readMemberCount } = await arrangeGroup();
    await user.run(requestToJoin, { code, note: 'From the choir' });
    await user.run(leaveGroup, { groupId });
    expect([await readMembership(), await readNote(), await readMemberCount()]).toEqual([
      undefined,
      undefined,
      1,
    ]);
  });

  test('a leader who requests their own group stays its leader', async () => {
    const { leader, code } = await arrangeGroup();
    expect(await leader.run(requestToJoin, { code, note: '' })).toMatchObject({
      status: 'active',
      role: 'leader',
    });
  });

  test('a removed leader who asks again is a pending member', async () => {
    const { leader, user, code, key, readMembership } = await arrangeMember('leader');
    await leader.run(removeMember, key);
    await user.run(requestToJoin, { code, note: '' });
    expect(await readMembership()).toMatchObject({ status: 'pending', role: 'member', hasJoined: true });
  });

  test('a rejected request cannot then be approved', async () => {
    const { leader, user, code, key } = await arrangeGroup();
    await user.run(requestToJoin, { code, note: '' });
    await leader.run(decideJoinRequest, { ...key, status: 'rejected' });
    await expect(leader.run(decideJoinRequest, { ...key, status: 'active' })).rejects.toMatchObject({
      code: 'request-already-decided',
    });
  });

  test('a user in 50 groups cannot request another', async () => {
    const { user, code } = await arrangeGroup();
    await Promise.all(Array.from({ length: 50 }, () => writeMembership(randomUUID(), user.uid)));
    await expect(user.run(requestToJoin, { code, note: '' })).rejects.toMatchObject({
      code: 'group-limit-reached',
    });
  });

  test('a suspended user cannot request', async () => {
    const { code } = await arrangeGroup();
    const user = await createServerUser({ suspendedAt: new Date() });
    await expect(user.run(requestToJoin, { code, note: '' })).rejects.toMatchObject({
      code: 'account-suspended',
    });
  });
});

describe('memberCount', () => {
  test('counts a member once under repeated and concurrent approvals', async () => {
    const { leader, user, code, key, readMemberCount } = await arrangeGroup();
    await user.run(requestToJoin, { code, note: '' });
    const approve = () => leader.run(decideJoinRequest, { ...key, status: 'active' });
    await Promise.all([approve(), approve()]);
    await approve();
    expect(await readMemberCount()).toBe(2);
  });

  test('follows the winner when an approval races a rejection', async () => {
    const { leader, user, code, key, readMembership, readMemberCount } = await arrangeGroup();
    await user.run(requestToJoin, { code, note: '' });
    const results = await Promise.allSettled(
      ['active', 'rejected'].map((status) => leader.run(decideJoinRequest, { ...key, status })),
    );

    expect(getRefusalCodes(results)).toEqual(['request-already-decided']);
    expect([
      ['active', 2],
      ['rejected', 1],
    ]).toContainEqual([(await readMembership()).status, await readMemberCount()]);
  });

  test('drops by one when a member leaves while being removed', async () => {
    const { leader, user, groupId, key, readMemberCount } = await arrangeMember();
    await Promise.all([user.run(leaveGroup, { groupId }), leader.run(removeMember, key)]);
    await user.run(leaveGroup, { groupId });
    expect(await readMemberCount()).toBe(1);
  });
});

describe('leaders', () => {
  test('two leaders leaving at once leave one leader', async () => {
    const { leader, user, groupId, readMemberCount } = await arrangeMember('leader');
    const results = await Promise.allSettled([leader, user].map(({ run }) => run(leaveGroup, { groupId })));

    expect(getRefusalCodes(results)).toEqual(['last-leader']);
    expect(await readLeaderIds(groupId)).toHaveLength(1);
    expect(await readMemberCount()).toBe(1);
  });

  test('two leaders stepping each other down at once leave one leader', async () => {
    const { leader, user, groupId } = await arrangeMember('leader');
    const results = await Promise.allSettled([
      leader.run(setMemberRole, { groupId, userId: user.uid, role: 'member' }),
      user.run(setMemberRole, { groupId, userId: leader.uid, role: 'member' }),
    ]);
    expect(getRefusalCodes(results)).toEqual(['not-a-leader']);
    expect(await readLeaderIds(groupId)).toHaveLength(1);
  });

  test.each([
    ['step down', setMemberRole, { role: 'member' }],
    ['remove themselves', removeMember, {}],
  ])('the sole leader cannot %s', async (_title, definition, fields) => {
    const { leader, groupId } = await arrangeMember();
    await expect(leader.run(definition, { groupId, userId: leader.uid, ...fields })).rejects.toMatchObject({
      code: 'last-leader',
    });
  });

  test('a pending user cannot be promoted', async () => {
    const { leader, user, code, key } = await arrangeGroup();
    await user.run(requestToJoin, { code, note: '' });
    await expect(leader.run(setMemberRole, { ...key, role: 'leader' })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('a member cannot use a leader’s callables', async () => {
    const { user, groupId, key } = await arrangeMember();
    const results = await Promise.allSettled([
      user.run(setMemberRole, { ...key, role: 'leader' }),
      user.run(decideJoinRequest, { ...key, status: 'active' }),
      user.run(removeMember, key),
      user.run(regenerateInviteCode, { groupId }),
    ]);
    expect(getRefusalCodes(results)).toEqual(Array(4).fill('not-a-leader'));
  });
});
