import { getCrashlytics, recordError, setAttribute } from '@react-native-firebase/crashlytics';
import { Platform } from 'react-native';
import type { CrashReporter } from './crash-reporter';

async function callCrashlytics(
  call: (crashlytics: ReturnType<typeof getCrashlytics>) => unknown,
): Promise<void> {
  if (Platform.OS === 'web') return;
  try {
    await call(getCrashlytics());
  } catch {
    // Firebase is not configured or not reachable: the report is dropped.
  }
}

export function createCrashlyticsReporter(): CrashReporter {
  return {
    setRole: (role) =>
      void callCrashlytics((crashlytics) => setAttribute(crashlytics, 'role', role ?? 'none')),
    recordError: (error) => void callCrashlytics((crashlytics) => recordError(crashlytics, error)),
  };
}
