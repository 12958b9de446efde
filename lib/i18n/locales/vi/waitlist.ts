import type { Translation } from '../../translation';
import type en from '../en/waitlist';

export default {
  title: 'Danh sách chờ',
  dayStates: {
    free: 'Ngày này vừa có giờ trống.',
    full: 'Ngày này đã kín lịch.',
    unavailable: 'Ngày này không có giờ trống. Hãy thử ngày hoặc kỹ thuật viên khác.',
    course_expired: 'Liệu trình đã hết hạn vào ngày này.',
    course_gap_too_short: 'Ngày này quá gần một buổi khác của liệu trình.',
  },
  nextTimes: 'Giờ trống gần nhất',
  otherBranches: 'Cùng ngày ở chi nhánh khác',
  join: 'Vào danh sách chờ',
  joined: 'Bạn đang trong danh sách chờ. Chúng tôi sẽ báo khi có giờ trống.',
  leave: 'Rời danh sách chờ',
  left: 'Bạn đã rời danh sách chờ',
  waiting: 'Đang chờ',
  freeAt: 'Trống {{time}}',
  offer: 'Giờ {{time}} đang trống. Ai đặt trước sẽ được nhận.',
  bookSlot: 'Đặt lúc {{time}}',
  date: 'Ngày',
  seeOtherTimes: 'Xem giờ khác',
  ended: 'Bạn không còn chờ ngày này',
  endedHint: 'Bạn đã đặt lịch, đã rời danh sách chờ hoặc ngày đó đã qua.',
  errors: {
    day_not_full: 'Chỉ có thể chờ vào ngày đã kín lịch.',
    too_many_waitlist_entries: 'Bạn chỉ có thể chờ tối đa {{limit}} lượt cùng lúc.',
  },
} satisfies Translation<typeof en>;
