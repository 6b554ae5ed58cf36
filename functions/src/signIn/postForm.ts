import { AppError } from '@ambo/core/common/errors';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod/v3';

const TIMEOUT_MS = 10_000;

const oauthErrorSchema = z.object({ error: z.string() });

/** Posts to an OAuth endpoint. Rejects with the code `sign-in-failed` unless the status is 2xx. */
export async function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  const request = {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  };
  const response = await fetch(url, request).catch(() => null);
  if (response?.ok) return response;

  const oauthError = oauthErrorSchema.safeParse(await response?.json().catch(() => null)).data?.error;
  logger.warn('OAuth request failed', { url, status: response?.status, oauthError });
  throw new AppError('sign-in-failed', `POST ${url} failed with status ${response?.status ?? 'none'}`);
}
