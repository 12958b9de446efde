import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteInput } from '@/contract/routes';
import { formatVnd } from '@/contract/rules/money';
import { TENDER_METHODS } from '@/contract/rules/till';
import { useBillQuote, useCreateBill, useUnpaidVisits } from '@/hooks/queries/till';
import { useErrorOfInput } from '@/hooks/useErrorOfInput';
import { ConnectionError } from '@/lib/api/errors';
import { type BillDraftProps, EMPTY_BILL_DRAFT, toBillContents } from '@/lib/till/bill-draft';
import { calculateTenderAmounts, EXACT_CASH_TENDER } from '@/lib/till/tender';
import { BillItemsCard } from './BillItemsCard';
import { BillQuoteSection } from './BillQuoteSection';
import { PaidBillCard } from './PaidBillCard';
import { TenderSection } from './TenderSection';

interface TillSectionProps extends BillDraftProps {
  branchId: string;
  customerId: string;
  /** Scrolls with the bill, above it. */
  header: ReactNode;
}

/** One customer's bill, from its items to the payment. It scrolls itself above a pinned pay button. */
export function TillSection({
  branchId,
  customerId,
  header,
  draft,
  onDraftChange,
}: TillSectionProps): ReactElement {
  const { t } = useTranslation();
  const [tender, setTender] = useState(EXACT_CASH_TENDER);
  const createBill = useCreateBill();
  const paidBill = createBill.data;
  const paymentError = useErrorOfInput(createBill.error, [draft, tender]);

  const visitsQuery = useUnpaidVisits({ branchId, customerId });
  // Until it has refetched, the list still holds the visits that were just paid.
  const visits =
    visitsQuery.data?.filter(({ id }) => !paidBill?.lines.some(({ refId }) => refId === id)) ?? [];
  const contents = toBillContents(draft, visits, { branchId, customerId });
  const quote = useBillQuote(contents);
  const totalVnd = quote.data?.totalVnd ?? 0;
  const { amountsVnd, changeVnd, isValid } = calculateTenderAmounts(totalVnd, tender);

  async function sendPayment(payment: RouteInput<'createBill'>): Promise<void> {
    // Unlike a callback of `mutate`, this also empties the draft when the desk has moved on to another customer.
    const bill = await createBill.mutateAsync(payment).catch(() => null);
    if (!bill) return;
    onDraftChange(EMPTY_BILL_DRAFT);
    setTender(EXACT_CASH_TENDER);
  }

  // After a lost reply only the identical request is safe to send: it carries the same idempotency key.
  const { error, variables: lastPayment } = createBill;
  if (lastPayment && error instanceof ConnectionError && error.reason !== 'offline') {
    return (
      <View className="gap-3 p-4">
        <Notice message={t('till.outcomeUnknown')} />
        <WriteButton label={t('common.retry')} onPress={() => void sendPayment(lastPayment)} />
      </View>
    );
  }

  const payments = TENDER_METHODS.map((method) => ({ method, amountVnd: amountsVnd[method] }));
  return (
    <View className="flex-1">
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-4 pb-3"
      >
        {header}
        {paidBill && <PaidBillCard bill={paidBill} />}
        <QueryView query={visitsQuery}>
          {() => (
            <BillItemsCard
              branchId={branchId}
              customerId={customerId}
              visits={visits}
              draft={draft}
              onDraftChange={onDraftChange}
            />
          )}
        </QueryView>
        {contents && (
          <View className="grow justify-end gap-3">
            <BillQuoteSection quote={quote} />
            {quote.isSuccess && (
              <TenderSection branchId={branchId} totalVnd={totalVnd} tender={tender} onChange={setTender} />
            )}
          </View>
        )}
      </ScrollView>
      {contents && (
        <WriteButton
          label={quote.isSuccess ? `${t('till.pay')} · ${formatVnd(totalVnd)}` : t('till.pay')}
          mutation={{ isPending: createBill.isPending, error: paymentError }}
          isDisabled={!quote.isSuccess || quote.isPlaceholderData || !isValid}
          onPress={() => void sendPayment({ ...contents, payments, changeVnd, sellerId: draft.sellerId })}
          className="border-t border-divider px-4 py-3"
        />
      )}
    </View>
  );
}
