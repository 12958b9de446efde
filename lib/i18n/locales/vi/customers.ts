import type { Translation } from '../../translation';
import type en from '../en/customers';

export default {
  title: 'Khách hàng',
  choose: 'Chọn khách hàng',
  search: 'Tên, số điện thoại hoặc mã',
  searchHint: 'Nhập đủ số điện thoại hoặc mã thành viên để tìm trong toàn hệ thống.',
  empty: 'Chưa có khách hàng',
  newToBranch: 'Lần đầu đến chi nhánh',
  addWalkIn: 'Thêm khách',
  visitCount: '{{count}} lần đến',
  histories: { visits: 'Lịch hẹn', orders: 'Đơn hàng', points: 'Điểm' },
  noHistory: 'Chưa có gì tại chi nhánh của bạn',
  adjustPoints: 'Điều chỉnh điểm',
  directions: { add: 'Cộng điểm', subtract: 'Trừ điểm' },
  pointCount: 'Số điểm',
  reasonHint: 'Khách sẽ thấy lý do này trong lịch sử điểm.',
  changePhone: 'Sửa số điện thoại',
  changePhoneWarning: 'Người giữ số mới sẽ đăng nhập được vào tài khoản này.',
  notes: 'Ghi chú',
  noNotes: 'Chưa có ghi chú.',
  addNote: 'Thêm ghi chú',
  noteHint: 'Chỉ lễ tân, đối tác của chi nhánh và trụ sở xem được.',
  deleteNote: 'Xóa ghi chú',
  deleteNoteDescription: 'Ghi chú đã xóa không khôi phục được.',
  errors: {
    phone_in_use: 'Số này đã thuộc về một tài khoản khác.',
    phone_change_needs_admin: 'Chỉ trụ sở mới sửa được số điện thoại của khách này.',
  },
} satisfies Translation<typeof en>;
