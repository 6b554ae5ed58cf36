import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDoc, collection, serverTimestamp } from 'firebase/firestore';
import { messageOperation } from '@/services/chat/messageOperation';
import { reactionOperation } from '@/services/chat/reactionOperation';
import { createMessageFields, listMessageTexts, readMessageTexts, writeMessage } from '../support/chat';
import { getFirestoreAs, readDocument } from '../support/database';
import { writeMembership } from '../support/groups';
import { waitUntil } from '../support/waitUntil';
import { startChatClient } from './chatClient';

const BATCH_SIZE = 20;
const OUTAGE_DURATION_MS = 60_000;
const MAX_RECOVERY_MS = 10_000;

function waitUntilQueueIsEmpty(client) {
  return waitUntil(async () => expect(await client.countQueuedMessages()).toBe(0));
}

/** Returns once the server holds `text` and the phone has not been told. */
async function sendWithoutAcknowledgement(client, text) {
  client.phone.setProxyMode('dropResponses');
  await client.send(text);
  await waitUntil(async () => expect(await readMessageTexts(client.groupId)).toContain(text));
  expect(await client.countQueuedMessages()).toBe(1);
}

async function sendAll(client, texts) {
  for (const text of texts) await client.send(text);
}

function reconnect({ phone }) {
  phone.setOnline(false);
  phone.setOnline(true);
}

/** Each sends its texts across one kind of fault, and leaves the network working. */
const FAULT_SCENARIOS = [
  async function dropConnectionDuringFlush(client, texts) {
    await sendAll(client, texts);
    await waitUntil(async () => expect(await readMessageTexts(client.groupId)).toContain(texts[2]));
    reconnect(client);
  },
  async function loseAcknowledgement(client, [firstText, ...texts]) {
    await sendWithoutAcknowledgement(client, firstText);
    await sendAll(client, texts);
    reconnect(client);
  },
  async function restartAfterLostAcknowledgement(client, [firstText, ...texts]) {
    await sendWithoutAcknowledgement(client, firstText);
    await sendAll(client, texts);
    client.phone.setOnline(false);
    await client.restart();
    client.phone.setOnline(true);
  },
  async function restartOffline(client, texts) {
    client.phone.setOnline(false);
    await sendAll(client, texts);
    await client.restart();
    client.phone.setOnline(true);
  },
  async function restartDuringFlush(client, texts) {
    await sendAll(client, texts);
    await waitUntil(async () => expect(await readMessageTexts(client.groupId)).toContain(texts[2]));
    await client.restart();
  },
];

test('delivers 200 messages once each and in order across drops, lost acknowledgements and restarts', async () => {
  const client = await startChatClient();
  const texts = listMessageTexts(1, 200);

  for (const [index, runScenario] of [...FAULT_SCENARIOS, ...FAULT_SCENARIOS].entries()) {
    await runScenario(client, texts.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE));
    await waitUntilQueueIsEmpty(client);
  }

  expect(await readMessageTexts(client.groupId)).toEqual(texts);
  await waitUntil(async () => expect(await client.readTexts()).toEqual(listMessageTexts(200, 171)));
}, 240_000);

// Three phones share one outage. It follows the 200 messages, whose triggers run during the wait.
test('sends the queue within 10 s of the end of a 60 s outage, with no tap and no NetInfo event', async () => {
  const clients = await Promise.all([startChatClient(), startChatClient(), startChatClient()]);
  const [stalledClient, refusedClient, restartedClient] = clients;
  stalledClient.phone.setProxyMode('stall');
  refusedClient.phone.setProxyMode('refuse');
  restartedClient.phone.setProxyMode('refuse');
  for (const client of clients) for (const text of listMessageTexts(1, 3)) await client.send(text);
  await restartedClient.restart();

  // The outage's length is the test's input: it lets the SDK's backoff grow.
  await sleep(OUTAGE_DURATION_MS);
  for (const client of clients) expect(await client.readDeliveries()).toEqual(['queued', 'queued', 'queued']);
  for (const { phone } of clients) phone.setProxyMode('pass');

  await waitUntil(async () => {
    const queuedCounts = await Promise.all(clients.map((client) => client.countQueuedMessages()));
    expect(queuedCounts).toEqual([0, 0, 0]);
  }, MAX_RECOVERY_MS);
  for (const { groupId } of clients) expect(await readMessageTexts(groupId)).toEqual(listMessageTexts(1, 3));
}, 180_000);

test('takes already-exists after a lost acknowledgement as sent, and reports no error', async () => {
  const client = await startChatClient();
  await client.send('Opens the write stream');
  await waitUntilQueueIsEmpty(client);
  await sendWithoutAcknowledgement(client, 'Stored once');

  reconnect(client);

  await waitUntilQueueIsEmpty(client);
  expect(await readMessageTexts(client.groupId)).toEqual(['Opens the write stream', 'Stored once']);
  expect(client.phone.reportedErrors).toEqual([]);
});

test('refuses the write of a killed process that arrives after the resend', async () => {
  const client = await startChatClient();
  const { groupId, uid, phone } = client;
  phone.setOnline(false);
  await client.send('Stored once');
  const clientId = await waitUntil(async () => {
    const [write] = await client.session.syncQueue.list(messageOperation);
    expect(write.isAttempted).toBe(true);
    return write.clientId;
  });
  await client.restart();
  phone.setOnline(true);
  await waitUntilQueueIsEmpty(client);

  const delayedWrite = addDoc(
    collection(getFirestoreAs(uid), `groups/${groupId}/messages`),
    createMessageFields(groupId, uid, { clientId, text: 'Stored once', createdAt: serverTimestamp() }),
  );

  await expect(delayedWrite).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await readMessageTexts(groupId)).toEqual(['Stored once']);
});

test('marks a refused message as failed, and sends it once on retry', async () => {
  const client = await startChatClient();
  await writeMembership(client.groupId, client.uid, { status: 'removed' });
  await client.send('Refused at first');
  await waitUntil(async () => expect(await client.readDeliveries()).toEqual(['failed']));

  await writeMembership(client.groupId, client.uid);
  await client.send('Not held back');
  const [{ clientId }] = await client.session.syncQueue.list(messageOperation);
  await waitUntil(async () => expect(await client.countQueuedMessages()).toBe(1));
  await client.session.syncQueue.retry(messageOperation, clientId);

  await waitUntilQueueIsEmpty(client);
  expect(await readMessageTexts(client.groupId)).toEqual(['Not held back', 'Refused at first']);
});

test('delivers accents, emoji and line breaks unchanged', async () => {
  const client = await startChatClient();

  await client.send('Thérèse 🙏\n平安');

  await waitUntilQueueIsEmpty(client);
  expect(await readMessageTexts(client.groupId)).toEqual(['Thérèse 🙏\n平安']);
});

test('applies reactions made offline in order', async () => {
  const client = await startChatClient();
  const { groupId, uid, phone, session } = client;
  const messageId = await writeMessage(groupId, 'dominic');
  phone.setOnline(false);

  for (const emoji of ['🙏', null, '❤️']) {
    await session.syncQueue.enqueue(reactionOperation, randomUUID(), { groupId, messageId, emoji });
  }
  phone.setOnline(true);

  await session.syncQueue.flush();
  expect(await session.syncQueue.list(reactionOperation)).toEqual([]);
  expect(await readDocument(`groups/${groupId}/messages/${messageId}/reactions/${uid}`)).toEqual({
    userId: uid,
    emoji: '❤️',
  });
});
