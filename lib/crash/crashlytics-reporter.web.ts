import type { CrashReporter } from './crash-reporter';

/** Crashlytics has no web SDK, so the web app drops its reports and bundles no Firebase code. */
export function createCrashlyticsReporter(): CrashReporter {
  return { setRole: () => {}, recordError: () => {} };
}
