import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { AppError } from '@ambo/core/common/errors';
import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '@/services/crashReports/startCrashReports';
import { addCleanup } from '../../support/cleanups';
import { waitUntil } from '../../support/waitUntil';

async function startIngestServer() {
  const envelopes = [];
  const server = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.end('{}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => server.close().closeAllConnections());
  return { envelopes, dsn: `http://key@127.0.0.1:${server.address().port}/1` };
}

test('Sentry stays off without a DSN', () => {
  startCrashReports(undefined);
  expect(Sentry.getClient()).toBeUndefined();
});

test('a captured event holds no name, e-mail address or message text', async () => {
  const { envelopes, dsn } = await startIngestServer();
  const reportError = startCrashReports(dsn);
  addCleanup(Sentry.close);
  Sentry.setUser({ email: 'monica@example.com', username: 'Monica' });
  Sentry.setExtra('draft', 'Pray for my brother');
  Sentry.addBreadcrumb({ message: 'Pressed Monica' });

  const cause = new TypeError('Cannot store "Pray for my brother"\nhttps://example.com/Monica');
  reportError(new AppError('invalid-input', 'Monica <monica@example.com> was refused', { cause }));
  reportError({ text: 'Pray for my brother' });
  reportError('Monica');

  await waitUntil(() => expect(envelopes).toHaveLength(3));
  expect(envelopes.join()).not.toMatch(/monica|brother/i);
  const event = JSON.parse(envelopes.find((envelope) => envelope.includes('AppError')).split('\n')[2]);
  expect(event.tags).toEqual({ errorCode: 'invalid-input' });
  expect(event.exception.values.map(({ type }) => type).sort()).toEqual(['AppError', 'TypeError']);
  expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
});
