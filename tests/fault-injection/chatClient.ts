import { signInWithCredential } from 'firebase/auth';
import { createMessageHistory, EMPTY_HISTORY } from '@/services/chat/messageHistory';
import { readChat } from '@/services/chat/readChat';
import { sendMessage } from '@/services/chat/sendMessage';
import { syncChat } from '@/services/chat/syncChat';
import { buildTimeline } from '@/services/chat/timeline';
import { createSession } from '@/services/session/createSession';
import { openDatabase } from '@/services/storage/database';
import { keepQueueFlushed } from '@/services/sync/connectivity';
import { createTestCredential } from '../../dev/app/testCredential';
import { createAccount } from '../support/accounts';
import { addCleanup } from '../support/cleanups';
import { writeGroup } from '../support/groups';
import { createPhone } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

/** A new member's phone, running the app's chat services with one chat open, behind TCP proxies. */
export async function startChatClient() {
  const { uid, loginId } = await createAccount();
  const groupId = await writeGroup('dominic', [uid]);
  const phone = await createPhone();
  let historyState = EMPTY_HISTORY;
  let history;
  let stopTasks = [];

  function stop() {
    for (const stopTask of stopTasks.splice(0)) stopTask();
  }

  const client = {
    uid,
    groupId,
    phone,
    session: undefined,
    /** Restarts the app. Only SQLite and the stored sign-in survive. */
    async restart() {
      stop();
      const services = await phone.createServices();
      if (!client.session) await signInWithCredential(services.firebase.auth, createTestCredential(loginId));
      const database = await openDatabase(services.databaseName);
      const session = createSession({ services, database, uid, onChange: () => {} });
      client.session = session;
      historyState = EMPTY_HISTORY;
      history = createMessageHistory(session, groupId, (state) => (historyState = state));
      stopTasks = [
        keepQueueFlushed(session),
        syncChat(session, groupId, 0),
        history.stop,
        session.syncQueue.stop,
      ];
    },
    send: (text: string) => sendMessage(client.session, groupId, { text, replyToId: null }),
    /** Newest first. */
    readTimeline: async () =>
      buildTimeline(await readChat(client.session, groupId), historyState.messages, uid),
    readTexts: async () => (await client.readTimeline()).map(({ message }) => message.text),
    readDeliveries: async () => (await client.readTimeline()).map(({ delivery }) => delivery),
    countQueuedMessages: async () => (await readChat(client.session, groupId)).messageWrites.length,
    async loadOlderPage() {
      history.loadOlderPage((await readChat(client.session, groupId)).page.messages.at(-1));
      await waitUntil(() => expect(historyState.status).not.toBe('loading'));
    },
  };

  await client.restart();
  addCleanup(stop);
  await waitUntil(async () => expect((await readChat(client.session, groupId)).page).not.toBeNull());
  return client;
}
