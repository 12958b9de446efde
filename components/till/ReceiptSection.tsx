import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LotusLogo } from '@/components/ui/lotus-logo';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ACCESS } from '@/contract/access';
import type { Bill, Refund } from '@/contract/routes/bills';
import { formatVnd, sumBy } from '@/contract/rules/money';
import { formatBillNumber } from '@/contract/rules/till';
import { formatDateTime } from '@/contract/rules/time';
import { useBill } from '@/hooks/queries/till';
import { useAccess } from '@/hooks/useAccess';
import { formatPersonName, joinDetails } from '@/lib/format';
import { AmountRow } from './AmountRow';
import { BillRefundButtons } from './BillRefundButtons';
import { BillTotalsSection } from './BillTotalsSection';

function ReceiptCard({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { changeVnd } = bill;
  const cashVnd = sumBy(bill.payments, ({ method, amountVnd }) => (method === 'cash' ? amountVnd : 0));
  return (
    <RowGroup>
      <View className="items-center gap-1 py-4">
        <LotusLogo width={56} />
        <Text variant="section" className="text-center">
          {bill.branchName}
        </Text>
        <Text variant="caption" className="text-center">
          {bill.branchAddress}
        </Text>
        <Text variant="caption">
          {joinDetails(formatBillNumber(bill.number), formatDateTime(bill.paidAt))}
        </Text>
      </View>
      <ListRow
        title={formatPersonName(bill.customerName)}
        subtitle={t('till.cashier', { name: formatPersonName(bill.cashierName) })}
      />
      {bill.lines.map(({ refId, name, qty, unitPriceVnd }) => (
        <ListRow
          key={refId}
          title={name}
          subtitle={`${qty} × ${formatVnd(unitPriceVnd)}`}
          trailing={<Text variant="strong">{formatVnd(qty * unitPriceVnd)}</Text>}
        />
      ))}
      <View className="py-3">
        <BillTotalsSection totals={bill} />
      </View>
      <View className="gap-1 py-3">
        {bill.payments.map(({ method, amountVnd }, index) => (
          <AmountRow key={index} label={t(`till.methods.${method}`)} amountVnd={amountVnd} />
        ))}
        {changeVnd > 0 && (
          <>
            <AmountRow label={t('till.cashReceived')} amountVnd={cashVnd + changeVnd} tone="muted" />
            <AmountRow label={t('till.change')} amountVnd={changeVnd} tone="muted" />
          </>
        )}
        <Text variant="small" className="pt-2 text-center">
          {t('till.notTaxInvoice')}
        </Text>
      </View>
    </RowGroup>
  );
}

function RefundRow({ refund: { reason, method, refundedAt, amountVnd } }: { refund: Refund }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={reason}
      subtitle={joinDetails(formatDateTime(refundedAt), method && t(`till.methods.${method}`))}
      trailing={
        <Text variant="strong" tone="negative">
          {formatVnd(-amountVnd)}
        </Text>
      }
    />
  );
}

/** A paid bill with its refunds. A partner of its branch can refund from here. */
export function ReceiptSection({ billId }: { billId: string }): ReactElement {
  const { t } = useTranslation();
  const { hasAccess } = useAccess();
  return (
    <QueryView query={useBill({ id: billId })}>
      {(bill) => (
        <>
          <ReceiptCard bill={bill} />
          {bill.refunds.length > 0 && (
            <Section title={t('till.refund.refunds')}>
              <RowGroup>
                {bill.refunds.map((refund) => (
                  <RefundRow key={refund.id} refund={refund} />
                ))}
              </RowGroup>
            </Section>
          )}
          {hasAccess(ACCESS.manager, bill.branchId) && <BillRefundButtons bill={bill} />}
        </>
      )}
    </QueryView>
  );
}
