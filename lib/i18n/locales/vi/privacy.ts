import type { Translation } from '../../translation';
import type en from '../en/privacy';

export default {
  policyTitle: 'Chính sách quyền riêng tư',
  policy: {
    stored: {
      title: 'Senlam lưu những gì',
      body: 'Số điện thoại, họ tên và những gì bạn tự thêm: ngày sinh, ảnh, e-mail, địa chỉ. Lịch hẹn, đơn hàng, biên nhận, liệu trình, điểm thưởng và ghi chú của chi nhánh để phục vụ bạn. Ghi chú điều trị chỉ được lưu khi bạn đồng ý. Với nhân viên, có thêm thông tin công việc, nghỉ phép và lương. Thông tin thẻ được gửi thẳng đến đơn vị thanh toán, Senlam không nhận được.',
    },
    readers: {
      title: 'Ai xem được',
      body: 'Chi nhánh phục vụ bạn xem được họ tên, số điện thoại, ngày sinh, điểm và liệu trình, cùng lịch hẹn, đơn hàng và ghi chú của chính chi nhánh đó. Trụ sở xem được toàn hệ thống. Nhà đầu tư chỉ xem số liệu tổng. Senlam không bán dữ liệu của bạn.',
    },
    services: {
      title: 'Dịch vụ bên ngoài',
      body: 'Nhà cung cấp SMS và e-mail nhận nội dung các tin Senlam gửi cho bạn. Đơn vị thanh toán nhận số tiền và mã tham chiếu. Firebase Crashlytics nhận báo cáo lỗi kèm vai trò và thông tin thiết bị, không có họ tên hay số điện thoại.',
    },
    permissions: {
      title: 'Trên thiết bị của bạn',
      body: 'Ứng dụng chỉ xin quyền xem ảnh khi bạn chọn ảnh, và chỉ dùng camera khi lễ tân quét mã thành viên. Một số dữ liệu được lưu trên thiết bị để xem khi ngoại tuyến và bị xóa khi bạn đăng xuất.',
    },
    choices: {
      title: 'Lựa chọn của bạn',
      body: 'Tin ưu đãi chỉ được gửi khi bạn đồng ý nhận. Trong mục Cá nhân, bạn có thể sửa thông tin, đổi cài đặt thông báo, rút lại sự đồng ý và xóa tài khoản. Mọi chi nhánh đều tiếp nhận câu hỏi về dữ liệu của bạn.',
    },
  },
  deletion: {
    erased:
      'Xóa tài khoản sẽ xóa họ tên, số điện thoại, e-mail, ngày sinh, ảnh, địa chỉ, ghi chú và thông báo của bạn.',
    kept: 'Sổ sách và đơn hàng được giữ lại nhưng không còn tên bạn. Bạn có thể đăng ký lại bằng số này như một khách mới.',
    question: 'Xóa tài khoản của bạn?',
    irreversible: 'Dữ liệu cá nhân sẽ bị xóa và không thể khôi phục.',
    confirm: 'Xóa vĩnh viễn',
  },
  losses: {
    pointsBalance: 'Bạn sẽ mất {{count, grouped}} điểm.',
    courseVisitCount: 'Bạn sẽ mất {{count}} buổi liệu trình chưa dùng.',
    appointmentCount: '{{count}} lịch hẹn sẽ bị hủy.',
    orderCount: '{{count}} đơn hàng sẽ bị hủy, và được hoàn tiền nếu đã thanh toán.',
    shippedOrderCount: 'Đơn đang giao được giữ địa chỉ cho đến khi giao xong.',
  },
  errors: {
    has_staff_role: 'Bạn đang có vai trò nhân viên hoặc quản lý. Hãy nhờ gỡ vai trò trước khi xóa tài khoản.',
  },
} satisfies Translation<typeof en>;
