import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createSecureServer } from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { createApnsClient } from '../../../functions/src/push/sendApns';
import { sendFcm } from '../../../functions/src/push/sendFcm';
import { addCleanup } from '../../support/cleanups';

const MESSAGE = {
  title: 'Parish supper',
  body: 'Starts in 1 hour',
  route: '/group/parish/events/supper',
  collapseId: 'reminder/parish/supper',
  timeToLiveMs: 3_600_000,
};

describe('APNs', () => {
  const FAILURES = {
    dead: [410, 'Unregistered'],
    malformed: [400, 'BadDeviceToken'],
    busy: [503, 'ServiceUnavailable'],
  };
  const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  function createCertificate() {
    const directory = mkdtempSync(join(tmpdir(), 'apns-'));
    addCleanup(() => rmSync(directory, { recursive: true }));
    const options =
      'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', options.split(' '), { cwd: directory, stdio: 'ignore' });
    return { key: readFileSync(join(directory, 'key.pem')), cert: readFileSync(join(directory, 'cert.pem')) };
  }

  async function startApns() {
    const certificate = createCertificate();
    const requests = [];
    const server = createSecureServer(certificate, async (request, response) => {
      requests.push({ headers: request.headers, payload: await json(request) });
      const [status, reason] = FAILURES[request.url.split('/').at(-1)] ?? [200];
      response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    addCleanup(() => server.close());

    const token = {
      key: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      keyId: 'KEY',
      teamId: 'TEAM',
    };
    const client = await createApnsClient(
      { token, address: '127.0.0.1', port: server.address().port, ca: [certificate.cert] },
      'org.example.ambo',
    );
    addCleanup(client.close);
    return { client, requests, server };
  }

  test('sends an alert whose data is a top-level body object', async () => {
    const { client, requests } = await startApns();
    await client.send(['abc123'], MESSAGE);
    expect(requests.map(({ payload }) => payload)).toEqual([
      {
        aps: { alert: { title: 'Parish supper', body: 'Starts in 1 hour' }, sound: 'default' },
        body: { route: '/group/parish/events/supper' },
      },
    ]);
  });

  test('signs the request and names the device, topic and collapse id', async () => {
    const { client, requests } = await startApns();
    await client.send(['abc123'], MESSAGE);
    const [{ headers }] = requests;
    expect(headers).toMatchObject({
      ':path': '/3/device/abc123',
      'apns-topic': 'org.example.ambo',
      'apns-push-type': 'alert',
      'apns-collapse-id': expect.stringMatching(/^[0-9a-f]{64}$/),
    });
    const { payload, protectedHeader } = await jwtVerify(
      headers.authorization.split(' ')[1],
      signingKeys.publicKey,
    );
    expect([payload.iss, protectedHeader.kid]).toEqual(['TEAM', 'KEY']);
  });

  test('reports 410 as dead and 503 as retryable, and 400 as neither', async () => {
    const { client } = await startApns();
    expect(await client.send(['abc123', 'dead', 'malformed', 'busy'], MESSAGE)).toEqual({
      deadTokens: ['dead'],
      retryableTokens: ['busy'],
    });
  });

  test('reports a dropped connection as retryable', async () => {
    const { client, server } = await startApns();
    server.on('session', (session) => session.destroy());
    expect(await client.send(['abc123'], MESSAGE)).toEqual({ deadTokens: [], retryableTokens: ['abc123'] });
  });
});

describe('FCM', () => {
  const ERROR_CODES = {
    dead: 'messaging/registration-token-not-registered',
    malformed: 'messaging/invalid-argument',
    busy: 'messaging/server-unavailable',
  };
  const createMessaging = () => ({
    sendEachForMulticast: jest.fn(async ({ tokens }) => ({
      responses: tokens.map((token) =>
        ERROR_CODES[token] ? { success: false, error: { code: ERROR_CODES[token] } } : { success: true },
      ),
    })),
  });

  test('sends a notification whose data is a JSON string in data.body', async () => {
    const messaging = createMessaging();
    await sendFcm(messaging, ['abc123'], MESSAGE);
    expect(messaging.sendEachForMulticast).toHaveBeenCalledWith({
      tokens: ['abc123'],
      notification: { title: 'Parish supper', body: 'Starts in 1 hour' },
      data: { body: '{"route":"/group/parish/events/supper"}' },
      android: {
        priority: 'high',
        ttl: 3_600_000,
        notification: { channelId: 'groups', tag: 'reminder/parish/supper' },
      },
    });
  });

  test('sends at most 500 tokens a call', async () => {
    const messaging = createMessaging();
    await sendFcm(messaging, Array(1001).fill('abc123'), MESSAGE);
    expect(messaging.sendEachForMulticast.mock.calls.map(([{ tokens }]) => tokens.length)).toEqual([
      500, 500, 1,
    ]);
  });

  test('reports an unregistered token as dead, and never an invalid argument', async () => {
    expect(await sendFcm(createMessaging(), ['abc123', 'dead', 'malformed', 'busy'], MESSAGE)).toEqual({
      deadTokens: ['dead'],
      retryableTokens: ['busy'],
    });
  });
});
