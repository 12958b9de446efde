import type { Translation } from '../../translation';
import type en from '../en/desk';

export default {
  previousDay: 'Ngày trước',
  nextDay: 'Ngày sau',
  findCustomer: 'Tìm khách',
  walkIn: 'Khách làm ngay',
  startNow: 'Bắt đầu ngay',
  walkInStarted: 'Đã giao khách cho {{name}}',
  bookGap: 'Đặt lịch với {{name}} lúc {{time}}',
  appointmentCount: 'Số lịch hẹn',
  offReasons: { leave: 'Nghỉ phép', sick: 'Nghỉ ốm', day_off: 'Ngày nghỉ', off_shift: 'Ngoài ca' },
  needsHandover: 'Cần xếp lại',
  unpaid: 'Chưa thu',
  orders: 'Đơn hàng',
  rota: 'Ca làm',
  closed: 'Chi nhánh đóng cửa: {{name}}',
  noTherapists: 'Ngày này chưa có kỹ thuật viên',
  noTherapistsHint: 'Đối tác thêm kỹ thuật viên trong mục Nhân sự.',
  noCustomer: 'Chưa chọn khách',
  noCustomerHint: 'Chạm vào một lịch hẹn, quét mã hoặc tìm khách để tính tiền.',
  noBookingToday: 'Hôm nay khách không có lịch hẹn ở đây.',
  noBookingOn: 'Khách không có lịch hẹn ở đây vào {{date}}.',
  scan: {
    action: 'Quét mã',
    title: 'Quét mã thành viên',
    hint: 'Mã nằm ở mục Điểm trong ứng dụng của khách.',
    typeInstead: 'Nhập mã hoặc số điện thoại',
    unknownCode: 'Đây không phải mã thành viên Senlam.',
    noCamera: 'Không dùng được camera. Hãy cấp quyền trong cài đặt của thiết bị, hoặc nhập mã.',
  },
  errors: { no_free_therapist: 'Kỹ thuật viên đang bận hoặc nghỉ trong khoảng thời gian này.' },
} satisfies Translation<typeof en>;
