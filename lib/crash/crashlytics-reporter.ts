import { type CrashReporter, scrubError } from './crash-reporter';

type CrashlyticsSdk = typeof import('@react-native-firebase/crashlytics');

async function loadCrashlytics(): Promise<CrashlyticsSdk> {
  const sdk = await import('@react-native-firebase/crashlytics');

  // Creating the instance installs Crashlytics' handler for uncaught errors; the wrapper scrubs what reaches it.
  sdk.getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(scrubError(error), isFatal));
  return sdk;
}

export function createCrashlyticsReporter(): CrashReporter {
  // Loading fails in a build without Firebase's configuration.
  const loadedSdk = loadCrashlytics().catch(() => null);

  function callCrashlytics(call: (sdk: CrashlyticsSdk) => unknown): void {
    loadedSdk.then((sdk) => sdk && call(sdk)).catch(() => {});
  }
  return {
    setRole: (role) =>
      callCrashlytics((sdk) => sdk.setAttribute(sdk.getCrashlytics(), 'role', role ?? 'none')),
    recordError: (error) =>
      callCrashlytics((sdk) => sdk.recordError(sdk.getCrashlytics(), scrubError(error))),
  };
}
