import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { routes } from '@/contract/routes';
import type { TillDay } from '@/contract/routes/till';
import { formatVnd } from '@/contract/rules/money';
import {
  calculateExpectedAmounts,
  mapTenderMethods,
  TENDER_METHODS,
  type TenderMethod,
} from '@/contract/rules/till';
import { useCreateCashClose } from '@/hooks/queries/till';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { joinDetails } from '@/lib/format';
import { describeDifference } from '@/lib/till/describe-difference';

export function CashCountSheet({ day, onClose }: { day: TillDay; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { branchId, date, netVnd } = day;
  const createCashClose = useCreateCashClose();
  const form = useSchemaForm(routes.createCashClose.input, {
    branchId,
    date,
    openingCashVnd: day.lastOpeningCashVnd,
    countedVnd: {
      cash: undefined,
      transfer: netVnd.transfer === 0 ? 0 : undefined,
      terminal: netVnd.terminal === 0 ? 0 : undefined,
    },
    note: '',
  });
  const { control } = form;
  const [openingCashVnd, typedVnd] = useWatch({ control, name: ['openingCashVnd', 'countedVnd'] });
  const expectedVnd = calculateExpectedAmounts(netVnd, openingCashVnd ?? 0);

  // A number pad has no minus key, so when refunds exceed payments the typed amount is the net amount paid out.
  const isNetPayout = (method: TenderMethod): boolean => method !== 'cash' && expectedVnd[method] < 0;
  const countedVnd = mapTenderMethods((method) =>
    isNetPayout(method) ? -typedVnd[method] : typedVnd[method],
  );

  function describeCount(method: TenderMethod): string {
    return joinDetails(
      isNetPayout(method) && t('till.close.enterPayout'),
      `${t('till.close.expected')} ${formatVnd(expectedVnd[method])}`,
      Number.isInteger(typedVnd[method]) && describeDifference(countedVnd[method] - expectedVnd[method]),
    );
  }

  return (
    <FormSheet
      title={t('till.close.count')}
      submitLabel={t('till.close.submit')}
      successMessage={t('till.close.recorded')}
      form={form}
      mutation={createCashClose}
      onSubmit={(values) => createCashClose.mutate({ ...values, countedVnd })}
      onClose={onClose}
    >
      <NumberField control={control} name="openingCashVnd" kind="money" label={t('till.close.openingCash')} />
      {TENDER_METHODS.map((method) => (
        <NumberField
          key={method}
          control={control}
          name={`countedVnd.${method}`}
          kind="money"
          label={t(`till.close.countLabels.${method}`)}
          hint={describeCount(method)}
        />
      ))}
      <TextField control={control} name="note" label={t('common.note')} isOptional />
    </FormSheet>
  );
}
