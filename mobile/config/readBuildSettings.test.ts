import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readBuildSettings } from './readBuildSettings';

const EXAMPLE = parseEnv(readFileSync('mobile/.env.example', 'utf8'));

test('accepts the example settings, with Sentry off', () => {
  expect(readBuildSettings(EXAMPLE)).toMatchObject({
    SITE_URL: 'https://ambo.example',
    SENTRY_DSN: undefined,
  });
});

test('names every missing, blank or invalid setting', () => {
  const environment = {
    ...EXAMPLE,
    FIREBASE_API_KEY: undefined,
    GOOGLE_CLIENT_ID: ' ',
    SITE_URL: 'http://ambo.example',
  };
  expect(() => readBuildSettings(environment)).toThrow(
    /FIREBASE_API_KEY.*\n.*GOOGLE_CLIENT_ID.*\n.*SITE_URL/,
  );
});

test('requires the Sentry organization and project together with a DSN', () => {
  const environment = { ...EXAMPLE, SENTRY_DSN: 'https://key@sentry.example/1' };
  expect(() => readBuildSettings(environment)).toThrow(/SENTRY_ORG.*\n.*SENTRY_PROJECT/);
});
