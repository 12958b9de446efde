import type { Translation } from '../../translation';
import type en from '../en/courses';

export default {
  errors: {
    course_used_up: 'Các buổi của liệu trình này đã được dùng hoặc đặt hết.',
    course_expired: 'Liệu trình không còn hạn vào ngày đó. Chi nhánh đã bán có thể gia hạn.',
    course_gap_too_short: 'Các buổi của liệu trình này phải cách nhau ít nhất {{minGapDays}} ngày.',
    course_service_mismatch: 'Liệu trình này dành cho dịch vụ khác.',
    course_plan_inactive: '{{name}} đã ngừng bán.',
    consent_required: 'Chỉ được lưu ghi chú khi khách hàng đồng ý.',
  },
  fieldErrors: {
    validity_too_short: 'Thời hạn không đủ cho tất cả các buổi với khoảng cách này.',
    expiry_not_later: 'Hãy chọn ngày sau hạn hiện tại, từ hôm nay trở đi.',
  },
} satisfies Translation<typeof en>;
