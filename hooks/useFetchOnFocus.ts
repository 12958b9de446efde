import { NavigationContext } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';

/**
 * Returns a query's `enabled` option: a covered screen makes no requests, and catches up when it is shown again.
 * Focus is not kept in state, which would render both screens again at each navigation. Outside a screen, as
 * in a sheet, the query is always enabled.
 */
export function useFetchOnFocus(queryKey: QueryKey, staleTime: number): () => boolean {
  const navigation = useContext(NavigationContext);
  const queryClient = useQueryClient();

  const refetchIfStale = useEffectEvent(() => {
    void queryClient.refetchQueries(
      { queryKey, predicate: (query) => query.isStaleByTime(staleTime) && query.isActive() },
      { cancelRefetch: false },
    );
  });
  // The timeout lets the screen appear before its requests start.
  useEffect(() => navigation?.addListener('focus', () => setTimeout(() => refetchIfStale())), [navigation]);

  return () => navigation?.isFocused() ?? true;
}
