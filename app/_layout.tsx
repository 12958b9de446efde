import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { changeLanguage } from 'i18next';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '@/components/ui/query-view';
import { useProfile } from '@/hooks/queries/profile';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useAdapters } from '@/lib/adapters';
import { createOfflineCacheOptions } from '@/lib/query/offline-cache';
import { createQueryClient } from '@/lib/query/query-client';
import { RootNavigator } from './root-navigator';

function ProfileGate(): ReactElement | null {
  const isRestoring = useIsRestoring();
  const profile = useProfile({});
  const language = profile.data?.language;
  useLiveUpdates();

  useLayoutEffect(() => {
    if (language) void changeLanguage(language);
  }, [language]);

  if (profile.data) return <RootNavigator grants={profile.data.roles} />;
  return <View className="flex-1 justify-center">{!isRestoring && <QueryFallback query={profile} />}</View>;
}

export function SignedInLayout({ userId }: { userId: string }): ReactElement {
  const { crashReporter } = useAdapters();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const [persistOptions] = useState(() => createOfflineCacheOptions(userId));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ProfileGate />
    </PersistQueryClientProvider>
  );
}
