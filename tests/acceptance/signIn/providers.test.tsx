import { createHash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { getAppleCredential } from '@/services/signIn/appleSignIn';
import { createSignInProvider } from '@/services/signIn/createSignInProvider';
import { waitForRedirect } from '@/services/signIn/waitForRedirect';
import { getDevServerUrl, getFunctionUrl } from '../../../dev/backendAddress';
import { launchApp, press } from '../../support/app';
import { backendAddress } from '../../support/database';
import { createPhone } from '../../support/phone';
import { waitUntil } from '../../support/waitUntil';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(), dismissAuthSession: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { EMAIL: 1 },
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm, text, { encoding = 'hex' } = {}) =>
      createHash('sha256').update(text).digest(encoding),
  };
});

const linkListeners = new Set();

beforeEach(() => {
  jest.mocked(dismissAuthSession).mockClear();
  jest.mocked(openAuthSessionAsync).mockReset();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

/** Follows redirects as a browser would, up to the first URL that is not HTTP. */
async function followRedirects(url) {
  if (!url.startsWith('http')) return url;
  return followRedirects((await fetch(url, { redirect: 'manual' })).headers.get('location'));
}

function setBrowser(browse) {
  jest.mocked(openAuthSessionAsync).mockImplementation(browse);
}

async function startGoogleSignIn() {
  const phone = await createPhone();
  const services = await phone.createServices();
  const signInProvider = createSignInProvider(services.firebase.functions, {
    authorizationEndpoint: `${getDevServerUrl(backendAddress)}/openid/authorize`,
    clientId: 'dev-client',
    redirectUri: getFunctionUrl(backendAddress, 'redirectSignIn'),
  });
  await launchApp({ createServices: async () => ({ ...services, signInProvider }) });
  await press('Continue with Google');
}

describe('Google', () => {
  test('signs a new user in through the provider, the redirect function and the code exchange', async () => {
    setBrowser(async (url) => ({ type: 'success', url: await followRedirects(url) }));
    await startGoogleSignIn();

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
    const [authorizationUrl, returnUrl] = jest.mocked(openAuthSessionAsync).mock.calls[0];
    expect(authorizationUrl).toContain('code_challenge_method=S256');
    expect(returnUrl).toBe('ambo://sign-in');
  });

  test('signs in when the browser reports a dismissal before the link arrives', async () => {
    setBrowser(async (authorizationUrl) => {
      const url = await followRedirects(authorizationUrl);
      setTimeout(() => linkListeners.forEach((listener) => listener({ url })));
      return { type: 'dismiss' };
    });
    await startGoogleSignIn();

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  test.each([
    ['the state is not the one that it sent', (url) => url.replace(/state=\w+/, 'state=other')],
    ['the code belongs to another verifier', (url) => url.replace(/code_challenge=./, 'code_challenge=~')],
  ])('stays on Welcome with an error when %s', async (_case, alterUrl) => {
    setBrowser(async (url) => ({ type: 'success', url: await followRedirects(alterUrl(url)) }));
    await startGoogleSignIn();

    expect(await screen.findByText('Sign-in didn’t work. Please try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });

  test('returns to Welcome with no error when the user denies consent', async () => {
    setBrowser(async (url) => {
      await screen.findByRole('button', { name: 'Cancel' });
      return { type: 'success', url: `ambo://sign-in?error=access_denied&${url.match(/state=\w+/)}` };
    });
    await startGoogleSignIn();
    await screen.findByRole('button', { name: 'Cancel' });

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('Cancel ends a slow sign-in, and closes the browser where the platform can', async () => {
    setBrowser(() => new Promise(() => {}));
    await startGoogleSignIn();
    await waitUntil(() => expect(openAuthSessionAsync).toHaveBeenCalled());
    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
    expect(dismissAuthSession).toHaveBeenCalledTimes({ ios: 1, android: 0 }[Platform.OS]);
  });
});

describe('waiting for the redirect', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('fails after 10 minutes in the browser', async () => {
    setBrowser(() => new Promise(() => {}));
    const redirect = waitForRedirect('https://provider.example', new AbortController().signal);
    jest.advanceTimersByTime(600_000);

    await expect(redirect).rejects.toMatchObject({ code: 'sign-in-failed' });
  });

  test('treats a dismissal with no link as a cancel', async () => {
    setBrowser(async () => ({ type: 'dismiss' }));
    const redirect = waitForRedirect('https://provider.example', new AbortController().signal);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(await redirect).toBeNull();
  });
});

describe('Apple', () => {
  test('is offered only on iOS', () => {
    const expected = { ios: ['google', 'apple'], android: ['google'] }[Platform.OS];
    expect(createSignInProvider(null, null).methods).toEqual(expected);
  });

  test('gets the SHA-256 of the nonce that Firebase gets raw', async () => {
    jest.mocked(signInAsync).mockResolvedValue({ identityToken: 'apple-token' });
    const credential = (await getAppleCredential()).toJSON();

    expect(credential).toMatchObject({ providerId: 'apple.com', idToken: 'apple-token' });
    expect(signInAsync).toHaveBeenLastCalledWith({
      requestedScopes: [1],
      nonce: createHash('sha256').update(credential.nonce).digest('hex'),
    });
  });

  test('gives no credential when the user closes its sheet', async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await getAppleCredential()).toBeNull();
  });
});

test.each([
  ['ambo://sign-in?code=abc&state=xyz', null],
  ['https://ambo.example/join/ABCD2345', 'https://ambo.example/join/ABCD2345'],
  ['%%% not a URL', '%%% not a URL'],
])('the router receives the system path %s as %s', (path, expected) => {
  expect(redirectSystemPath({ path })).toBe(expected);
});
