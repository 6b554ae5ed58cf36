import Constants from 'expo-constants';
import Storage from 'expo-sqlite/kv-store';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { DEV_PORTS, getFunctionUrl } from '../backendAddress';
import type { TestLogin } from '../testLogins';
import { connectToEmulators } from './connectToEmulators';
import { createChoice } from './createChoice';
import { createFakeBilling } from './fakeBilling';
import { createFakeMediaStore } from './fakeMediaStore';
import { createFakePush } from './fakePush';
import { createTestCredential } from './testCredential';

// The emulators run on the computer that serves the bundle.
const address = { host: Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1', ports: DEV_PORTS };
const persistence = Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(Storage);
const firebase = connectToEmulators({ address, appName: 'dev', persistence });
const productsFault =
  Platform.OS === 'web' ? new URLSearchParams(location.search).get('productsFault') : null;

export const loginPicker = createChoice<TestLogin>();

export const devServices = {
  firebase,
  signInProvider: {
    methods: Platform.OS === 'android' ? ['google'] : ['google', 'apple'],
    getCredential: async () => {
      const login = await loginPicker.requestChoice();
      return login && createTestCredential(login.id);
    },
  },
  push: createFakePush(address),
  billing: createFakeBilling(productsFault),
  mediaStore: createFakeMediaStore(firebase),
  reportError: console.error,
  siteUrl: getFunctionUrl(address, 'site'),
  contactEmail: 'help@ambo.example',
  databaseName: 'ambo-dev.db',
} satisfies AppServices;
