import type { Translation } from '../../translation';
import type en from '../en/spreadsheets';

export default {
  export: 'Xuất Excel',
  fileNames: {
    finance: 'thu-chi',
    statements: 'bao-cao-thang',
    payroll: 'bang-luong',
    stock: 'ton-kho',
    customers: 'khach-hang',
  },
  errors: {
    export_too_large:
      'Mỗi tệp xuất có tối đa {{limitRows, grouped}} dòng. Hãy chọn một chi nhánh hoặc một tháng.',
  },
} satisfies Translation<typeof en>;
