import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openDatabaseAsync } from 'expo-sqlite';
import { openBrowserAsync } from 'expo-web-browser';
import { FlatList } from 'react-native';
import { createAccount } from '../../support/accounts';
import { launchApp, launchSignedIn, openRoute, press, typeText } from '../../support/app';
import { addCleanup } from '../../support/cleanups';
import { readMessageTexts, writeMessage, writeNumberedMessages } from '../../support/chat';
import { readCollection, readDocument, writeDocument } from '../../support/database';
import { writeGroup, writeMembership } from '../../support/groups';
import { waitUntil } from '../../support/waitUntil';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

/** Signs in a member of a group in which "Dominic" has asked one question. */
async function launchAsMember(membershipFields = {}, serviceOverrides = {}) {
  const account = await createAccount();
  const groupId = await writeGroup('dominic');
  await writeMembership(groupId, account.uid, { decidedAt: new Date(0), ...membershipFields });
  const questionId = await writeMessage(groupId, 'dominic', { text: 'Who is free on Friday?' });
  const phone = await launchSignedIn(account, serviceOverrides);
  return { uid: account.uid, groupId, questionId, phone };
}

async function openChat(groupId) {
  openRoute(`/group/${groupId}`);
  await screen.findByRole('button', { name: /Who is free on Friday/ });
  await screen.findAllByText(/^Dominic/);
}

async function sendText(text) {
  await typeText('Message', text);
  await press('Send');
}

function waitUntilGone(text) {
  return waitUntil(() => expect(screen.queryByText(text)).toBeNull());
}

/** Jest lays nothing out, so this records the text and position of each row that is scrolled to. */
function recordScrolls() {
  const scrolls = [];
  const spy = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation(function ({
    index,
    viewPosition,
  }) {
    scrolls.push([this.props.data[index].message.text, viewPosition]);
  });
  addCleanup(() => spy.mockRestore());
  return scrolls;
}

test('acceptance 8: a message sent offline shows as queued, then as sent within 10 s of reconnecting', async () => {
  const { groupId, phone } = await launchAsMember();
  await openChat(groupId);
  phone.setOnline(false);

  await sendText('  I can come at five ');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  phone.setOnline(true);

  expect(await screen.findByLabelText(/^Sent at/, {}, { timeout: 10_000 })).toBeOnTheScreen();
  expect(screen.getAllByText('I can come at five')).toHaveLength(1);
  expect(await readMessageTexts(groupId)).toEqual(['Who is free on Friday?', 'I can come at five']);
  expect(phone.reportedErrors).toEqual([]);
});

test('opens offline after a restart with its messages, names and draft', async () => {
  const { groupId, phone } = await launchAsMember();
  await openChat(groupId);
  await typeText('Message', 'I can bring');

  phone.setOnline(false);
  await launchApp(phone);
  await screen.findByText('Your journey');
  await openChat(groupId);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('I can bring');
});

test('counts a message as unread until its chat has been open', async () => {
  const { uid, groupId } = await launchAsMember();
  await screen.findByLabelText('Groups, 1 unread');

  await openChat(groupId);
  expect(screen.getByText('Unread messages')).toBeOnTheScreen();
  await press('Back');

  expect(await screen.findByLabelText('Groups')).toBeOnTheScreen();
  await waitUntil(async () => expect(await readDocument(`users/${uid}/readStates/${groupId}`)).toBeDefined());
});

test('opens with the first unread message at the top', async () => {
  const { groupId } = await launchAsMember();
  await writeMessage(groupId, 'dominic', { text: 'We start at five' });
  await screen.findByLabelText('Groups, 2 unread');
  const scrolls = recordScrolls();

  await openChat(groupId);

  await waitUntil(() => expect(scrolls).toEqual([['Who is free on Friday?', 1]]));
});

test('loads an older page to go to a quoted message', async () => {
  const { groupId, questionId } = await launchAsMember();
  const scrolls = recordScrolls();
  await writeNumberedMessages(groupId, 'dominic', { last: 30 });
  await writeMessage(groupId, 'dominic', { text: 'Anyone?', replyToId: questionId });
  await screen.findByLabelText('Groups, 32 unread');
  openRoute(`/group/${groupId}`);

  await press(/Who is free/, 'link');

  await waitUntil(() => expect(scrolls).toEqual([['Who is free on Friday?', 0.5]]));
});

test('stores a reply without the quoted text, and deletes it for everyone', async () => {
  const { uid, groupId, questionId } = await launchAsMember();
  const readReply = async () =>
    (await readCollection(`groups/${groupId}/messages`)).find(({ senderId }) => senderId === uid);
  await openChat(groupId);

  await press(/Who is free/);
  await press('Reply');
  await sendText('Count me in');
  await screen.findByLabelText(/^Sent at/);
  expect(await readReply()).toMatchObject({ text: 'Count me in', replyToId: questionId });
  await press(/Count me in/);
  await press('Delete');
  await press('Delete for everyone');

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  await waitUntil(async () => expect(await readReply()).toMatchObject({ text: '', status: 'deleted' }));
});

test('shows a reaction made offline at once, and stores it after reconnecting', async () => {
  const { uid, groupId, questionId, phone } = await launchAsMember();
  await openChat(groupId);
  phone.setOnline(false);

  await press(/Who is free/);
  await press('React with 🙏');
  expect(await screen.findByRole('button', { name: '🙏 1', selected: true })).toBeOnTheScreen();
  phone.setOnline(true);

  await waitUntil(async () => {
    const { reactions } = await readDocument(`groups/${groupId}/messages/${questionId}`);
    expect(reactions).toEqual({ '🙏': [uid] });
  }, 90_000);
});

test('keeps obscene text in the composer and sends nothing', async () => {
  const { groupId } = await launchAsMember();
  await openChat(groupId);

  await sendText('fuck this');

  expect(await screen.findByText('Please reword this without slurs or obscenity.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('fuck this');
  expect(screen.queryByText('Queued')).toBeNull();
});

test('opens a link and copies the text of a message from a deleted user', async () => {
  const { groupId } = await launchAsMember();
  await writeMessage(groupId, 'no-membership', { text: 'Readings: https://example.org/today' });
  await writeMessage(groupId, null, { text: '', status: 'deleted' });
  await openChat(groupId);

  await waitUntil(() => expect(screen.getAllByText('Deleted user')).toHaveLength(2));
  await press('https://example.org/today', 'link');
  await press(/Readings/);
  await press('Copy');

  await waitUntil(() => expect(setStringAsync).toHaveBeenCalledWith('Readings: https://example.org/today'));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/today');
});

test('hides a blocked user’s messages until they are unblocked in Settings', async () => {
  const { groupId } = await launchAsMember();
  const { uid: senderId } = await createAccount({ displayName: 'Leo' });
  await writeMembership(groupId, senderId, { displayName: 'Leo' });
  await writeMessage(groupId, senderId, { text: 'Buy my raffle tickets' });
  await openChat(groupId);

  await press(/raffle tickets/);
  await press('Block Leo');
  await press('Block');
  await waitUntilGone('Buy my raffle tickets');
  openRoute('/settings/blocked');
  await press('Unblock Leo');
  await press('Back');

  expect(await screen.findByText('Buy my raffle tickets')).toBeOnTheScreen();
});

test('lets a leader delete a reported message from Reports', async () => {
  const { groupId, questionId } = await launchAsMember({ role: 'leader' });
  await openChat(groupId);
  await press(/Who is free/);
  await press('Report message');
  await press('Spam or a scam', 'radio');
  await press('Send report');
  await waitUntilGone('Send report');

  openRoute(`/group/${groupId}/reports`);
  await press('Delete message');
  await press('Delete for everyone');

  expect(await screen.findByText('No reports to review')).toBeOnTheScreen();
  expect(await readDocument(`groups/${groupId}/messages/${questionId}`)).toMatchObject({
    text: '',
    deletedBy: 'leader',
  });
});

test('erases a removed member’s cached and queued messages', async () => {
  const databaseName = randomUUID();
  const { uid, groupId, phone } = await launchAsMember({}, { databaseName });
  await openChat(groupId);
  phone.setOnline(false);
  await sendText('I can come at five');
  await screen.findByText('Queued');

  await writeDocument(`groups/${groupId}/memberships/${uid}`, { status: 'removed' });
  phone.setOnline(true);

  await screen.findByText('Join or create a group');
  const database = await openDatabaseAsync(databaseName);
  await waitUntil(async () => {
    const rows = await database.getAllAsync(
      'SELECT json FROM documents UNION SELECT payload FROM sync_queue',
    );
    expect(JSON.stringify(rows)).not.toMatch(/Who is free|come at five/);
  });
});
