import type { Order } from '@/contract/routes/orders';
import { formatVnd, groupDigits } from '@/contract/rules/money';
import { calculateEarnedPoints, POINT_VALUE_VND } from '@/contract/rules/points';
import { formatDateTime } from '@/contract/rules/time';
import type { Language } from '@/contract/schemas';
import type { NotificationTexts } from '../notifications/send-notification';

const LABELS = {
  vi: {
    subject: 'Biên nhận đơn hàng Senlam',
    subtotal: 'Tạm tính',
    pointsUsed: 'Điểm đã dùng',
    card: 'Đã trả bằng thẻ',
    cash: 'Đã trả bằng tiền mặt',
    pointsEarned: 'Điểm tích được',
    closing: 'Cảm ơn bạn đã mua hàng tại Senlam. Biên nhận này không phải là hóa đơn thuế.',
  },
  en: {
    subject: 'Senlam receipt for order',
    subtotal: 'Subtotal',
    pointsUsed: 'Points used',
    card: 'Paid by card',
    cash: 'Paid in cash',
    pointsEarned: 'Points earned',
    closing: 'Thank you for shopping at Senlam. This receipt is not a tax invoice.',
  },
};

function formatReceipt(order: Order, doneAt: Date, language: Language): NotificationTexts[Language] {
  const labels = LABELS[language];
  const { pointsUsed, totalVnd } = order;
  const pointsRow = `${labels.pointsUsed} (${groupDigits(pointsUsed)}): ${formatVnd(-pointsUsed * POINT_VALUE_VND)}`;
  const paragraphs = [
    [`${order.code} · ${formatDateTime(doneAt)}`, `${order.branchName}, ${order.branchAddress}`],
    order.lines.map(
      (line) => `${line.qty} × ${line.productName}: ${formatVnd(line.qty * line.unitPriceVnd)}`,
    ),
    [
      `${labels.subtotal}: ${formatVnd(order.subtotalVnd)}`,
      ...(pointsUsed > 0 ? [pointsRow] : []),
      `${labels[order.payMethod]}: ${formatVnd(totalVnd)}`,
      `${labels.pointsEarned}: ${groupDigits(calculateEarnedPoints(totalVnd))}`,
    ],
    [labels.closing],
  ];
  return {
    title: `${labels.subject} ${order.code}`,
    body: paragraphs.map((rows) => rows.join('\n')).join('\n\n'),
  };
}

export function buildReceipt(order: Order, doneAt: Date): NotificationTexts {
  return { vi: formatReceipt(order, doneAt, 'vi'), en: formatReceipt(order, doneAt, 'en') };
}
