import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/ui/fields';
import { ListRow } from '@/components/ui/list-row';
import { routes } from '@/contract/routes';
import type { Appointment } from '@/contract/routes/appointments';
import { formatDateTime } from '@/contract/rules/time';
import { useRefundAppointment } from '@/hooks/queries/till';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { RefundButton } from './RefundButton';
import { REFUND_DEFAULTS, RefundSheet } from './RefundSheet';

function RefundVisitSheet({
  appointment,
  onClose,
}: {
  appointment: Appointment;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { id, priceVnd, serviceName, startAt } = appointment;
  const form = useSchemaForm(routes.refundAppointment.input, { ...REFUND_DEFAULTS, id, amountVnd: priceVnd });
  const amountVnd = useWatch({ control: form.control, name: 'amountVnd' }) ?? 0;
  const refund = useRefundAppointment();
  return (
    <RefundSheet
      amountVnd={amountVnd}
      form={form}
      mutation={refund}
      onSubmit={refund.mutate}
      onClose={onClose}
    >
      <ListRow title={serviceName} subtitle={formatDateTime(startAt)} />
      <NumberField
        control={form.control}
        name="amountVnd"
        kind="money"
        label={t('till.amount')}
        hint={t('errors.refund_exceeds_payment', { refundableVnd: priceVnd })}
      />
    </RefundSheet>
  );
}

/** For an appointment that is on a bill. */
export function RefundVisitButton({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  return (
    <RefundButton
      label={t('till.refund.visit', { name: appointment.serviceName })}
      branchId={appointment.branchId}
      isRefundable={appointment.priceVnd > 0}
      renderSheet={(onClose) => <RefundVisitSheet appointment={appointment} onClose={onClose} />}
    />
  );
}
