import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { NumberField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { FormField } from '@/components/ui/form-field';
import { ListRow } from '@/components/ui/list-row';
import { MonthStepper } from '@/components/ui/month-stepper';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import { Pill } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import { routes } from '@/contract/routes';
import type { RoyaltyRate } from '@/contract/routes/franchise-terms';
import { getLatestClosableMonth } from '@/contract/rules/statements';
import { toLocalMonth } from '@/contract/rules/time';
import { useDeleteRoyaltyRate, useSetRoyaltyRate } from '@/hooks/queries/statements';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatDecimal } from '@/lib/format';

function RoyaltyRateSheet({
  onClose,
  ...defaultValues
}: Pick<RoyaltyRate, 'branchId' | 'fromMonth'> & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.setRoyaltyRate.input, defaultValues);
  const setRate = useSetRoyaltyRate();
  return (
    <FormSheet
      title={t('statements.terms.setRate')}
      form={form}
      mutation={setRate}
      onSubmit={setRate.mutate}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="percent"
        kind="percent"
        label={t('statements.terms.rate')}
        hint={t('statements.terms.rateHint')}
      />
      <FormField
        control={form.control}
        name="fromMonth"
        label={t('statements.terms.fromMonth')}
        hint={t('statements.terms.fromMonthHint')}
      >
        {({ value, onChange }) => <MonthStepper month={String(value)} onChange={onChange} />}
      </FormField>
    </FormSheet>
  );
}

function RoyaltyRateRow({ rate, isCurrent }: { rate: RoyaltyRate; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const deleteRate = useDeleteRoyaltyRate();
  const month = rate.fromMonth;
  return (
    <>
      <ListRow
        title={`${formatDecimal(rate.percent)}%`}
        subtitle={t('statements.terms.from', { month })}
        trailing={
          <>
            {isCurrent && <Pill label={t('statements.terms.current')} tone="positive" />}
            <IconButton
              icon={Trash2}
              label={t('statements.terms.deleteRate', { month })}
              onPress={dialog.open}
              className="-mr-3"
            />
          </>
        }
      />
      {dialog.isOpen && (
        <MutationDialog
          title={t('statements.terms.deleteRate', { month })}
          description={t('statements.terms.deleteRateDescription')}
          confirmLabel={t('common.delete')}
          mutation={deleteRate}
          input={{ id: rate.id }}
          successMessage={t('common.saved')}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

/** `rates` are in descending order of their first month. */
export function RoyaltyRatesSection({
  branchId,
  rates,
}: {
  branchId: string;
  rates: RoyaltyRate[];
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const sheet = useDisclosure();
  const currentRate = rates.find((rate) => rate.fromMonth <= toLocalMonth(now));
  // A first rate also covers the month that is waiting to be closed.
  const defaultMonth = rates.length === 0 ? getLatestClosableMonth(now) : toLocalMonth(now);

  return (
    <Section title={t('finance.categories.royalty')}>
      <RowGroup>
        {rates.map((rate) => (
          <RoyaltyRateRow key={rate.id} rate={rate} isCurrent={rate === currentRate} />
        ))}
        {rates.length === 0 && (
          <EmptyState
            icon={Percent}
            title={t('statements.terms.noRate')}
            description={t('statements.terms.noRateHint')}
          />
        )}
      </RowGroup>
      <Button icon={Plus} label={t('statements.terms.setRate')} onPress={sheet.open} />
      {sheet.isOpen && (
        <RoyaltyRateSheet branchId={branchId} fromMonth={defaultMonth} onClose={sheet.close} />
      )}
    </Section>
  );
}
