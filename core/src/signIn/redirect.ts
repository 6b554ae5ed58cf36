/** The path on the site that Google redirects to. Google refuses a custom scheme on Android. */
export const GOOGLE_REDIRECT_PATH = '/auth/google';

/** The only URI that the redirect function forwards to. */
export const APP_REDIRECT_URI = 'ambo://sign-in';

export function isSignInRedirect(url: string): boolean {
  return url.startsWith(APP_REDIRECT_URI);
}
