import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { SwitchField } from '@/components/ui/fields';
import { FormField } from '@/components/ui/form-field';
import { ListRow } from '@/components/ui/list-row';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { type RouteInput, routes } from '@/contract/routes';
import type { Order } from '@/contract/routes/orders';
import { calculateRefund } from '@/contract/rules/order-totals';
import { useRefundOrder } from '@/hooks/queries/till';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { RefundButton } from './RefundButton';
import { REFUND_DEFAULTS, RefundSheet } from './RefundSheet';

type ReturnedLines = RouteInput<'refundOrder'>['lines'];

function listRefundableLines(order: Order): Order['lines'] {
  return order.lines.filter((line) => line.refundedQty < line.qty);
}

interface ReturnedLinesInputProps {
  order: Order;
  value: ReturnedLines;
  onChange(lines: ReturnedLines): void;
}

function ReturnedLinesInput({ order, value, onChange }: ReturnedLinesInputProps): ReactElement {
  const { t } = useTranslation();

  function setQuantity(productId: string, qty: number): void {
    const otherLines = value.filter((line) => line.productId !== productId);
    onChange(qty > 0 ? [...otherLines, { productId, qty }] : otherLines);
  }
  return (
    <RowGroup className="bg-page">
      {listRefundableLines(order).map(({ productId, productName, qty, refundedQty }) => (
        <ListRow
          key={productId}
          title={productName}
          subtitle={t('till.refund.maxQuantity', { qty: qty - refundedQty })}
          trailing={
            <QuantityStepper
              label={productName}
              value={value.find((line) => line.productId === productId)?.qty ?? 0}
              max={qty - refundedQty}
              onChange={(newQty) => setQuantity(productId, newQty)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

function RefundOrderSheet({ order, onClose }: { order: Order; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.refundOrder.input, {
    ...REFUND_DEFAULTS,
    id: order.id,
    lines: [],
    restock: true,
  });
  const lines = useWatch({ control: form.control, name: 'lines' });
  const refund = useRefundOrder();
  return (
    <RefundSheet
      amountVnd={calculateRefund(order, lines).amountVnd}
      isRefundedToCard={order.canRefundToCard}
      form={form}
      mutation={refund}
      onSubmit={refund.mutate}
      onClose={onClose}
    >
      <FormField control={form.control} name="lines" label={t('till.refund.returnedProducts')}>
        {({ onChange }) => <ReturnedLinesInput order={order} value={lines} onChange={onChange} />}
      </FormField>
      <SwitchField
        control={form.control}
        name="restock"
        label={t('till.refund.restock')}
        hint={t('till.refund.restockHint')}
      />
    </RefundSheet>
  );
}

/** Renders nothing unless the user manages the order's branch and a product of a done order is left to refund. */
export function RefundOrderButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <RefundButton
      label={t('till.refund.products')}
      branchId={order.branchId}
      isRefundable={order.status === 'done' && listRefundableLines(order).length > 0}
      renderSheet={(onClose) => <RefundOrderSheet order={order} onClose={onClose} />}
    />
  );
}
