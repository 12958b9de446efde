import type { FinanceCategory } from '@/contract/routes/finance';
import type { Language } from '@/contract/schemas';
import type { WorkbookColumn, WorkbookLayout } from '@/server/spreadsheets/write-workbook';

const BRANCH_COLUMN: WorkbookColumn = { type: 'text', vi: 'Chi nhánh', en: 'Branch' };
const MONTH_COLUMN: WorkbookColumn = { type: 'month', vi: 'Tháng', en: 'Month' };

const CATEGORY_LABELS: Record<FinanceCategory, Record<Language, string>> = {
  service: { vi: 'Dịch vụ', en: 'Services' },
  product: { vi: 'Sản phẩm', en: 'Products' },
  expired_course: { vi: 'Liệu trình hết hạn', en: 'Expired courses' },
  stock: { vi: 'Nhập hàng', en: 'Stock purchases' },
  payroll: { vi: 'Lương', en: 'Payroll' },
  royalty: { vi: 'Phí nhượng quyền', en: 'Royalty' },
  rent: { vi: 'Thuê mặt bằng', en: 'Rent' },
  utilities: { vi: 'Điện nước', en: 'Utilities' },
  marketing: { vi: 'Tiếp thị', en: 'Marketing' },
  insurance_and_tax: { vi: 'Bảo hiểm và thuế', en: 'Insurance and tax' },
  other: { vi: 'Khác', en: 'Other' },
};

export const FINANCE_LAYOUT: WorkbookLayout = {
  title: { vi: 'Thu chi', en: 'Finance entries' },
  columns: {
    date: { type: 'date', vi: 'Ngày', en: 'Date' },
    branchName: BRANCH_COLUMN,
    category: { type: 'text', vi: 'Hạng mục', en: 'Category', labels: CATEGORY_LABELS },
    incomeVnd: { type: 'money', vi: 'Thu (₫)', en: 'Income (₫)' },
    expenseVnd: { type: 'money', vi: 'Chi (₫)', en: 'Expense (₫)' },
    note: { type: 'text', vi: 'Ghi chú', en: 'Note' },
    byUserName: { type: 'text', vi: 'Người ghi', en: 'Recorded by' },
  },
};

export const STATEMENTS_LAYOUT: WorkbookLayout = {
  title: { vi: 'Báo cáo tháng', en: 'Statements' },
  columns: {
    month: MONTH_COLUMN,
    branchName: BRANCH_COLUMN,
    incomeVnd: { type: 'money', vi: 'Thu (₫)', en: 'Income (₫)' },
    otherExpenseVnd: { type: 'money', vi: 'Chi phí khác (₫)', en: 'Other expenses (₫)' },
    payrollVnd: { type: 'money', vi: 'Lương (₫)', en: 'Payroll (₫)' },
    royaltyPct: { type: 'decimal', vi: 'Tỷ lệ phí (%)', en: 'Royalty rate (%)' },
    royaltyVnd: { type: 'money', vi: 'Phí nhượng quyền (₫)', en: 'Royalty (₫)' },
    profitVnd: { type: 'money', vi: 'Lợi nhuận (₫)', en: 'Profit (₫)' },
    royaltyReceivedVnd: { type: 'money', vi: 'Phí đã nhận (₫)', en: 'Royalty received (₫)' },
    coursesOwedVnd: { type: 'money', vi: 'Liệu trình còn nợ khách (₫)', en: 'Courses still owed (₫)' },
    courseBalanceVnd: { type: 'money', vi: 'Chi nhánh khác nợ (₫)', en: 'Owed by other branches (₫)' },
    shareVnd: { type: 'money', vi: 'Phần của bạn (₫)', en: 'Your share (₫)' },
  },
};

export const PAYROLL_LAYOUT: WorkbookLayout = {
  title: { vi: 'Bảng lương', en: 'Payroll' },
  columns: {
    month: MONTH_COLUMN,
    branchName: BRANCH_COLUMN,
    name: { type: 'text', vi: 'Nhân viên', en: 'Employee' },
    baseVnd: { type: 'money', vi: 'Lương cơ bản (₫)', en: 'Base pay (₫)' },
    commissionVnd: { type: 'money', vi: 'Hoa hồng (₫)', en: 'Commission (₫)' },
    allowanceVnd: { type: 'money', vi: 'Phụ cấp (₫)', en: 'Allowances (₫)' },
    deductionVnd: { type: 'money', vi: 'Khấu trừ (₫)', en: 'Deductions (₫)' },
    netVnd: { type: 'money', vi: 'Thực nhận (₫)', en: 'Net pay (₫)' },
    status: {
      type: 'code',
      vi: 'Trạng thái',
      en: 'Status',
      labels: { draft: { vi: 'Bản nháp', en: 'Draft' }, published: { vi: 'Đã công bố', en: 'Published' } },
    },
  },
};

export const STOCK_LAYOUT: WorkbookLayout = {
  title: { vi: 'Tồn kho', en: 'Stock' },
  columns: {
    branchName: BRANCH_COLUMN,
    name: { type: 'text', vi: 'Sản phẩm', en: 'Product' },
    category: { type: 'code', vi: 'Danh mục', en: 'Category' },
    quantity: { type: 'integer', vi: 'Số lượng', en: 'Quantity' },
    reserved: { type: 'integer', vi: 'Đang giữ', en: 'Reserved' },
    available: { type: 'integer', vi: 'Có thể bán', en: 'Available' },
    lowThreshold: { type: 'integer', vi: 'Ngưỡng sắp hết', en: 'Low-stock threshold' },
    priceVnd: { type: 'money', vi: 'Giá bán (₫)', en: 'Price (₫)' },
  },
};

export const CUSTOMERS_LAYOUT: WorkbookLayout = {
  title: { vi: 'Khách hàng', en: 'Customers' },
  columns: {
    name: { type: 'text', vi: 'Họ tên', en: 'Name' },
    phone: { type: 'code', vi: 'Số điện thoại', en: 'Phone' },
    birthday: { type: 'date', vi: 'Ngày sinh', en: 'Birthday' },
    points: { type: 'integer', vi: 'Điểm', en: 'Points' },
    memberCode: { type: 'code', vi: 'Mã thành viên', en: 'Member code' },
    firstDate: { type: 'date', vi: 'Là khách từ', en: 'Customer since' },
  },
};
