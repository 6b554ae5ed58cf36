import { captureException, init } from '@sentry/react-native';
import { scrubEvent } from './scrubEvent';

/** Starts Sentry if there is a `dsn`, and returns the function that reports a handled error. */
export function startCrashReports(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return console.error;

  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and console output, and a native crash does not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
  });
  return (error) => void captureException(error);
}
