import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError, hasErrorCode } from '@/lib/api/errors';
import { EmptyState, type EmptyStateProps } from './empty-state';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  isPlaceholderData?: boolean;
  isPaused?: boolean;
  refetch(): Promise<unknown>;
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="py-8">
      <ActivityIndicator aria-label={t('common.loading')} color={COLORS.link} />
    </View>
  );
}

/** Cached data outlasts a failed refresh, unless the server says that it is gone or no longer the user's. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  const isRevoked = hasErrorCode(query.error, 'forbidden') || hasErrorCode(query.error, 'not_found');
  // Offline, the previous input's data would stay on screen under the new input.
  const isOfOtherInput = query.isPlaceholderData && query.isPaused;
  return isRevoked || isOfOtherInput ? undefined : query.data;
}

/** What stands in for data that is not there: the offline state, the error with a retry, or a spinner. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.offline.notSaved')}
        description={t('common.offline.notSavedHint')}
      />
    );
  }
  if (!query.error || query.isFetching) return <Spinner />;
  const action = { label: t('common.retry'), onPress: () => void query.refetch() };
  return <EmptyState icon={CircleAlert} tone="negative" title={describeError(query.error)} action={action} />;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Shown when the data is an empty array. */
  empty?: EmptyStateProps;
  children(data: Data): ReactNode;
}

/** The one wrapper for a query's loading, empty, error and offline states. */
export function QueryView<Data>({ query, empty, children }: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryFallback query={query} />;
  if (empty && Array.isArray(data) && data.length === 0) return <EmptyState {...empty} />;
  return children(data);
}
