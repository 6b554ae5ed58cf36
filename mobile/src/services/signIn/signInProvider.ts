import type { AuthCredential } from 'firebase/auth';

export type SignInMethod = 'google' | 'apple';

export interface SignInProvider {
  methods: SignInMethod[];
  /** Resolves to `null` when the user cancels, in the provider's screen or through `signal`. */
  getCredential: (method: SignInMethod, signal: AbortSignal) => Promise<AuthCredential | null>;
  /** A fresh code with which the server revokes Apple's token, or `null` when the user cancels. */
  getAppleAuthorizationCode?: () => Promise<string | null>;
}
