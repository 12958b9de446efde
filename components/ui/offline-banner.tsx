import { useQueryClient } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasFailedRefresh } from '@/hooks/useHasFailedRefresh';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Button } from './button';
import { Notice } from './notice';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasFailedRefresh = useHasFailedRefresh();
  if (isOnline && !hasFailedRefresh) return null;

  return (
    <View className="flex-row items-center gap-3 px-4 pb-3">
      <View className="flex-1">
        <Notice
          icon={WifiOff}
          message={t(isOnline ? 'common.offline.unreachable' : 'common.offline.banner')}
        />
      </View>
      {isOnline && (
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => void queryClient.refetchQueries({ type: 'active' })}
        />
      )}
    </View>
  );
}
