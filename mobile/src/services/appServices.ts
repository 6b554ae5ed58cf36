import type { Billing } from './billing/billing';
import type { FirebaseClients } from './firebase/firebaseClients';
import type { MediaStore } from './media/mediaStore';
import type { Push } from './push/push';
import type { SignInProvider } from './signIn/signInProvider';

/** Everything outside the app's process. An entry point builds these and passes them to `App`. */
export interface AppServices {
  firebase: FirebaseClients;
  signInProvider: SignInProvider;
  push: Push;
  billing: Billing;
  mediaStore: MediaStore;
  reportError: (error: unknown) => void;
  /** The origin of invite links and of the terms and privacy pages, with no trailing slash. */
  siteUrl: string;
  contactEmail: string;
  databaseName: string;
}
