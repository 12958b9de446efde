import {
  IMPORT_HEADINGS,
  type ImportField,
  type ImportKind,
  listImportFields,
} from '@/contract/import-columns';
import { LIMITS } from '@/contract/limits';
import { foldText } from '@/contract/rules/text';
import type { Cell } from '@/server/spreadsheets/sheet';

/** What offices call each column, besides the field's own name and its template headings. */
const SYNONYMS: Record<ImportField, string> = {
  name: `Họ và tên, Tên, Tên khách hàng, Tên khách, Tên KH, Khách hàng, Họ tên khách hàng, Họ và tên khách hàng, Họ tên KH,
    Tên nhân viên, Tên NV, Nhân viên, Họ tên nhân viên, Full name, Customer, Customer name, Employee, Employee name`,
  phone: `SĐT, Số ĐT, ĐT, Điện thoại, Di động, Số di động, ĐTDĐ, Điện thoại di động, SĐT khách hàng, SĐT KH,
    Phone number, Phone no, Mobile, Mobile number, Mobile phone, Telephone, Tel`,
  birthday: 'Sinh nhật, Ngày tháng năm sinh, NS, Date of birth, Birth date, DOB',
  points: `Điểm tích lũy, Điểm TL, Điểm thưởng, Số điểm, Điểm hiện tại, Điểm hiện có, Point, Loyalty points,
    Points balance, Opening points`,
  product:
    'Tên sản phẩm, Tên SP, Tên hàng, Tên hàng hóa, Hàng hóa, Mặt hàng, Tên, Name, Product name, Item, Item name',
  category: 'Nhóm hàng, Nhóm sản phẩm, Nhóm, Loại, Loại hàng, Loại sản phẩm, Phân loại, Group',
  priceVnd:
    'Giá, Đơn giá, Giá bán lẻ, Giá tiền, Giá gói, Giá liệu trình, Unit price, Selling price, Course price',
  description: 'Mô tả sản phẩm, Công dụng, Details',
  quantity: 'SL, Tồn, Tồn kho, Số lượng tồn, SL tồn, Tồn đầu, Tồn đầu kỳ, Qty, Stock, Opening stock, On hand',
  lowThreshold: 'Ngưỡng, Tồn tối thiểu, Tồn nhỏ nhất, Threshold, Minimum stock, Min stock',
  job: 'Vị trí, Vai trò, Role, Position',
  title: 'Chức vụ, Job title',
  baseSalaryVnd: 'Lương, Lương CB, LCB, Mức lương, Lương cứng, Salary, Base pay',
  hireDate: 'Ngày vào, Ngày bắt đầu, Ngày nhận việc, Ngày tuyển dụng, Start date, Hired',
  annualLeaveDays: 'Phép năm, Ngày phép, Số ngày phép, Annual leave, Leave days',
  serviceCommissionPct: 'HH dịch vụ, Hoa hồng DV, HH DV',
  productCommissionPct: 'HH sản phẩm, Hoa hồng SP, HH SP, Hoa hồng bán hàng',
  service: 'Tên dịch vụ, DV, Service name',
  courseName: 'Liệu trình, Gói, Tên gói, Gói liệu trình, Course, Package',
  sessions: 'Số buổi, Tổng buổi, Số buổi mua, Sessions, Total sessions',
  sessionsLeft: 'Còn lại, Buổi còn lại, Số buổi còn, Remaining, Remaining sessions, Sessions remaining',
  expiresOn: 'Hết hạn, Hạn dùng, Hạn sử dụng, HSD, Expiry, Expires, Expires at, Valid until',
};

/** Drops case, accents, spaces, punctuation and a unit in brackets: `Giá bán (VNĐ) *` gives `giaban`. */
function toHeadingKey(heading: string): string {
  return foldText(heading.slice(0, LIMITS.nameLength)).replace(/\(.*?\)|\[.*?\]|[^a-z\d]/g, '');
}

const headingKeysByField = new Map(
  (Object.keys(SYNONYMS) as ImportField[]).map((field) => {
    const headings = [field, ...Object.values(IMPORT_HEADINGS[field]), ...SYNONYMS[field].split(',')];
    return [field, new Set(headings.map(toHeadingKey))];
  }),
);

export function findFieldByHeading(kind: ImportKind, heading: Cell): ImportField | null {
  if (typeof heading !== 'string') return null;
  const key = toHeadingKey(heading);
  return listImportFields(kind).find((field) => headingKeysByField.get(field)?.has(key)) ?? null;
}
