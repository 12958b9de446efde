import { formatDate } from '@/contract/rules/time';
import type { NotificationTexts } from '../notifications/send-notification';

// These texts also go out by e-mail and push, so they hold no amount and no free text.

export function describePublishedPayslip(month: string, isEmployed: boolean): NotificationTexts {
  return {
    vi: {
      title: `Đã có phiếu lương ${formatDate(month)}`,
      body: isEmployed
        ? 'Mở mục Lương trong ứng dụng Senlam để xem chi tiết.'
        : 'Vui lòng liên hệ chi nhánh để nhận bản sao.',
    },
    en: {
      title: `Your payslip for ${formatDate(month)} is ready`,
      body: isEmployed
        ? 'Open Pay in the Senlam app to see the details.'
        : 'Please ask the branch for a copy.',
    },
  };
}

export function describeReopenedPayslip(month: string): NotificationTexts {
  return {
    vi: {
      title: `Phiếu lương ${formatDate(month)} đang được điều chỉnh`,
      body: 'Bạn sẽ nhận được thông báo khi có phiếu mới.',
    },
    en: {
      title: `Your payslip for ${formatDate(month)} is being corrected`,
      body: 'We will tell you when the new one is ready.',
    },
  };
}
