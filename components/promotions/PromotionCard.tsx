import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { LotusLogo } from '@/components/ui/lotus-logo';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import type { Promotion } from '@/contract/routes/promotions';
import { describeOffer } from './describe-offer';

function PromotionBackground({ imageUrl }: { imageUrl: string | null }): ReactElement {
  return (
    <>
      <LinearGradient
        colors={[COLORS['link-deep'], COLORS.primary]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {imageUrl ? (
        <>
          <RemoteImage url={imageUrl} className="absolute inset-0" placeholder={false} />
          {/* Keeps white text above a contrast of 4.5 on any photo. */}
          <View className="absolute inset-0 bg-scrim/55" />
        </>
      ) : (
        <LotusLogo width={150} className="absolute -bottom-8 -right-4 opacity-60" />
      )}
    </>
  );
}

/** A banner that leads to the shop when it is about products alone, and otherwise to booking. */
export function PromotionCard({ promotion }: { promotion: Promotion }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, imageUrl, endDate, branchId, branchName, serviceIds, productIds } = promotion;
  const isForShop = serviceIds.length === 0 && productIds.length > 0;
  const offer = describeOffer(promotion);

  function openOffer(): void {
    const params = {
      branchId: branchId ?? undefined,
      serviceId: serviceIds.length === 1 ? serviceIds[0] : undefined,
    };
    navigation.navigate('CustomerTabs', isForShop ? { screen: 'Shop' } : { screen: 'Book', params });
  }
  return (
    <Pressable
      role="button"
      onPress={openOffer}
      className="min-h-36 grow justify-between gap-3 overflow-hidden rounded-2xl bg-link-deep p-4 active:opacity-80"
    >
      <PromotionBackground imageUrl={imageUrl} />
      <View className="gap-0.5">
        <Text variant="caption" tone="main">
          {t('headOffice.promotions.until', { date: endDate })}
        </Text>
        <Text className="font-bold text-xl">{title}</Text>
        {offer ? <Text>{offer}</Text> : null}
        {branchName ? (
          <Text variant="caption" tone="main">
            {branchName}
          </Text>
        ) : null}
      </View>
      <View className="self-start rounded-full bg-main px-4 py-2">
        <Text variant="label" className="text-link-deep">
          {t(isForShop ? 'headOffice.promotions.shopNow' : 'headOffice.promotions.bookNow')}
        </Text>
      </View>
    </Pressable>
  );
}
