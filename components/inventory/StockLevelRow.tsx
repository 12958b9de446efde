import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import { TONE_BACKGROUNDS } from '@/components/ui/tone';
import type { StockLevel } from '@/contract/routes/stock';
import { groupDigits } from '@/contract/rules/money';
import { cn } from '@/lib/cn';
import { joinDetails } from '@/lib/format';
import { StockStatusPill } from './StockStatusPill';

interface StockLevelRowProps {
  level: StockLevel;
  isSelected: boolean;
  onPress(): void;
}

export function StockLevelRow({ level, isSelected, onPress }: StockLevelRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={cn('-mx-2 rounded-xl px-2', isSelected && TONE_BACKGROUNDS.link)}>
      <ListRow
        leading={<RemoteImage url={level.imageUrl} className="h-12 w-12 rounded-xl" />}
        title={level.name}
        subtitle={joinDetails(
          level.category,
          level.reserved > 0 && t('inventory.reservedCount', { quantity: level.reserved }),
        )}
        trailing={
          <View className="items-end gap-0.5">
            <Text variant="section">{groupDigits(level.quantity)}</Text>
            <StockStatusPill level={level} />
          </View>
        }
        onPress={onPress}
      />
    </View>
  );
}
