import { Timestamp } from 'firebase/firestore';
import { readChatSummary } from '@/services/chat/chatSummary';
import { markAsRead } from '@/services/chat/readState';
import { syncGroup } from '@/services/groups/syncGroups';
import { listMessageTexts, writeNumberedMessages } from '../support/chat';
import { addCleanup } from '../support/cleanups';
import { writeDocument } from '../support/database';
import { writeMembership } from '../support/groups';
import { waitUntil } from '../support/waitUntil';
import { startChatClient } from './chatClient';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function deleteMessage({ groupId }, number: number) {
  return writeDocument(`groups/${groupId}/messages/message-${number}`, { text: '', status: 'deleted' });
}

function waitForTexts(client, expectedTexts: string[]) {
  return waitUntil(async () => expect(await client.readTexts()).toEqual(expectedTexts));
}

/** Caches messages 1 to 10 from a week ago. Offline, 8 is then deleted and 11 to `last` arrive. */
async function startWeekOffline(last: number) {
  const client = await startChatClient();
  const getCreatedAt = (number) => new Date(Date.now() - WEEK_MS + number * 1000);
  await writeNumberedMessages(client.groupId, 'dominic', { last: 10, getCreatedAt });
  await waitForTexts(client, listMessageTexts(10, 1));
  client.phone.setOnline(false);
  await deleteMessage(client, 8);
  await writeNumberedMessages(client.groupId, 'dominic', { first: 11, last });
  await client.restart();
  return client;
}

test('after a week offline, has no gap and none of the text deleted meanwhile', async () => {
  const client = await startWeekOffline(45);
  expect(await client.readTexts()).toEqual(listMessageTexts(10, 1));

  client.phone.setOnline(true);
  await waitForTexts(client, listMessageTexts(45, 16));
  await client.loadOlderPage();

  expect(await client.readTexts()).toEqual([...listMessageTexts(45, 9), '', ...listMessageTexts(7, 1)]);
});

test('after a week offline in a quiet group, clears deleted text within the cached page', async () => {
  const client = await startWeekOffline(11);

  client.phone.setOnline(true);

  await waitForTexts(client, [...listMessageTexts(11, 9), '', ...listMessageTexts(7, 1)]);
});

test('keeps older pages contiguous and current while new messages arrive', async () => {
  const client = await startChatClient();
  await writeNumberedMessages(client.groupId, 'dominic', { last: 33 });
  await waitForTexts(client, listMessageTexts(33, 4));
  await client.loadOlderPage();

  await writeNumberedMessages(client.groupId, 'dominic', { first: 34, last: 36 });
  await deleteMessage(client, 5);
  await deleteMessage(client, 1);

  await waitForTexts(client, [...listMessageTexts(36, 6), '', ...listMessageTexts(4, 2), '']);
});

test('pages through messages that are microseconds apart or share a time, with no gap or repeat', async () => {
  const client = await startChatClient();
  const getCreatedAt = (number) => new Timestamp(1_790_000_000, 999_000_000 + Math.floor(number / 4) * 1000);
  await writeNumberedMessages(client.groupId, 'dominic', { first: 10, last: 74, getCreatedAt });
  await waitForTexts(client, listMessageTexts(74, 45));

  await client.loadOlderPage();
  await client.loadOlderPage();

  expect(await client.readTexts()).toEqual(listMessageTexts(74, 10));
});

test('counts unread messages beyond the cached page, without own ones, until they are read', async () => {
  const client = await startChatClient();
  const { session, groupId, uid } = client;
  const getCreatedAt = (number) => new Date(1_790_000_000_000 + number);
  await writeNumberedMessages(groupId, uid, { last: 2, getCreatedAt });
  await writeNumberedMessages(groupId, 'dominic', { first: 3, last: 35, getCreatedAt });
  await waitUntil(async () => expect((await readChatSummary(session, groupId, [])).unreadCount).toBe(33));

  await markAsRead(session, groupId, getCreatedAt(34).getTime());

  expect((await readChatSummary(session, groupId, [])).unreadCount).toBe(1);
});

test('erases the chat when the group listener is refused and no membership snapshot arrives', async () => {
  const client = await startChatClient();
  await writeNumberedMessages(client.groupId, 'dominic', { last: 1 });
  await waitForTexts(client, ['Message 1']);
  await writeMembership(client.groupId, client.uid, { status: 'removed' });

  addCleanup(syncGroup(client.session, client.groupId));

  await waitForTexts(client, []);
});
