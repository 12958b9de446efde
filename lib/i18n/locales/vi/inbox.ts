import type { Translation } from '../../translation';
import type en from '../en/inbox';

export default {
  title: 'Thông báo',
  openDeviceSettings: 'Mở Cài đặt',
  fieldErrors: { invalid_email: 'Hãy nhập địa chỉ dạng ten@example.com.' },
  errors: { email_unavailable: 'Không gửi được e-mail. Hãy kiểm tra địa chỉ và thử lại sau ít phút.' },
} satisfies Translation<typeof en>;
