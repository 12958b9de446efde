import type { Translation } from '../../translation';
import type en from '../en/points';

export default {
  title: 'Điểm thưởng',
  unit: 'điểm',
  worth: 'Tương đương {{amountVnd, vnd}}',
  tiers: { member: 'Thành viên', silver: 'Hạng Bạc', gold: 'Hạng Vàng' },
  toNextTier: 'Thêm {{points, grouped}} điểm để lên {{tier}}',
  topTier: 'Bạn đã đạt hạng cao nhất',
  tierProgress: 'Tiến độ lên hạng',
  memberQr: 'Mã QR thành viên',
  nextExpiry: '{{count, grouped}} điểm hết hạn ngày {{date, date}}',
  history: 'Lịch sử',
  empty: 'Chưa có điểm',
  emptyHint: 'Mỗi 10.000 ₫ chi tiêu được 1 điểm.',
  entries: {
    service: '{{note}}',
    order: 'Đơn {{note}}',
    takenBack: 'Thu hồi từ {{note}}',
    redeem: 'Dùng cho đơn {{note}}',
    restored: 'Hoàn từ đơn {{note}}',
    adjust: 'Điều chỉnh: {{note}}',
    opening: 'Số dư ban đầu',
    expire: 'Hết hạn',
  },
  errors: { not_enough_points: 'Không đủ điểm: số dư là {{balance, grouped}}.' },
} satisfies Translation<typeof en>;
