import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import type { PointsSummary } from '@/contract/routes/points';
import { groupDigits } from '@/contract/rules/money';
import { getNextTier, POINT_VALUE_VND, TIER_THRESHOLDS } from '@/contract/rules/points';

export function MemberCard({
  summary: { balance, lifetime, tier, memberCode },
}: {
  summary: PointsSummary;
}): ReactElement {
  const { t } = useTranslation();
  const nextTier = getNextTier(lifetime);
  const targetPoints = nextTier ? TIER_THRESHOLDS[nextTier] : lifetime;

  return (
    <Card className="overflow-hidden">
      <LinearGradient
        colors={[COLORS['link-deep'], COLORS.card]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.6, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="hero">
            {groupDigits(balance)} <Text tone="secondary">{t('points.unit', { count: balance })}</Text>
          </Text>
          <Text variant="caption" tone="secondary">
            {t('points.worth', { amountVnd: balance * POINT_VALUE_VND })}
          </Text>
        </View>
        <View className="rounded-full bg-secondary px-3 py-1">
          <Text variant="label" className="text-page">
            {t(`points.tiers.${tier}`)}
          </Text>
        </View>
      </View>
      <View className="items-center gap-1 self-center rounded-2xl bg-main px-5 pb-2 pt-5">
        <View accessible role="img" aria-label={t('points.memberQr')}>
          <QRCode value={memberCode} size={148} />
        </View>
        <Text
          selectable
          variant="strong"
          className="tracking-widest text-page"
        >{`${memberCode.slice(0, 4)} ${memberCode.slice(4)}`}</Text>
      </View>
      <ProgressBar
        label={t('points.tierProgress')}
        total={targetPoints}
        segments={[{ value: lifetime, color: 'feature' }]}
      />
      <Text variant="caption" tone="secondary">
        {nextTier
          ? t('points.toNextTier', { points: targetPoints - lifetime, tier: t(`points.tiers.${nextTier}`) })
          : t('points.topTier')}
      </Text>
    </Card>
  );
}
