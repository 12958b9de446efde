import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { useAdapters } from '@/lib/adapters';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon={CircleAlert}
        tone="negative"
        title={t('common.crash.title')}
        description={t('common.crash.description')}
        action={{ label: t('common.crash.action'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useAdapters();
  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={(error) => crashReporter.recordError(error)}>
      {children}
    </ErrorBoundary>
  );
}
