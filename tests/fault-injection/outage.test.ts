import { setTimeout as sleep } from 'node:timers/promises';
import { listMessageTexts, readMessageTexts } from '../support/chat';
import { waitUntil } from '../support/waitUntil';
import { startChatClient } from './chatClient';

const OUTAGE_DURATION_MS = 60_000;
const MAX_RECOVERY_MS = 10_000;

// Three phones share the outage, so that the file takes one minute and not three.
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
