import { GOOGLE_REDIRECT_PATH } from '@ambo/core/signIn/redirect';
import NetInfo from '@react-native-community/netinfo';
import Storage from 'expo-sqlite/kv-store';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { AppServices } from '@/services/appServices';
import { unconnectedBilling } from '@/services/billing/unconnectedBilling';
import { startCrashReports } from '@/services/crashReports/startCrashReports';
import { createFunctionMediaStore } from '@/services/media/createFunctionMediaStore';
import { createNativePush } from '@/services/push/createNativePush';
import { createSignInProvider } from '@/services/signIn/createSignInProvider';
import type { AppSettings } from './settings';

export function createProductionServices(settings: AppSettings): AppServices {
  const reportError = startCrashReports(settings.SENTRY_DSN);
  // The app reads only `isConnected`. By default NetInfo also polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const app = initializeApp({ projectId: settings.FIREBASE_PROJECT_ID, apiKey: settings.FIREBASE_API_KEY });
  const firebase = {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(Storage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };

  return {
    firebase,
    signInProvider: createSignInProvider(firebase.functions, {
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      clientId: settings.GOOGLE_CLIENT_ID,
      redirectUri: `${settings.SITE_URL}${GOOGLE_REDIRECT_PATH}`,
    }),
    push: createNativePush(),
    billing: unconnectedBilling,
    mediaStore: createFunctionMediaStore(firebase),
    reportError,
    siteUrl: settings.SITE_URL,
    contactEmail: settings.CONTACT_EMAIL,
    databaseName: 'ambo.db',
  };
}
