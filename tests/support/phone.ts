import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { connectToEmulators } from '../../dev/app/connectToEmulators';
import { createFakeBilling } from '../../dev/app/fakeBilling';
import { createFakeMediaStore } from '../../dev/app/fakeMediaStore';
import { createFakePush } from '../../dev/app/fakePush';
import { createTestCredential } from '../../dev/app/testCredential';
import { addCleanup } from './cleanups';
import { backendAddress, TEST_FIRESTORE_SETTINGS } from './database';
import { setIsConnected } from './mocks/netInfo';
import { type ProxyMode, startTcpProxy } from './tcpProxy';

/** A phone whose storage outlasts a restart of the app, and whose network a test can break. */
export async function createPhone() {
  const phoneId = randomUUID();
  const storedValues = new Map();
  const persistence = getReactNativePersistence({
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
    removeItem: async (key) => void storedValues.delete(key),
  });
  const { ports } = backendAddress;
  const [auth, firestore, functions] = await Promise.all(
    [ports.auth, ports.firestore, ports.functions].map(startTcpProxy),
  );
  const address = {
    ...backendAddress,
    ports: { ...ports, auth: auth.port, firestore: firestore.port, functions: functions.port },
  };
  let firebase;

  function setProxyMode(mode: ProxyMode) {
    for (const proxy of [auth, firestore, functions]) proxy.setMode(mode);
  }

  async function stopFirebase() {
    if (firebase) await deleteApp(firebase.auth.app);
    firebase = undefined;
  }

  const phone = {
    /** The account that the sign-in provider returns. */
    loginId: randomUUID() as string,
    push: createFakePush(backendAddress),
    billing: createFakeBilling(),
    /** What the app would have sent to the crash reporter. */
    reportedErrors: [] as unknown[],
    /** Breaks the network without telling the app. */
    setProxyMode,
    setOnline(isOnline: boolean) {
      setProxyMode(isOnline ? 'pass' : 'refuse');
      setIsConnected(isOnline);
    },
    /** The services of a new launch. The Firebase clients of the previous one are shut down. */
    async createServices(overrides = {}) {
      await stopFirebase();
      firebase = connectToEmulators({
        address,
        appName: phoneId,
        persistence,
        firestoreSettings: TEST_FIRESTORE_SETTINGS,
      });
      return {
        firebase,
        signInProvider: {
          methods: ['google'],
          getCredential: async () => createTestCredential(phone.loginId),
        },
        push: phone.push,
        billing: phone.billing,
        mediaStore: createFakeMediaStore(firebase),
        reportError: (error) => phone.reportedErrors.push(error),
        siteUrl: 'https://ambo.example',
        contactEmail: 'help@ambo.example',
        databaseName: phoneId,
        ...overrides,
      };
    },
  };

  addCleanup(async () => {
    phone.setOnline(true);
    await stopFirebase();
  });
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
