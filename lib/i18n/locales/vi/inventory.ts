import type { Translation } from '../../translation';
import type en from '../en/inventory';

export default {
  errors: { not_enough_stock: 'Chỉ còn {{available, grouped}} sản phẩm.' },
  fieldErrors: {
    zero_quantity: 'Nhập ít nhất 1.',
    same_branch: 'Hãy chọn chi nhánh khác.',
    total_cost_too_big: 'Tổng tiền quá lớn. Hãy kiểm tra số lượng và giá nhập.',
  },
} satisfies Translation<typeof en>;
