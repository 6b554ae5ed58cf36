import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocsFromCache,
  initializeFirestore,
  memoryLocalCache,
  memoryLruGarbageCollector,
  setDoc,
} from 'firebase/firestore';
import { FlatList } from 'react-native';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { createAccount } from '../../support/accounts';
import { launchApp, openRoute, typeText } from '../../support/app';
import { listMessageTexts } from '../../support/chat';
import { addCleanup } from '../../support/cleanups';
import { backendAddress, readDocument, TEST_FIRESTORE_SETTINGS } from '../../support/database';
import { writeGroup } from '../../support/groups';
import { createPhone } from '../../support/phone';
import { waitUntil } from '../../support/waitUntil';

// Records each render of a row's bubble, and renders the real one.
jest.mock('@/components/chat/MessageBubble', () => ({
  MessageBubble: jest.fn(jest.requireActual('@/components/chat/MessageBubble').MessageBubble),
}));

const MAX_BATCH_SIZE = 500;
const PROJECT_WITHOUT_TRIGGERS = 'demo-ambo-no-triggers';

const listRenderedTexts = () => MessageBubble.mock.calls.map(([{ row }]) => row.message.text);

/**
 * A client of a second project in the same emulator, which has the rules and no triggers: 10,000
 * messages would otherwise occupy the Functions emulator for minutes.
 */
function connectWithoutTriggers(mockUserToken, localCache = memoryLocalCache()) {
  const app = initializeApp({ projectId: PROJECT_WITHOUT_TRIGGERS }, randomUUID());
  const firestore = initializeFirestore(app, { ...TEST_FIRESTORE_SETTINGS, localCache });
  connectFirestoreEmulator(firestore, backendAddress.host, backendAddress.ports.firestore, { mockUserToken });
  addCleanup(() => deleteApp(app));
  return firestore;
}

/** Writes "Message <first>" to "Message <last>" over REST, which is far faster here than the SDK. */
async function commitMessages(groupId: string, first: number, last: number) {
  const documentsPath = `projects/${PROJECT_WITHOUT_TRIGGERS}/databases/(default)/documents`;
  const writes = listMessageTexts(first, last).map((text, index) => ({
    update: {
      name: `${documentsPath}/groups/${groupId}/messages/message-${first + index}`,
      fields: {
        groupId: { stringValue: groupId },
        senderId: { stringValue: 'dominic' },
        clientId: { stringValue: `client-${first + index}` },
        text: { stringValue: text },
        replyToId: { nullValue: null },
        reactions: { mapValue: {} },
        status: { stringValue: 'sent' },
        createdAt: { timestampValue: new Date(1_790_000_000_000 + first + index).toISOString() },
      },
    },
  }));
  const { host, ports } = backendAddress;
  const response = await fetch(`http://${host}:${ports.firestore}/v1/${documentsPath}:commit`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ writes }),
  });
  expect(response.status).toBe(200);
}

async function openChat(messageCount: number) {
  const { uid, auth, functions } = await createAccount();
  const groupId = await writeGroup('dominic', [uid]);
  const adminFirestore = connectWithoutTriggers('owner');
  const membershipPaths = ['dominic', uid].map((userId) => `groups/${groupId}/memberships/${userId}`);
  for (const path of [`users/${uid}`, `groups/${groupId}`, ...membershipPaths]) {
    await setDoc(doc(adminFirestore, path), await readDocument(path));
  }
  for (let first = 1; first <= messageCount; first += MAX_BATCH_SIZE) {
    await commitMessages(groupId, first, Math.min(first + MAX_BATCH_SIZE - 1, messageCount));
  }

  // This cache retains every document that the app reads, so that the test can count them.
  const retainingCache = memoryLocalCache({ garbageCollector: memoryLruGarbageCollector() });
  const firestore = connectWithoutTriggers({ sub: uid }, retainingCache);
  await launchApp(await createPhone(), { firebase: { auth, functions, firestore } });
  await screen.findByText('Your journey');
  openRoute(`/group/${groupId}`);
  await screen.findByText(`Message ${messageCount}`);
  const countReadMessages = async () =>
    (await getDocsFromCache(collection(firestore, `groups/${groupId}/messages`))).size;
  return { groupId, countReadMessages };
}

test('reads one page to open a chat of 10,000 messages, and one more on scrolling to its end', async () => {
  const { countReadMessages } = await openChat(10_000);
  expect(await countReadMessages()).toBe(30);

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  await waitUntil(async () => expect(await countReadMessages()).toBe(60));
}, 240_000);

test('renders no message row while typing', async () => {
  await openChat(40);
  MessageBubble.mockClear();

  for (const text of ['A', 'Am', 'Ame', 'Amen']) await typeText('Message', text);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Amen');
  expect(listRenderedTexts()).toEqual([]);
});

test('renders only the row of a new message', async () => {
  const { groupId } = await openChat(40);
  MessageBubble.mockClear();

  await commitMessages(groupId, 41, 41);

  await screen.findByText('Message 41');
  expect(listRenderedTexts()).toEqual(['Message 41']);
});
