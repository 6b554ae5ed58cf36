import type { Functions } from 'firebase/functions';
import { Platform } from 'react-native';
import { getAppleAuthorizationCode, getAppleCredential } from './appleSignIn';
import { getGoogleCredential, type GoogleSettings } from './googleSignIn';
import type { SignInProvider } from './signInProvider';

export function createSignInProvider(functions: Functions, google: GoogleSettings): SignInProvider {
  const getCredential: SignInProvider['getCredential'] = (method, signal) =>
    method === 'apple' ? getAppleCredential() : getGoogleCredential(functions, google, signal);

  return Platform.OS === 'ios'
    ? { methods: ['google', 'apple'], getCredential, getAppleAuthorizationCode }
    : { methods: ['google'], getCredential };
}
