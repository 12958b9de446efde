import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { RouteOutput } from '@/contract/routes';
import { formatVnd } from '@/contract/rules/money';
import { useIsWide } from '@/hooks/useIsWide';
import { cn } from '@/lib/cn';
import { joinDetails } from '@/lib/format';

interface StockTotalsCardProps {
  branchId: string;
  totals: RouteOutput<'getStockTotals'>;
}

export function StockTotalsCard({ branchId, totals }: StockTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  return (
    <Card>
      <View className={cn('gap-3', isWide && 'flex-row flex-wrap items-center justify-between')}>
        <View>
          <Text variant="caption">{t('inventory.retailValue')}</Text>
          <Text variant="title">{formatVnd(totals.retailValueVnd)}</Text>
          <Text variant="caption">
            {joinDetails(
              t('inventory.productCount', { count: totals.productCount }),
              t('inventory.unitCount', { count: totals.unitCount }),
            )}
          </Text>
        </View>
        <View className="flex-row items-start gap-3">
          <ExportButton kind="stock" branchId={branchId} className="shrink grow" />
          <Button
            icon={ClipboardCheck}
            label={t('inventory.stocktake.title')}
            onPress={() => navigation.navigate('Stocktake', { branchId })}
            className="grow"
          />
        </View>
      </View>
      {totals.productCount > 0 && totals.unitCount === 0 && (
        <Button
          variant="link"
          icon={FileUp}
          label={t('inventory.importOpeningStock')}
          onPress={() => navigation.navigate('Import', { kind: 'stock' })}
        />
      )}
    </Card>
  );
}
