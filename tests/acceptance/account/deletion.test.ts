import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { requestDeletionCallable } from '@ambo/core/deletion/callables';
import express from 'express';
import { logger } from 'firebase-functions/logger';
import { jwtVerify } from 'jose';
import { PROJECT_ID, runJob } from '../../../dev/backendAddress';
import { eraseDeletedAccounts, requestDeletion } from '../../../functions/src/deletion';
import { saveEvent } from '../../../functions/src/events';
import { getFriendList } from '../../../functions/src/friends';
import { createAccount, createAuthAccount } from '../../support/accounts';
import { addCleanup } from '../../support/cleanups';
import { backendAddress, readCollection, readDocument, writeDocument } from '../../support/database';
import { writeGroup, writeMembership } from '../../support/groups';
import { createServerContext } from '../../support/serverContext';
import { exerciseEveryFeature } from './exerciseEveryFeature';

jest.spyOn(logger, 'warn').mockImplementation();
jest.spyOn(logger, 'error').mockImplementation();

// In the past, so that the job leaves the requests of other test files alone.
const REQUESTED_AT = new Date('2020-01-01T12:00:00Z');
const DUE_AT = new Date('2020-01-02T12:00:00Z');

function requestDeletionInPast(uid) {
  return requestDeletion.handle(createServerContext({ uid, now: REQUESTED_AT }), {});
}

/** The name of every document, in any collection at any depth, and every Auth account that holds a needle. */
async function findTraces(needles) {
  const { host, ports } = backendAddress;
  const response = await fetch(
    `http://${host}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  const records = (await response.json()).flatMap(({ document }) => document ?? []);
  let pageToken;
  do {
    const page = await createServerContext().auth.listUsers(1000, pageToken);
    records.push(...page.users.map((user) => ({ name: `auth/${user.uid}`, user })));
    pageToken = page.pageToken;
  } while (pageToken);

  const pattern = new RegExp(needles.join('|'), 'i');
  return records.filter((record) => pattern.test(JSON.stringify(record))).map(({ name }) => name);
}

test('after the job, nothing is left of a user who used every feature', async () => {
  const [user, other] = await Promise.all([createAuthAccount(), createAccount()]);
  const marker = Array.from({ length: 20 }, () => 'bdhjmqvwxz'[randomInt(10)]).join('');
  const { groupId, imageId, friendCode, ownMessagePath, otherMessagePath } = await exerciseEveryFeature(
    user,
    other,
    marker,
  );
  const needles = [user.uid, user.loginId, marker, imageId, friendCode];
  const collectionIds = (await findTraces(needles)).map((name) => name.split('/').at(-2));
  expect(collectionIds).toEqual(
    expect.arrayContaining(
      'auth users groups memberships requestNotes images messages reactions readStates announcements events rsvps assignments completions reports lessonProgress dailyChallengeResults angelMessages receipts friendCodes friendships'.split(
        ' ',
      ),
    ),
  );

  await requestDeletionInPast(user.uid);
  await runJob(backendAddress, 'eraseDeletedAccounts', DUE_AT);

  expect(await findTraces(needles)).toEqual([]);
  expect(await readDocument(ownMessagePath)).toMatchObject({ senderId: null, text: '', status: 'deleted' });
  expect(await readDocument(otherMessagePath)).toMatchObject({
    text: 'See you on Sunday',
    reactions: { '🙏': [other.uid] },
  });
  expect(await readDocument(`groups/${groupId}`)).toMatchObject({
    memberCount: 1,
    createdBy: null,
    imageUrl: null,
  });
  expect(await readCollection(`groups/${groupId}/memberships`)).toMatchObject([
    { userId: other.uid, role: 'leader', status: 'active' },
  ]);
  expect(await readCollection(`groups/${groupId}/events`)).toMatchObject([
    { title: 'Fish fry' },
    { title: 'Group event' },
  ]);
  expect(await readDocument(`users/${other.uid}`)).toMatchObject({ blockedUserIds: ['someone-else'] });
}, 300_000);

test('the request at once disables the account, its memberships, its pushes and its callables', async () => {
  const user = await createAccount({ pushTokens: [{ platform: 'ios', value: randomUUID() }] });
  const groupId = await writeGroup(randomUUID(), [user.uid]);
  await user.call(requestDeletionCallable);

  expect(await createServerContext().auth.getUser(user.uid)).toMatchObject({ disabled: true });
  expect(await readDocument(`groups/${groupId}/memberships/${user.uid}`)).toBeUndefined();
  expect(await readDocument(`users/${user.uid}`)).toMatchObject({ pushTokens: [] });
  await expect(getFriendList.handle(createServerContext({ uid: user.uid }), {})).rejects.toMatchObject({
    code: 'account-deleted',
  });
});

test('a sole leader is refused, and nothing changes', async () => {
  const user = await createAccount();
  const otherGroupId = await writeGroup(randomUUID(), [user.uid]);
  await writeGroup(user.uid);

  await expect(user.call(requestDeletionCallable)).rejects.toMatchObject({ code: 'last-leader' });
  expect(await readDocument(`users/${user.uid}`)).toMatchObject({ deletionRequestedAt: null });
  expect(await readDocument(`groups/${otherGroupId}/memberships/${user.uid}`)).toMatchObject({
    status: 'active',
  });
});

test('two leaders who request deletion at once leave one leader', async () => {
  const leaders = await Promise.all([createAccount(), createAccount()]);
  const groupId = await writeGroup(leaders[0].uid);
  await writeMembership(groupId, leaders[1].uid, { role: 'leader' });
  await Promise.allSettled(
    leaders.map(({ uid }) => requestDeletion.handle(createServerContext({ uid }), {})),
  );

  expect(await readCollection(`groups/${groupId}/memberships`)).toMatchObject([{ role: 'leader' }]);
});

test('the job waits 24 hours from the first request', async () => {
  const { uid } = await createAccount();
  await requestDeletionInPast(uid);
  await requestDeletion.handle(createServerContext({ uid }), {});

  await eraseDeletedAccounts.run(createServerContext({ now: new Date('2020-01-02T11:59:59Z') }));
  expect(await readDocument(`users/${uid}`)).toBeDefined();
  await eraseDeletedAccounts.run(createServerContext({ now: DUE_AT }));
  expect(await readDocument(`users/${uid}`)).toBeUndefined();
});

test('the job resumes an erasure that failed after the user document was gone', async () => {
  const { uid, loginId } = await createAccount();
  await requestDeletionInPast(uid);
  const unreachableAuth = { deleteUsers: () => Promise.reject(new Error('Auth is unreachable')) };
  await eraseDeletedAccounts.run({ ...createServerContext({ now: DUE_AT }), auth: unreachableAuth });
  expect(await readDocument(`users/${uid}`)).toBeUndefined();
  expect(await readDocument(`deletionRequests/${uid}`)).toBeDefined();

  await eraseDeletedAccounts.run(createServerContext({ now: DUE_AT }));
  expect(await findTraces([uid, loginId])).toEqual([]);
});

test('an event outlives a leader, and loses only the text that they wrote', async () => {
  const [{ uid }, other] = await Promise.all([createAccount(), createAccount()]);
  const groupId = await writeGroup(uid);
  await writeMembership(groupId, other.uid, { role: 'leader' });
  const startsAt = Date.UTC(2099, 0);
  const form = {
    title: 'Fish fry',
    place: 'Hall',
    description: '',
    startsAt,
    endsAt: startsAt + 1,
    reminderOffsetMin: 60,
  };
  const saveAs = (leaderId, description) =>
    saveEvent.handle(createServerContext({ uid: leaderId }), {
      groupId,
      eventId: 'shared',
      form: { ...form, description },
    });
  await saveAs(other.uid, '');
  await saveAs(uid, 'Ask for me at the door');

  await requestDeletionInPast(uid);
  await eraseDeletedAccounts.run(createServerContext({ now: DUE_AT }));

  expect(await readDocument(`groups/${groupId}/events/shared`)).toMatchObject({
    authorId: null,
    title: 'Fish fry',
    place: 'Hall',
    description: '',
    reminderOffsetMin: 60,
  });
});

test('a report about someone else outlives its reporter, without their note', async () => {
  const { uid } = await createAccount();
  const reportPath = `reports/${randomUUID()}`;
  await writeDocument(reportPath, {
    reporterId: uid,
    reportedUserId: 'abuser',
    note: 'I am afraid',
    text: 'A threat',
  });
  await requestDeletionInPast(uid);
  await eraseDeletedAccounts.run(createServerContext({ now: DUE_AT }));

  expect(await readDocument(reportPath)).toEqual({
    reporterId: null,
    reportedUserId: 'abuser',
    note: '',
    text: 'A threat',
  });
});

describe('an Apple user', () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async function requestDeletionWithApple(statusCode) {
    const formsByPath = {};
    const server = express()
      .use(express.urlencoded(), ({ path, body }, response) => {
        formsByPath[path] = body;
        response.status(statusCode).json({ refresh_token: 'refresh-token' });
      })
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    addCleanup(() => server.close().closeAllConnections());

    const origin = `http://127.0.0.1:${server.address().port}`;
    const client = {
      origin,
      teamId: 'TEAM',
      clientId: 'app.ambo',
      keyId: 'KEY',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    };
    const { uid } = await createAccount();
    const context = createServerContext({
      uid,
      services: { signIn: { apple: { getClient: () => client } } },
    });
    await requestDeletion.handle(context, { appleAuthorizationCode: 'fresh-code' });
    return { uid, origin, formsByPath };
  }

  test('has their token revoked, with a client secret signed by the app’s key', async () => {
    const { origin, formsByPath } = await requestDeletionWithApple(200);

    expect(formsByPath).toMatchObject({
      '/auth/token': { grant_type: 'authorization_code', code: 'fresh-code', client_id: 'app.ambo' },
      '/auth/revoke': { token: 'refresh-token', token_type_hint: 'refresh_token', client_id: 'app.ambo' },
    });
    expect(await jwtVerify(formsByPath['/auth/revoke'].client_secret, publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'app.ambo', aud: origin },
    });
  });

  test('is deleted even when Apple refuses, and the operator is alerted', async () => {
    const { uid } = await requestDeletionWithApple(400);

    expect(await readDocument(`deletionRequests/${uid}`)).toBeDefined();
    expect(logger.error).toHaveBeenLastCalledWith('Apple token revocation failed', expect.any(Error), {
      alert: 'deletion',
    });
  });
});
