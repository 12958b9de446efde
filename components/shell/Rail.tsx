import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LotusLogo } from '@/components/ui/lotus-logo';
import { Text } from '@/components/ui/text';
import { TabButtons, type TabButtonsProps } from './TabButtons';

/** A role's tabs at the left of a tablet. */
export function Rail(props: TabButtonsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="w-52 border-r border-divider bg-card px-3"
      style={{ paddingTop: insets.top, marginLeft: insets.left }}
    >
      <View className="min-h-[72px] flex-row items-center gap-2 px-2">
        <LotusLogo width={38} />
        <Text variant="section">{t('common.appName')}</Text>
      </View>
      <View role="tablist" className="gap-1">
        <TabButtons {...props} isInRail />
      </View>
    </View>
  );
}
