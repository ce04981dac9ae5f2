import * as Sentry from '@sentry/react-native';

import { scrubCrashEvent } from './crashScrubber';
import type { CrashReporter } from './types';

/** Without a `dsn`, Sentry is not started and nothing is sent. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: () => {} };
  }
  // Sentry.wrap is not used, because it records the text of touched elements.
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and console output. The limit also applies to native crashes, which skip beforeSend.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubCrashEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
