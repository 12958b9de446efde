import { focusManager, type QueryClient, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { type RefObject, useEffect, useRef, useSyncExternalStore } from 'react';
import { LIMITS } from '@/contract/limits';
import { callApi } from '@/lib/api/client';
import { invalidateTopics } from '@/lib/query/query-client';
import { useBranchStore } from '@/stores/useBranchStore';
import { useIsOnline } from './useIsOnline';

// Bounds how often a busy chain can make one screen refetch.
const POLL_GAP_MS = 700;
const RETRY_DELAY_MS = 3000;
const REQUEST_TIMEOUT_MS = LIMITS.longPollMs + 10_000;

function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, signal.aborted ? 0 : durationMs);
    signal.addEventListener('abort', finish);
  });
}

async function pollChanges(
  queryClient: QueryClient,
  cursor: RefObject<string | undefined>,
  watchedBranchId: string | undefined,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      const input = { cursor: cursor.current, watchedBranchId };
      const changes = await callApi('waitForChanges', input, { signal, timeout: REQUEST_TIMEOUT_MS });
      cursor.current = changes.cursor;
      await Promise.all([
        invalidateTopics(queryClient, changes.topics),
        waitUnlessAborted(POLL_GAP_MS, signal),
      ]);
    } catch {
      // The cursor is kept, so the next poll catches up.
      await waitUnlessAborted(RETRY_DELAY_MS, signal);
    }
  }
}

/** Keeps every query in step with the server while the app is online and in front. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  // The first poll marks every query stale, which must include the saved ones.
  const isRestoring = useIsRestoring();
  const isOnline = useIsOnline();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const watchedBranchId = useBranchStore((state) => state.watchedBranchId) ?? undefined;
  const cursor = useRef<string>(undefined);

  useEffect(() => {
    if (isRestoring || !isOnline || !isInFront) return;
    const controller = new AbortController();
    void pollChanges(queryClient, cursor, watchedBranchId, controller.signal);
    return () => controller.abort();
  }, [queryClient, isRestoring, isOnline, isInFront, watchedBranchId]);
}

/** Adds a branch's slots and stock to a customer's live updates while the component is mounted. */
export function useWatchedBranch(branchId: string | null): void {
  useEffect(() => {
    useBranchStore.setState({ watchedBranchId: branchId });
    return () => void useBranchStore.setState({ watchedBranchId: null });
  }, [branchId]);
}
