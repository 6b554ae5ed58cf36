import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { startLessonCallable } from '@ambo/core/learn/callables';
import { doc, getDocFromServer } from 'firebase/firestore';
import { PROJECT_ID } from '../../../dev/backendAddress';
import { runCommand } from '../../../functions/src/admin/runCommand';
import { createAccount, PLUS } from '../../support/accounts';
import { readDocument, writeDocument } from '../../support/database';
import { writeGroup, writeMembership } from '../../support/groups';
import { createServerContext } from '../../support/serverContext';

const LESSON_START = { lessonId: '1-1', level: 1, timeZone: 'UTC' };

function runAdmin(...commandLine) {
  return runCommand(createServerContext(), commandLine);
}

/** Older than any other test's report, so that it is on the list's only page. */
async function writeReport(fields) {
  const reportId = randomUUID();
  await writeDocument(`reports/${reportId}`, {
    kind: 'message',
    status: 'open',
    createdAt: new Date(0),
    ...fields,
  });
  return reportId;
}

test('lists an open report, with control characters escaped, until it is resolved', async () => {
  const reportId = await writeReport({ text: 'Buy\u001b[2J now' });
  expect(await runAdmin('reports')).toContain(
    `${reportId}  1970-01-01T00:00:00.000Z\n  kind: 'message'\n  text: 'Buy\\x1B[2J now'`,
  );

  await runAdmin('resolve', reportId);
  expect(await runAdmin('reports')).not.toContain(reportId);
});

test('removes a reported message and resolves its report', async () => {
  const groupId = await writeGroup(randomUUID());
  await writeDocument(`groups/${groupId}/messages/spam`, { text: 'Buy now', status: 'sent' });
  const reportId = await writeReport({ groupId, subjectId: 'spam' });
  await runAdmin('remove-message', reportId);

  expect(await readDocument(`groups/${groupId}/messages/spam`)).toMatchObject({
    text: '',
    status: 'deleted',
  });
  expect(await readDocument(`reports/${reportId}`)).toMatchObject({ status: 'resolved' });
});

test('a suspended member loses group data and callables at once, with the same ID token', async () => {
  const member = await createAccount();
  const groupId = await writeGroup(randomUUID(), [member.uid]);
  const readGroup = () => getDocFromServer(doc(member.firestore, 'groups', groupId));
  expect((await readGroup()).exists()).toBe(true);
  await runAdmin('suspend', member.uid);

  await expect(readGroup()).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(member.call(startLessonCallable, LESSON_START)).rejects.toMatchObject({
    code: 'account-suspended',
  });
  expect(await readDocument(`groups/${groupId}`)).toMatchObject({ memberCount: 1 });
});

test('a sole leader is suspended too, and can have the group back after reinstatement', async () => {
  const leader = await createAccount();
  const groupId = await writeGroup(leader.uid);
  expect(await runAdmin('suspend', leader.uid)).toContain(
    `Group ${groupId} (memberCount 1) has no other leader`,
  );
  await expect(runAdmin('promote', groupId, leader.uid)).rejects.toMatchObject({ code: 'account-suspended' });

  await runAdmin('reinstate', leader.uid);
  await runAdmin('promote', groupId, leader.uid);
  expect(await readDocument(`groups/${groupId}/memberships/${leader.uid}`)).toMatchObject({
    role: 'leader',
    status: 'active',
  });
  expect(await readDocument(`groups/${groupId}`)).toMatchObject({ memberCount: 1 });
});

test.each([
  ['promote', (groupId, memberId) => runAdmin('promote', groupId, memberId)],
  ['delete-group', (groupId) => runAdmin('delete-group', groupId)],
])('a suspended sole leader’s group has an open report until %s', async (_command, handleGroup) => {
  const [leader, member] = await Promise.all([createAccount(), createAccount()]);
  const groupId = await writeGroup(leader.uid, [member.uid]);
  await runAdmin('suspend', leader.uid);
  expect(await readDocument(`reports/leaderless-${groupId}`)).toMatchObject({ groupId, status: 'open' });

  await handleGroup(groupId, member.uid);
  expect(await readDocument(`reports/leaderless-${groupId}`)).toBeUndefined();
});

test('lists a group’s active members', async () => {
  const [leaderId, memberId, applicantId] = [randomUUID(), randomUUID(), randomUUID()];
  const groupId = await writeGroup(leaderId, [memberId]);
  await writeMembership(groupId, applicantId, { status: 'pending' });

  expect((await runAdmin('members', groupId)).split('\n').sort()).toEqual(
    [
      `${leaderId}  leader  'Dominic'`,
      `${memberId}  member  'Monica'`,
      '2 of 2 members, earliest join request first',
    ].sort(),
  );
});

test('deletes an account by e-mail address once its group is dealt with', async () => {
  const leader = await createAccount();
  const groupId = await writeGroup(leader.uid);
  const email = ` ${leader.loginId.toUpperCase()}@Ambo.example `;
  await expect(runAdmin('delete', email)).rejects.toThrow(groupId);

  await runAdmin('delete-group', groupId);
  await runAdmin('delete', email);
  expect(await readDocument(`deletionRequests/${leader.uid}`)).toMatchObject({ userId: leader.uid });
});

test('a grant never shortens a subscription', async () => {
  const { uid } = await createAccount(PLUS);
  expect(await runAdmin('grant-plus', uid, '2099-01-01')).toBe(
    `${uid} has Plus until 2100-01-01T00:00:00.000Z`,
  );
});

test.each([
  [['grant-plus', 'someone', '2020-01-01'], 'LAST_DAY must be'],
  [['grant-plus', 'someone', '2099-02-30'], 'LAST_DAY must be'],
  [['suspend', 'nobody@ambo.example'], 'No account matches "nobody@ambo.example"'],
  [['resolve', 'missing'], 'Report missing does not exist'],
  [['suspend'], 'Usage:'],
  [['unknown'], 'Usage:'],
])('refuses %j', async (commandLine, message) => {
  await expect(runAdmin(...commandLine)).rejects.toThrow(message);
});

test('npm run admin grants Plus through the last day in UTC', async () => {
  const { uid } = await createAccount();
  const commandLine = ['--project', PROJECT_ID, 'grant-plus', uid, '2099-12-25'];
  await promisify(execFile)('npm', ['run', '-s', 'admin', '--', ...commandLine], { env: process.env });

  const { tier, plusExpiresAt } = await readDocument(`users/${uid}`);
  expect([tier, plusExpiresAt.toDate().toISOString()]).toEqual(['plus', '2099-12-25T23:59:59.999Z']);
});
