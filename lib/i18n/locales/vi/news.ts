import type { Translation } from '../../translation';
import type en from '../en/news';

export default {
  allBranches: 'Toàn hệ thống',
  empty: 'Chưa có tin nào',
  emptyFeedHint: 'Tin từ chi nhánh và trụ sở sẽ hiện ở đây.',
  emptyManagedHint: 'Chạm Viết tin để gửi tin cho nhân viên.',
  selectPost: 'Chọn một tin để đọc',
  read: 'Đã đọc',
  markRead: 'Đánh dấu đã đọc',
  edited: 'Đã sửa',
  withdrawn: 'Đã gỡ',
  withdrawnHint: 'Tin này đã được gỡ. Nhân viên không còn thấy nữa.',
  readership: '{{readCount, grouped}}/{{audienceCount, grouped}} người đã đọc',
  sections: { managed: 'Quản lý tin', feed: 'Bảng tin' },
  form: {
    newTitle: 'Viết tin',
    editTitle: 'Sửa tin',
    audience: 'Gửi đến',
    audienceHint: 'Nhân viên sẽ nhận thông báo khi bạn đăng tin.',
    title: 'Tiêu đề',
    body: 'Nội dung',
    image: 'Ảnh minh họa',
    publish: 'Đăng tin',
    published: 'Đã đăng tin',
  },
  withdraw: {
    action: 'Gỡ tin',
    title: 'Gỡ tin này?',
    description: 'Tin sẽ biến mất khỏi bảng tin và thông báo của mọi người. Không thể hoàn tác.',
    confirm: 'Gỡ tin này',
  },
  readers: {
    title: 'Người đọc',
    open: 'Xem ai đã đọc',
    unread: 'Chưa đọc',
    empty: { read: 'Chưa có ai đọc tin này', unread: 'Mọi người đều đã đọc' },
  },
  photo: {
    avatar: 'Ảnh đại diện',
    openSettings: 'Mở Cài đặt',
    choose: 'Chọn ảnh',
    change: 'Đổi ảnh',
    remove: 'Gỡ ảnh',
    denied: 'Senlam chưa được phép truy cập ảnh. Hãy cho phép trong Cài đặt để chọn ảnh.',
    failed: 'Không tải được ảnh lên. Hãy kiểm tra kết nối hoặc chọn ảnh khác.',
  },
  errors: {
    news_withdrawn: 'Tin này đã được gỡ nên không thể sửa.',
    invalid_image: 'Tệp này không phải ảnh JPEG, PNG hoặc WebP.',
    too_many_pixels: 'Ảnh vượt quá giới hạn {{limitMegapixels}} megapixel.',
  },
} satisfies Translation<typeof en>;
