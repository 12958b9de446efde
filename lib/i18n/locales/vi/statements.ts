import type { Translation } from '../../translation';
import type en from '../en/statements';

export default {
  title: 'Báo cáo tháng',
  all: 'Các báo cáo',
  statementOfMonth: 'Báo cáo {{month, date}}',
  statementCount: '{{count}} báo cáo',
  empty: 'Chưa có báo cáo nào',
  emptyHint: 'Báo cáo sẽ hiện ở đây khi chi nhánh chốt sổ tháng.',

  totals: { income: 'Tổng thu', expense: 'Tổng chi' },
  royaltyAt: 'Nhượng quyền {{percent, decimal}}%',
  expensesCombined: 'Các khoản chi được gộp lại để giữ kín lương của từng người.',
  coursesOwed: 'Liệu trình còn nợ khách',
  coursePayable: 'Phải trả chi nhánh khác',
  courseReceivable: 'Phải thu chi nhánh khác',
  coursesHint:
    'Hai dòng này không tính vào lợi nhuận. Chi nhánh bán liệu trình trả lại tiền buổi cho chi nhánh đã phục vụ.',
  interBranch: {
    title: 'Công nợ chi nhánh',
    receivable: 'Phải thu {{branchName}}',
    payable: 'Phải trả {{branchName}}',
    empty: 'Tháng này không có buổi liệu trình nào giữa các chi nhánh',
  },

  open: 'Chưa chốt',
  closed: 'Đã chốt',
  closedOn: 'Chốt sổ ngày {{date, date}}',
  provisionalProfit: 'Lợi nhuận tạm tính',
  ready: 'Mọi mục cần kiểm tra đã xong.',
  openItems: 'Còn {{count}} mục chưa xong.',
  checklist: {
    appointments: { title: 'Lịch hẹn', open: '{{count}} lịch chưa hoàn tất', done: 'Đã hoàn tất hết' },
    payments: { title: 'Thanh toán', open: '{{count}} buổi chưa thu tiền', done: 'Đã thu đủ' },
    cash: {
      title: 'Chốt két',
      open: '{{count}} ngày chưa chốt, từ {{date, date}}',
      done: 'Đã chốt đủ các ngày',
    },
    payslips: { title: 'Phiếu lương', open: '{{count}} phiếu chưa công bố', done: 'Đã công bố hết' },
    royaltyRate: {
      title: 'Mức phí nhượng quyền',
      open: 'Trụ sở chưa đặt mức phí',
      done: 'Trụ sở đã đặt mức phí',
    },
  },
  closeMonth: 'Chốt sổ tháng {{month, date}}',
  closeTitle: 'Chốt sổ tháng {{month, date}}?',
  closeDescription:
    'Chốt sổ sẽ ghi phí nhượng quyền {{royaltyVnd, vnd}} và khóa báo cáo. Các điều chỉnh sau đó tính vào tháng hiện tại, và chỉ trụ sở mới mở lại được.',
  confirmClose: 'Chốt sổ',
  closeAnyway: 'Vẫn chốt sổ',
  monthClosed: 'Đã chốt sổ',

  reopen: 'Mở lại sổ tháng',
  confirmReopen: 'Mở lại',
  reopenDescription:
    'Phí nhượng quyền sẽ được hoàn lại và tháng này ghi thu chi được tiếp. Đối tác và nhà đầu tư sẽ nhận thông báo.',
  reopenReason: 'Trụ sở đã mở lại: {{reason}}',
  reopened: 'Sổ tháng này đã được mở lại',
  reopenedHint: 'Bạn sẽ nhận được thông báo khi có báo cáo mới.',

  totalRoyalty: 'Tổng phí nhượng quyền',
  royaltyStatuses: { due: 'Chưa nộp phí', overpaid: 'Nộp dư', received: 'Đã nhận', none: 'Không có phí' },
  receivedTotal: 'Đã nhận {{receivedVnd, vnd}}',
  receivedOn: 'Trụ sở đã nhận {{amountVnd, vnd}} ngày {{date, date}}',
  closedCount: 'Đã chốt {{closedCount}}/{{totalCount}}',
  earlierDue: 'Các tháng trước còn thiếu {{earlierDueVnd, vnd}}',
  markReceived: 'Đánh dấu đã nhận',
  markDifferenceSettled: 'Đã thanh toán chênh lệch',
  markNotReceived: 'Đánh dấu chưa nhận',

  myShare: 'Phần của bạn',
  myShareAt: 'Phần của bạn ({{percent, decimal}}%)',
  periods: { month: 'Theo tháng', quarter: 'Theo quý' },
  quarterOfYear: 'Quý {{quarter}}/{{year}}',
  profitOf: 'Lợi nhuận {{profitVnd, vnd}}',
  showEarlier: 'Xem các kỳ trước',

  terms: {
    title: 'Phí và cổ phần',
    link: 'Phí và cổ phần',
    setRate: 'Đặt mức phí',
    rate: 'Mức phí nhượng quyền',
    rateHint: 'Tính trên tổng thu của tháng sau khi trừ hoàn tiền.',
    fromMonth: 'Áp dụng từ',
    fromMonthHint: 'Các tháng đã chốt giữ nguyên mức phí lúc chốt.',
    from: 'Từ tháng {{month, date}}',
    current: 'Đang áp dụng',
    noRate: 'Chưa đặt mức phí',
    noRateHint: 'Khi chưa đặt, chi nhánh chốt sổ mà không tính phí nhượng quyền.',
    deleteRate: 'Xóa mức phí từ tháng {{month, date}}',
    deleteRateDescription: 'Mức phí trước đó (nếu có) sẽ được áp dụng. Các tháng đã chốt không thay đổi.',
    investors: 'Nhà đầu tư',
    share: 'Tỷ lệ chia lợi nhuận',
    shareHint: 'Áp dụng cho lãi hoặc lỗ của các tháng chốt sổ từ nay.',
    shareOfProfit: '{{percent, decimal}}% lợi nhuận',
    noShare: 'Chưa đặt tỷ lệ',
    noInvestors: 'Chi nhánh chưa có nhà đầu tư',
    grantRole: 'Phân quyền',
  },

  errors: {
    month_not_ended: 'Chỉ chốt sổ được sau khi tháng đã kết thúc.',
    shares_exceed_total:
      'Tổng tỷ lệ của chi nhánh không được quá 100%. Chỉ còn tối đa {{availablePct, decimal}}%.',
  },
} satisfies Translation<typeof en>;
