import type { Statement } from '@/contract/routes/statements';
import { formatDate } from '@/contract/rules/time';
import type { NotificationTexts } from '../notifications/send-notification';

export function describeStatement({ status, month, branchName }: Statement): NotificationTexts {
  const monthText = formatDate(month);
  if (status === 'closed') {
    return {
      vi: { title: `Đã có báo cáo tháng ${monthText}`, body: branchName },
      en: { title: `The statement for ${monthText} is ready`, body: branchName },
    };
  }
  return {
    vi: { title: `Sổ tháng ${monthText} đã được mở lại`, body: `${branchName} · Số liệu có thể thay đổi.` },
    en: { title: `${monthText} has been reopened`, body: `${branchName} · Its figures may change.` },
  };
}
