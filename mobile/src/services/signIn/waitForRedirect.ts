import { AppError } from '@ambo/core/common/errors';
import { APP_REDIRECT_URI, isSignInRedirect } from '@ambo/core/signIn/redirect';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

const BROWSER_TIMEOUT_MS = 10 * 60_000;
/** Android reports `dismiss` when the app regains focus, which can precede the redirect's link. */
const LINK_TIMEOUT_MS = 2_000;

/** Opens `authorizationUrl` and resolves to the redirect's URL, or to `null` after a cancel. */
export async function waitForRedirect(authorizationUrl: string, signal: AbortSignal): Promise<string | null> {
  if (signal.aborted) return null;
  const cleanups: (() => void)[] = [];

  function startTimer(onTimeout: () => void, timeoutMs: number): void {
    const timer = setTimeout(onTimeout, timeoutMs);
    cleanups.push(() => clearTimeout(timer));
  }

  try {
    return await new Promise((resolve, reject) => {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (isSignInRedirect(url)) resolve(url);
      });
      cleanups.push(() => subscription.remove());
      // Android cannot close its browser tab, and `dismissAuthSession` throws there.
      if (Platform.OS === 'ios') cleanups.push(dismissAuthSession);

      signal.addEventListener('abort', () => resolve(null));
      startTimer(
        () => reject(new AppError('sign-in-failed', `No redirect within ${BROWSER_TIMEOUT_MS} ms`)),
        BROWSER_TIMEOUT_MS,
      );
      // `AuthRequest.promptAsync` would wait for the HTTPS redirect URI, which never reaches the app.
      openAuthSessionAsync(authorizationUrl, APP_REDIRECT_URI).then((result) => {
        if (result.type === 'success') resolve(result.url);
        else if (result.type === 'dismiss') startTimer(() => resolve(null), LINK_TIMEOUT_MS);
        else resolve(null);
      }, reject);
    });
  } finally {
    for (const cleanup of cleanups) cleanup();
  }
}
