import { z } from 'zod/v3';

/** The settings that ship inside the app, as `extra` of its configuration. None is a secret. */
export const appSettingsSchema = z.object({
  FIREBASE_PROJECT_ID: z.string(),
  FIREBASE_API_KEY: z.string(),
  GOOGLE_CLIENT_ID: z.string(),
  SITE_URL: z.string().regex(/^https:\/\/[a-z\d.-]+$/, 'Expected an https origin with no trailing slash'),
  CONTACT_EMAIL: z.string().email(),
  SENTRY_DSN: z.string().url().optional(),
});
export type AppSettings = z.infer<typeof appSettingsSchema>;
