import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { formatVnd } from '@/contract/rules/money';
import { formatDateTime } from '@/contract/rules/time';
import { useUnpaidVisits } from '@/hooks/queries/till';
import { formatPersonName, joinLines } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

export function UnpaidVisitsScreen({ route, navigation }: ScreenProps<'UnpaidVisits'>): ReactElement {
  const { t } = useTranslation();
  const { branchId } = route.params;
  return (
    <Screen title={t('till.unpaidVisits')} isScrollable={false}>
      <PagedList
        query={useUnpaidVisits({ branchId })}
        empty={{
          icon: CircleCheck,
          tone: 'positive',
          title: t('till.noUnpaidVisits'),
          description: t('till.noUnpaidVisitsHint'),
        }}
        renderItem={({ customerId, customerName, serviceName, startAt, priceVnd }) => (
          <ListRow
            title={formatPersonName(customerName)}
            subtitle={joinLines(serviceName, formatDateTime(startAt))}
            trailing={
              <Text variant="strong" tone="warning">
                {formatVnd(priceVnd)}
              </Text>
            }
            onPress={() => navigation.navigate('Till', { branchId, customerId })}
          />
        )}
      />
    </Screen>
  );
}
