import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { type QueryState, QueryView } from '@/components/ui/query-view';
import { ApiError } from '@/contract/api-error';
import type { BillQuote } from '@/contract/routes/bills';
import { describeError } from '@/lib/api/errors';
import { joinDetails } from '@/lib/format';
import { BillTotalsSection } from './BillTotalsSection';

/** The totals of a bill being made, or why it cannot be paid as it stands. */
export function BillQuoteSection({ quote }: { quote: QueryState<BillQuote> }): ReactElement {
  if (quote.error instanceof ApiError) {
    const { productName } = quote.error.facts;
    const message = joinDetails(typeof productName === 'string' && productName, describeError(quote.error));
    return <Notice tone="negative" message={message} />;
  }
  // A total that failed to refresh cannot be paid, so the retry shows in its place.
  const currentQuote = { ...quote, data: quote.error ? undefined : quote.data };
  return <QueryView query={currentQuote}>{(totals) => <BillTotalsSection totals={totals} />}</QueryView>;
}
