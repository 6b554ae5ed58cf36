import type { ErrorEvent, Exception } from '@sentry/react-native';
import { z } from 'zod/v3';

/** The codes of `AppError`, Firebase and Expo modules, such as `auth/user-disabled`. */
const codedErrorSchema = z.object({ code: z.string().regex(/^[\w/-]{1,64}$/) });

/** Any library can quote its input in an error message, so no message is kept. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  // A line of a multi-line message can be parsed as a frame, but it has no column.
  const frames = stacktrace?.frames?.filter(({ colno }) => colno !== undefined);
  return { type, mechanism, stacktrace: { frames } };
}

/** Copies an allowlist of fields, so that one added by a later SDK version cannot leak anything. */
export function scrubEvent(event: ErrorEvent, originalException: unknown): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    type: undefined,
    exception: { values: event.exception?.values?.map(scrubException) },
    tags: { errorCode: codedErrorSchema.safeParse(originalException).data?.code },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}
