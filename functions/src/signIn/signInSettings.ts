import type { GlobalOptions } from 'firebase-functions/options';

interface GoogleClient {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
  redirectUri: string;
}

export interface AppleClient {
  /** The origin of Apple's `/auth/token` and `/auth/revoke`. */
  origin: string;
  teamId: string;
  /** The app's bundle identifier. */
  clientId: string;
  keyId: string;
  /** The contents of the key's `.p8` file. */
  privateKey: string;
}

interface ProviderSettings<Client> {
  secrets: GlobalOptions['secrets'];
  /** Parameter values exist only while a function runs, not while it is deployed. */
  getClient: () => Client;
}

export interface SignInSettings {
  google: ProviderSettings<GoogleClient>;
  apple: ProviderSettings<AppleClient>;
}
