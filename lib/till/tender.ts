import { type AmountsByMethod, mapTenderMethods, type TenderMethod } from '@/contract/rules/till';

/** What the desk has entered about the payment. An amount is null while its input is empty. */
export interface TenderInput {
  mode: TenderMethod | 'split';
  splitTransferVnd: number | null;
  splitTerminalVnd: number | null;
  /** Null means the exact amount. */
  cashReceivedVnd: number | null;
}

export const EXACT_CASH_TENDER: TenderInput = {
  mode: 'cash',
  splitTransferVnd: null,
  splitTerminalVnd: null,
  cashReceivedVnd: null,
};

interface TenderAmounts {
  /** They add up to the total. `cash` is negative when the other parts of a split exceed it. */
  amountsVnd: AmountsByMethod;
  /** Negative when the cash received is short. */
  changeVnd: number;
  isValid: boolean;
}

function splitTotal(totalVnd: number, tender: TenderInput): AmountsByMethod {
  if (tender.mode !== 'split') return mapTenderMethods((method) => (method === tender.mode ? totalVnd : 0));
  const transfer = tender.splitTransferVnd ?? 0;
  const terminal = tender.splitTerminalVnd ?? 0;
  return { cash: totalVnd - transfer - terminal, transfer, terminal };
}

export function calculateTenderAmounts(totalVnd: number, tender: TenderInput): TenderAmounts {
  const amountsVnd = splitTotal(totalVnd, tender);
  const { cash } = amountsVnd;
  const changeVnd = cash > 0 ? (tender.cashReceivedVnd ?? cash) - cash : 0;
  return { amountsVnd, changeVnd, isValid: cash >= 0 && changeVnd >= 0 };
}
