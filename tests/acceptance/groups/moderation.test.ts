import { removeMessageCallable } from '@ambo/core/chat/callables';
import {
  dismissReportCallable,
  listBlockedUsersCallable,
  listGroupReportsCallable,
  reportMemberCallable,
  reportMessageCallable,
} from '@ambo/core/reports/callables';
import { copyReaction } from '../../../functions/src/chat';
import { createAccount } from '../../support/accounts';
import { writeMessage } from '../../support/chat';
import { readDocument, writeDocument } from '../../support/database';
import { writeGroup, writeMembership } from '../../support/groups';
import { createServerContext } from '../../support/serverContext';
import { waitUntil } from '../../support/waitUntil';

let leader;
let member;
let groupId;

beforeEach(async () => {
  [leader, member] = await Promise.all([createAccount(), createAccount()]);
  groupId = await writeGroup(leader.uid, [member.uid, 'teresa']);
});

const readMessage = (messageId) => readDocument(`groups/${groupId}/messages/${messageId}`);
const listReports = (account) => account.call(listGroupReportsCallable, { groupId });

function reportMessage(account, messageId) {
  return account.call(reportMessageCallable, { groupId, messageId, reason: 'spam', note: ' Twice today ' });
}

function reportMember(account, userId) {
  return account.call(reportMemberCallable, { groupId, userId, reason: 'harassment', note: '' });
}

test('clears obscene text that was sent past the phone’s filter', async () => {
  const messageId = await writeMessage(groupId, member.uid, { text: 'fuck this' });

  await waitUntil(
    async () =>
      expect(await readMessage(messageId)).toMatchObject({
        text: '',
        status: 'deleted',
        deletedBy: 'filter',
      }),
    100_000,
  );
});

test('copies a reaction’s current state, however often the trigger runs', async () => {
  const messageId = await writeMessage(groupId, member.uid, { reactions: { '🙏': ['teresa', 'leo'] } });
  await writeDocument(`groups/${groupId}/messages/${messageId}/reactions/teresa`, {
    userId: 'teresa',
    emoji: '❤️',
  });
  const change = { params: { groupId, messageId, userId: 'teresa' } };

  await copyReaction.handle(createServerContext(), change);
  await copyReaction.handle(createServerContext(), change);

  expect((await readMessage(messageId)).reactions).toEqual({ '🙏': ['leo'], '❤️': ['teresa'] });
});

test('lets no member remove another’s message', async () => {
  const messageId = await writeMessage(groupId, 'teresa');

  await expect(member.call(removeMessageCallable, { groupId, messageId })).rejects.toMatchObject({
    code: 'not-a-leader',
  });
});

test('shows leaders a copy of the reported text after its removal, and not who reported it', async () => {
  const messageId = await writeMessage(groupId, 'teresa', { text: 'Buy my raffle tickets' });
  await reportMessage(member, messageId);

  await leader.call(removeMessageCallable, { groupId, messageId });

  expect(await readMessage(messageId)).toMatchObject({ text: '', deletedBy: 'leader' });
  expect(await listReports(leader)).toEqual([
    {
      id: expect.any(String),
      kind: 'message',
      subjectId: messageId,
      reportedUserId: 'teresa',
      text: 'Buy my raffle tickets',
      reason: 'spam',
      note: 'Twice today',
      createdAt: expect.any(Number),
    },
  ]);
});

test('keeps a report about a leader from that leader, and shows it to the others', async () => {
  const coLeader = await createAccount();
  await writeMembership(groupId, coLeader.uid, { role: 'leader' });

  await reportMember(member, leader.uid);

  const [report] = await listReports(coLeader);
  expect(report).toMatchObject({ kind: 'member', text: 'Dominic' });
  expect(await listReports(leader)).toEqual([]);
  await expect(leader.call(dismissReportCallable, { groupId, reportId: report.id })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('leaves a dismissed report open for the operator', async () => {
  await reportMember(member, 'teresa');
  const [{ id: reportId }] = await listReports(leader);

  await leader.call(dismissReportCallable, { groupId, reportId });

  expect(await listReports(leader)).toEqual([]);
  expect(await readDocument(`reports/${reportId}`)).toMatchObject({ status: 'open', reporterId: member.uid });
});

test('lets no leader dismiss another group’s report', async () => {
  await reportMember(member, 'teresa');
  const [{ id: reportId }] = await listReports(leader);

  const dismissal = member.call(dismissReportCallable, { groupId: await writeGroup(member.uid), reportId });

  await expect(dismissal).rejects.toMatchObject({ code: 'not-found' });
});

test('lists no reports for a member', () =>
  expect(listReports(member)).rejects.toMatchObject({ code: 'not-a-leader' }));

test('takes no report from outside the group', async () => {
  const messageId = await writeMessage(groupId, 'teresa');

  await expect(reportMessage(await createAccount(), messageId)).rejects.toMatchObject({
    code: 'not-a-member',
  });
});

test('does not tell a member who has asked to join', async () => {
  await writeMembership(groupId, 'clare', { status: 'pending' });

  await expect(reportMember(member, 'clare')).rejects.toMatchObject({ code: 'not-found' });
});

test('names blocked users, and skips an entry that is no uid', async () => {
  await writeDocument(`users/${member.uid}`, { blockedUserIds: [leader.uid, 'erased', 'a/b'] });

  expect(await member.call(listBlockedUsersCallable)).toEqual([
    { userId: leader.uid, displayName: 'Monica' },
    { userId: 'erased', displayName: null },
  ]);
});
