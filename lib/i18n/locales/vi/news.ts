import type { Translation } from '../../translation';
import type en from '../en/news';

export default {
  photo: {
    choose: 'Chọn ảnh',
    change: 'Đổi ảnh',
    remove: 'Gỡ ảnh',
    denied: 'Senlam chưa được phép truy cập ảnh. Hãy cho phép trong Cài đặt để chọn ảnh.',
    failed: 'Không tải được ảnh lên. Hãy kiểm tra kết nối hoặc chọn ảnh khác.',
  },
  errors: {
    invalid_image: 'Tệp này không phải ảnh JPEG, PNG hoặc WebP.',
    too_many_pixels: 'Ảnh vượt quá giới hạn {{limitMegapixels}} megapixel.',
  },
} satisfies Translation<typeof en>;
