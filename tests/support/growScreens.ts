import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, initializeFirestore, writeBatch } from 'firebase/firestore';
import { createAccount } from './accounts';
import { launchApp, press } from './app';
import { addCleanup } from './cleanups';
import { backendAddress, readDocument, TEST_FIRESTORE_SETTINGS } from './database';
import { createPhone } from './phone';

const HOUR_MS = 3_600_000;
const { host, ports } = backendAddress;

function createDocuments(count, createDocument) {
  const now = Date.now();
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => {
      const [path, fields] = createDocument(index + 1);
      return [path, { ...fields, publishedAt: new Date(now - (index + 1) * HOUR_MS) }];
    }),
  );
}

/** "Story n" is n hours old. The last one is from Test Courier, and the others from Test Herald. */
export function createStories(count: number) {
  return createDocuments(count, (number) => [
    `newsItems/story${number}`,
    {
      source: number === count ? 'Test Courier' : 'Test Herald',
      title: `Story ${number}`,
      url: `https://news.example/${number}`,
      imageUrl: null,
    },
  ]);
}

/** "Video n" or "Short n" is n hours old. */
export function createVideos(kind: 'Video' | 'Short', count: number) {
  return createDocuments(count, (number) => [
    `videoItems/${kind}${number}`,
    {
      source: 'Test Channel',
      title: `${kind} ${number}`,
      embedUrl: `https://www.youtube-nocookie.com/embed/${kind}${number}`,
      thumbnailUrl: `https://images.example/${number}.jpg`,
      isShort: kind === 'Short',
    },
  ]);
}

/**
 * Signs in and waits for Learn. Every user sees the same feeds, so the app's Firestore is a project
 * of its own on the emulator, holding `documents` by path.
 */
export async function launchWithFeeds(documents = {}) {
  const projectId = `demo-${randomUUID()}`;
  const account = await createAccount();

  function connectFirestore(mockUserToken) {
    const firestore = initializeFirestore(
      initializeApp({ projectId }, randomUUID()),
      TEST_FIRESTORE_SETTINGS,
    );
    connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken });
    addCleanup(() => deleteApp(firestore.app));
    return firestore;
  }

  const adminFirestore = connectFirestore('owner');
  function writeDocuments(fieldsByPath) {
    const batch = writeBatch(adminFirestore);
    for (const [path, fields] of Object.entries(fieldsByPath)) batch.set(doc(adminFirestore, path), fields);
    return batch.commit();
  }

  /** Makes reads of the feeds fail, by loading rules in which they match nothing. */
  async function setFeedsReadable(isReadable: boolean) {
    const rules = readFileSync('firestore.rules', 'utf8');
    const content = isReadable ? rules : rules.replace(/(news|video)Items/g, 'unused$1');
    await fetch(`http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}:securityRules`, {
      method: 'PUT',
      body: JSON.stringify({ rules: { files: [{ content }] } }),
    });
  }

  const userPath = `users/${account.uid}`;
  await writeDocuments({ ...documents, [userPath]: await readDocument(userPath) });
  const phone = await createPhone();
  phone.loginId = account.loginId;
  const { createServices } = phone;
  phone.createServices = async () => {
    const services = await createServices();
    return {
      ...services,
      firebase: { ...services.firebase, firestore: connectFirestore({ sub: account.uid }) },
    };
  };
  await launchApp(phone);
  await press('Continue with Google');
  await screen.findByText('Your journey');
  return { phone, writeDocuments, setFeedsReadable };
}
