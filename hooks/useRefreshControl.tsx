import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { COLORS } from '@/constants/theme';

/** Pull to refresh everything on screen. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshScreen(): void {
    setIsRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={COLORS.link}
      colors={[COLORS.primary]}
    />
  );
}
