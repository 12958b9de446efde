import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import type { StockLevel } from '@/contract/routes/stock';
import { formatVnd, groupDigits } from '@/contract/rules/money';
import { calculateShortfall } from '@/contract/rules/stock';
import { joinDetails } from '@/lib/format';
import { StockStatusPill } from './StockStatusPill';

const FIGURES = ['quantity', 'reserved', 'available'] as const;

export function StockLevelCard({ level }: { level: StockLevel }): ReactElement {
  const { t } = useTranslation();
  const shortfall = calculateShortfall(level);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <RemoteImage url={level.imageUrl} className="h-16 w-16 rounded-xl" />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="section">{level.name}</Text>
          <Text variant="caption">{joinDetails(level.category, formatVnd(level.priceVnd))}</Text>
          <StockStatusPill level={level} />
        </View>
      </View>
      <View className="flex-row gap-2">
        {FIGURES.map((figure) => (
          <View key={figure} accessible className="flex-1 items-center rounded-xl bg-page px-1 py-2.5">
            <Text variant="title">{groupDigits(level[figure])}</Text>
            <Text variant="caption" className="text-center">
              {t(`inventory.figures.${figure}`)}
            </Text>
          </View>
        ))}
      </View>
      {shortfall > 0 && <Notice message={t('inventory.shortfall', { quantity: shortfall })} />}
    </Card>
  );
}
