import { z } from 'zod/v3';
import { appSettingsSchema } from './settings';

const buildSettingsSchema = appSettingsSchema.extend({
  APPLICATION_ID: z.string().regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/, 'Expected a reverse domain name'),
  BUILD_NUMBER: z.string().regex(/^[1-9]\d*$/, 'Expected a positive integer'),
  GOOGLE_SERVICES_FILE: z.string(),
  SENTRY_ORG: z.string().optional(),
  SENTRY_PROJECT: z.string().optional(),
});
const sentryBuildSettingsSchema = buildSettingsSchema.required({ SENTRY_ORG: true, SENTRY_PROJECT: true });

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Throws an error that names every missing or invalid variable. A blank one counts as missing. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = (values.SENTRY_DSN ? sentryBuildSettingsSchema : buildSettingsSchema).safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(`Missing or invalid settings (see mobile/.env.example):\n${problems.join('\n')}`);
}
