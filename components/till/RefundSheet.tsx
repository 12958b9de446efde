import type { ReactElement, ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { TENDER_METHODS, type TenderMethod } from '@/contract/rules/till';
import type { FormSubmission } from '@/hooks/useFormSubmission';

export const REFUND_DEFAULTS = { method: 'cash', reason: '' } as const;

interface RefundValues extends FieldValues {
  method: TenderMethod;
  reason: string;
}

interface RefundSheetProps<Values extends RefundValues, Output> extends FormSubmission<Values, Output> {
  amountVnd: number;
  isRefundedToCard?: boolean;
  onClose(): void;
  /** The fields that say what is refunded. */
  children: ReactNode;
}

/** The part that every refund shares: how the money goes back, and why. */
export function RefundSheet<Values extends RefundValues, Output>({
  amountVnd,
  isRefundedToCard,
  children,
  ...sheetProps
}: RefundSheetProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { control } = sheetProps.form;
  const methodOptions = TENDER_METHODS.map((method) => ({
    value: method,
    label: t(`till.methods.${method}`),
  }));
  return (
    <FormSheet
      title={t('till.refund.title')}
      submitLabel={t('till.refund.submit', { amountVnd })}
      successMessage={t('till.refund.recorded')}
      {...sheetProps}
    >
      {children}
      {isRefundedToCard ? (
        <Notice tone="link" message={t('till.refund.toCard')} />
      ) : (
        <FormField control={control} name={'method' as FieldPath<Values>} label={t('till.refund.method')}>
          {({ value, onChange }) => (
            <SegmentedTabs options={methodOptions} value={value as TenderMethod} onChange={onChange} />
          )}
        </FormField>
      )}
      <TextField
        control={control}
        name={'reason' as FieldPath<Values>}
        label={t('common.reason')}
        hint={t('till.reasonHint')}
      />
    </FormSheet>
  );
}
