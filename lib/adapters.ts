import { createContext, useContext } from 'react';
import type { CrashReporter } from './crash/crash-reporter';
import type { PushChannel } from './push/push-channel';

/** The outside world, which an entry point hands to `createApp`. */
export interface AppAdapters {
  apiUrl: string;
  crashReporter: CrashReporter;
  pushChannel: PushChannel;
}

export const AdaptersContext = createContext<AppAdapters | null>(null);

export function useAdapters(): AppAdapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside createApp');
  return adapters;
}
