// Expo compiles only this file; the hook lets it import TypeScript.
import 'tsx/cjs';
import { ANDROID_CHANNEL_ID } from '@ambo/core/push/push';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { BLOCKED_ANDROID_PERMISSIONS, PERMISSION_PLUGINS, type Plugins } from './config/permissions';
import { readBuildSettings } from './config/readBuildSettings';
import { appSettingsSchema } from './config/settings';

const ICON_BACKGROUND = '#10142A';
const NOTIFICATION_COLOR = '#D4AF37';
const APP_LINK_PATHS = ['/join/', '/friend/'];

/** Adds the release settings to `app.json`, which Expo passes as `config`. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const settings = readBuildSettings(process.env);
  const host = new URL(settings.SITE_URL).host;
  const sentryPlugins: Plugins = settings.SENTRY_DSN
    ? [['@sentry/react-native/expo', { organization: settings.SENTRY_ORG, project: settings.SENTRY_PROJECT }]]
    : [];

  return {
    ...config,
    extra: appSettingsSchema.parse(settings),
    ios: {
      bundleIdentifier: settings.APPLICATION_ID,
      buildNumber: settings.BUILD_NUMBER,
      usesAppleSignIn: true,
      associatedDomains: [`applinks:${host}`],
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: settings.APPLICATION_ID,
      versionCode: Number(settings.BUILD_NUMBER),
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      // SQLite holds chat messages and the sign-in token.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ICON_BACKGROUND,
      },
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
        },
      ],
    },
    plugins: [
      ...(config.plugins ?? []),
      ...PERMISSION_PLUGINS,
      ...sentryPlugins,
      'expo-apple-authentication',
      [
        'expo-notifications',
        {
          icon: './assets/notification-icon.png',
          color: NOTIFICATION_COLOR,
          defaultChannel: ANDROID_CHANNEL_ID,
          mode: 'production',
        },
      ],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: ICON_BACKGROUND },
      ],
    ],
  };
}
