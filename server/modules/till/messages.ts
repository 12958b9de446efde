import type { Bill, Refund } from '@/contract/routes/bills';
import { formatVnd } from '@/contract/rules/money';
import { formatBillNumber } from '@/contract/rules/till';
import type { NotificationTexts } from '../notifications/send-notification';

export function describeReceipt(bill: Bill): NotificationTexts {
  const body = `${formatBillNumber(bill.number)} · ${formatVnd(bill.totalVnd)} · ${bill.branchName}`;
  return { vi: { title: 'Biên nhận của bạn', body }, en: { title: 'Your receipt', body } };
}

export function describeRefund(refund: Refund, itemName: string): NotificationTexts {
  const body = `${itemName} · ${formatVnd(refund.amountVnd)}`;
  return { vi: { title: 'Bạn được hoàn tiền', body }, en: { title: 'You have been refunded', body } };
}
