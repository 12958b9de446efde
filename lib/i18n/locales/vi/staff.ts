import type { Translation } from '../../translation';
import type en from '../en/staff';

export default {
  sections: { people: 'Nhân viên', leave: 'Nghỉ phép', payroll: 'Bảng lương' },
  statuses: { current: 'Đang làm', former: 'Đã nghỉ việc' },
  search: 'Tìm theo tên',
  add: 'Thêm nhân viên',
  added: 'Đã thêm nhân viên',
  rehire: 'Tuyển lại',
  endedOn: 'Đã nghỉ việc ngày {{endDate, date}}.',
  payAndLeave: 'Lương và ngày phép',
  empty: {
    current: 'Chưa có nhân viên',
    hint: 'Thêm kỹ thuật viên để khách có thể đặt lịch.',
    former: 'Chưa có ai nghỉ việc',
  },
  fields: {
    phone: 'Số điện thoại',
    phoneHint: 'Dùng để đăng nhập. Tài khoản có sẵn vẫn giữ tên cũ.',
    name: 'Họ và tên',
    job: 'Vị trí',
    jobHint: 'Kỹ thuật viên nhận lịch hẹn. Lễ tân phụ trách quầy.',
    title: 'Chức danh',
    titleExample: 'VD: Kỹ thuật viên chính',
    hireDate: 'Ngày vào làm',
    baseSalary: 'Lương cơ bản',
    baseSalaryHint: 'Tính cho một tháng đủ công.',
    effectiveDate: 'Áp dụng từ ngày',
    effectiveDateHint: 'Những ngày trước đó vẫn tính theo lương và chi nhánh cũ.',
    serviceCommission: 'Hoa hồng dịch vụ',
    productCommission: 'Hoa hồng sản phẩm',
    annualLeaveDays: 'Số ngày phép năm',
  },
  end: {
    action: 'Kết thúc hợp đồng',
    title: 'Kết thúc hợp đồng với {{name}}?',
    description:
      'Hôm nay là ngày làm cuối và quyền nhân viên dừng ngay. Lịch hẹn được bàn giao, các đơn chưa nghỉ được rút lại. Lịch sử làm việc vẫn được giữ.',
    done: 'Đã kết thúc hợp đồng',
  },
  errors: { employment_ended: 'Nhân viên này đã nghỉ việc nên không thể sửa hồ sơ.' },
} satisfies Translation<typeof en>;
