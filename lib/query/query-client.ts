import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  MutationCache,
  onlineManager,
  type Query,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/contract/rules/time';
import type { Topic } from '@/contract/topics';
import { type CrashReporter, isDefect } from '@/lib/crash/crash-reporter';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[]; isSavedOffline: boolean };
  }
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportDefect(error: Error): void {
    if (isDefect(error)) crashReporter.recordError(error);
  }
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportDefect }),
    mutationCache: new MutationCache({ onError: reportDefect }),
    defaultOptions: {
      queries: { gcTime: 30 * MINUTE_MS, retry: false },
      // By default an offline write is queued and sent on reconnect, which must never happen.
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

/** Refetches the queries on screen that depend on `topics`, and marks the others stale. */
export async function invalidateTopics(queryClient: QueryClient, topics: readonly Topic[]): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  // A first fetch in flight may predate the change, and invalidation alone would not restart it.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

export function connectQueriesToDevice(): void {
  // NetInfo's reachability check would ping an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
}
