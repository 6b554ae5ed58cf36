import { randomUUID } from 'node:crypto';
import { AppError } from '@ambo/core/common/errors';
import { z } from 'zod/v3';
import { openDatabase } from '../storage/database';
import { createQueueTable } from './queueTable';
import { createSyncQueue } from './syncQueue';

const operation = { kind: 'note', schema: z.string(), getPartitionKey: (payload) => payload };

/** `errorsByClientId` decides which sends fail. */
async function createQueue(errorsByClientId = {}, databaseName = randomUUID()) {
  const sentIds = [];
  const queue = createSyncQueue({
    table: createQueueTable(await openDatabase(databaseName), 'monica'),
    send: async ({ clientId }) => {
      if (errorsByClientId[clientId]) throw new AppError(errorsByClientId[clientId], clientId);
      sentIds.push(clientId);
    },
    onChange: () => {},
    reportError: () => {},
  });
  return { queue, sentIds, databaseName };
}

test('sends a partition once each and in order under concurrent flushes', async () => {
  const { queue, sentIds } = await createQueue();

  await Promise.all(['a', 'b', 'c'].map((clientId) => queue.enqueue(operation, clientId, 'choir')));
  await Promise.all([queue.flush(), queue.flush()]);

  expect(sentIds).toEqual(['a', 'b', 'c']);
});

test('holds back only its own partition behind an unanswered write', async () => {
  const { queue, sentIds } = await createQueue({ a: 'offline' });

  await queue.enqueue(operation, 'a', 'choir');
  await queue.enqueue(operation, 'b', 'choir');
  await queue.enqueue(operation, 'c', 'parish');

  expect(await queue.flush()).toBe(false);
  expect(sentIds).toEqual(['c']);
  queue.stop();
});

test('marks a refused write and sends the one after it', async () => {
  const { queue, sentIds } = await createQueue({ a: 'permission-denied' });

  await queue.enqueue(operation, 'a', 'choir');
  await queue.enqueue(operation, 'b', 'choir');
  await queue.flush();

  expect(sentIds).toEqual(['b']);
  expect(await queue.list(operation)).toMatchObject([{ clientId: 'a', errorCode: 'permission-denied' }]);
});

test('sends a refused write again on retry', async () => {
  const errorsByClientId = { a: 'permission-denied' };
  const { queue, sentIds } = await createQueue(errorsByClientId);
  await queue.enqueue(operation, 'a', 'choir');
  await queue.flush();

  delete errorsByClientId.a;
  await queue.retry(operation, 'a');
  await queue.flush();

  expect(sentIds).toEqual(['a']);
});

test('keeps an unsent write across a restart', async () => {
  const firstLaunch = await createQueue({ a: 'offline' });
  await firstLaunch.queue.enqueue(operation, 'a', 'choir');
  await firstLaunch.queue.flush();
  firstLaunch.queue.stop();

  const { queue, sentIds } = await createQueue({}, firstLaunch.databaseName);
  await queue.flush();

  expect(sentIds).toEqual(['a']);
});
