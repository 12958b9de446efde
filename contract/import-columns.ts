import type { Language } from './schemas';

export const IMPORT_KINDS = ['customers', 'products', 'stock', 'employees', 'courses'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** Each field's heading in the template, which is also its name in the app. */
export const IMPORT_HEADINGS = {
  name: { vi: 'Họ tên', en: 'Name' },
  phone: { vi: 'Số điện thoại', en: 'Phone' },
  birthday: { vi: 'Ngày sinh', en: 'Birthday' },
  points: { vi: 'Điểm', en: 'Points' },
  product: { vi: 'Sản phẩm', en: 'Product' },
  category: { vi: 'Danh mục', en: 'Category' },
  priceVnd: { vi: 'Giá bán', en: 'Price' },
  description: { vi: 'Mô tả', en: 'Description' },
  quantity: { vi: 'Số lượng', en: 'Quantity' },
  lowThreshold: { vi: 'Ngưỡng sắp hết', en: 'Low-stock threshold' },
  job: { vi: 'Công việc', en: 'Job' },
  title: { vi: 'Chức danh', en: 'Title' },
  baseSalaryVnd: { vi: 'Lương cơ bản', en: 'Base salary' },
  hireDate: { vi: 'Ngày vào làm', en: 'Hire date' },
  annualLeaveDays: { vi: 'Ngày phép năm', en: 'Annual leave days' },
  serviceCommissionPct: { vi: 'Hoa hồng dịch vụ (%)', en: 'Service commission (%)' },
  productCommissionPct: { vi: 'Hoa hồng sản phẩm (%)', en: 'Product commission (%)' },
  service: { vi: 'Dịch vụ', en: 'Service' },
  courseName: { vi: 'Tên liệu trình', en: 'Course name' },
  sessions: { vi: 'Tổng số buổi', en: 'Sessions bought' },
  sessionsLeft: { vi: 'Số buổi còn lại', en: 'Sessions left' },
  expiresOn: { vi: 'Ngày hết hạn', en: 'Expiry date' },
} satisfies Record<string, Record<Language, string>>;
export type ImportField = keyof typeof IMPORT_HEADINGS;

interface ImportLayout {
  title: Record<Language, string>;
  requiredFields: ImportField[];
  optionalFields: ImportField[];
}

export const IMPORT_LAYOUTS: Record<ImportKind, ImportLayout> = {
  customers: {
    title: { vi: 'Khách hàng', en: 'Customers' },
    requiredFields: ['name', 'phone'],
    optionalFields: ['birthday', 'points'],
  },
  products: {
    title: { vi: 'Sản phẩm', en: 'Products' },
    requiredFields: ['product', 'category', 'priceVnd'],
    optionalFields: ['description'],
  },
  stock: {
    title: { vi: 'Tồn kho ban đầu', en: 'Opening stock' },
    requiredFields: ['product', 'quantity'],
    optionalFields: ['lowThreshold'],
  },
  employees: {
    title: { vi: 'Nhân viên', en: 'Employees' },
    requiredFields: ['name', 'phone', 'job', 'baseSalaryVnd', 'hireDate'],
    optionalFields: ['title', 'annualLeaveDays', 'serviceCommissionPct', 'productCommissionPct'],
  },
  courses: {
    title: { vi: 'Liệu trình đang dở', en: 'Unfinished courses' },
    requiredFields: ['name', 'phone', 'service', 'sessions', 'sessionsLeft', 'priceVnd', 'expiresOn'],
    optionalFields: ['courseName'],
  },
};

export function listImportFields(kind: ImportKind): ImportField[] {
  return [...IMPORT_LAYOUTS[kind].requiredFields, ...IMPORT_LAYOUTS[kind].optionalFields];
}
