import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getShortName } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { Text } from '@/components/ui/text';
import type { Appointment } from '@/contract/routes/appointments';
import { formatVnd } from '@/contract/rules/money';
import { toLocalDate, toLocalTime } from '@/contract/rules/time';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useNow';
import { formatShortDate, joinDetails } from '@/lib/format';
import { type BillDraftProps, getDraftSubtotal, setItemQuantity, toggleVisit } from '@/lib/till/bill-draft';
import { AddItemSheet } from './AddItemSheet';
import { DiscountSheet } from './DiscountSheet';
import { ProductOptionsSection } from './ProductOptionsSection';

interface VisitRowProps {
  visit: Appointment;
  isIncluded: boolean;
  onPress(): void;
}

function VisitRow({ visit, isIncluded, onPress }: VisitRowProps): ReactElement {
  const date = toLocalDate(visit.startAt);
  const isToday = date === useToday();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isIncluded}
      onPress={() => onPress()}
      className="active:opacity-70"
    >
      <ListRow
        leading={<Icon icon={isIncluded ? SquareCheck : Square} color={isIncluded ? 'link' : 'muted'} />}
        title={visit.serviceName}
        subtitle={joinDetails(
          !isToday && formatShortDate(date),
          toLocalTime(visit.startAt),
          getShortName(visit.therapistName),
        )}
        trailing={
          <Text variant="strong" tone={isIncluded ? 'main' : 'muted'}>
            {formatVnd(visit.priceVnd)}
          </Text>
        }
      />
    </Pressable>
  );
}

interface BillItemsCardProps extends BillDraftProps {
  branchId: string;
  customerId: string;
  visits: Appointment[];
}

export function BillItemsCard({
  branchId,
  customerId,
  visits,
  ...draftProps
}: BillItemsCardProps): ReactElement {
  const { t } = useTranslation();
  const addItemSheet = useDisclosure();
  const discountSheet = useDisclosure();
  const { draft, onDraftChange } = draftProps;
  const subtotalVnd = getDraftSubtotal(draft, visits);

  return (
    <>
      <RowGroup className="bg-page">
        {visits.map((visit) => (
          <VisitRow
            key={visit.id}
            visit={visit}
            isIncluded={!draft.excludedVisitIds.includes(visit.id)}
            onPress={() => onDraftChange(toggleVisit(draft, visit.id))}
          />
        ))}
        {draft.items.map(({ id, name, qty, unitPriceVnd }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${qty} × ${formatVnd(unitPriceVnd)}`}
            trailing={
              <QuantityStepper
                label={name}
                value={qty}
                onChange={(newQty) => onDraftChange(setItemQuantity(draft, id, newQty))}
              />
            }
          />
        ))}
        {draft.items.some(({ kind }) => kind === 'product') && (
          <ProductOptionsSection branchId={branchId} customerId={customerId} {...draftProps} />
        )}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Button variant="link" icon={Plus} label={t('till.addItem')} onPress={addItemSheet.open} />
          {subtotalVnd > 0 && (
            <Button
              variant="link"
              icon={BadgePercent}
              label={t('till.discount.title')}
              onPress={discountSheet.open}
            />
          )}
        </View>
      </RowGroup>
      {addItemSheet.isOpen && (
        <AddItemSheet branchId={branchId} onClose={addItemSheet.close} {...draftProps} />
      )}
      {discountSheet.isOpen && (
        <DiscountSheet
          subtotalVnd={subtotalVnd}
          discount={draft.discount}
          onChange={(discount) => onDraftChange({ ...draft, discount })}
          onClose={discountSheet.close}
        />
      )}
    </>
  );
}
