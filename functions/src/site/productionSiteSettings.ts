import { defineString } from 'firebase-functions/params';
import type { SiteSettings } from './siteSettings';

export function createProductionSiteSettings(): SiteSettings {
  const siteUrl = defineString('SITE_URL', { description: 'The HTTPS origin of Firebase Hosting' });
  const operatorName = defineString('OPERATOR_NAME', { description: 'The legal entity that runs the app' });
  const contactEmail = defineString('CONTACT_EMAIL', { description: 'The public support address' });
  const applicationId = defineString('APPLICATION_ID', {
    description: 'The bundle identifier and package name',
  });
  const appleTeamId = defineString('APPLE_TEAM_ID', { description: 'The Apple Developer team id' });
  const appStoreId = defineString('APP_STORE_ID', { description: 'The numeric Apple ID of the app' });
  const androidFingerprints = defineString('ANDROID_CERTIFICATE_FINGERPRINTS', {
    description: 'The SHA-256 fingerprints of the Android signing certificates, separated by commas',
  });

  return {
    getDetails: () => ({
      siteUrl: new URL(siteUrl.value()).origin,
      operatorName: operatorName.value(),
      contactEmail: contactEmail.value(),
      applicationId: applicationId.value(),
      appleTeamId: appleTeamId.value(),
      appStoreId: appStoreId.value(),
      androidFingerprints: androidFingerprints
        .value()
        .split(',')
        .map((fingerprint) => fingerprint.trim()),
    }),
  };
}
