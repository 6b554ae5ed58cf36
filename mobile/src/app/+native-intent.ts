import { isSignInRedirect } from '@ambo/core/signIn/redirect';

/** On Android the sign-in redirect also reaches the router. An exception here would crash the app. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isSignInRedirect(path) ? null : path;
}
