import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useMyPoints } from '@/hooks/queries/points';

export function PointsBalanceButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useMyPoints({}).data;
  if (!points) return null;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('CustomerTabs', { screen: 'Points' })}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className="rounded-full bg-link-deep/30 px-3 py-1.5">
        <Text variant="label" maxFontSizeMultiplier={1.2} className="text-highlight">
          {t('common.points', { count: points.balance })}
        </Text>
      </View>
    </Pressable>
  );
}
