export interface Person {
  phone: string;
  name: string;
}

/** One person per role. The staff work at the first branch. */
export const TEST_LOGINS = {
  customer: { phone: '090 000 0001', name: 'Nguyễn Thu Hà' },
  therapist: { phone: '090 000 0002', name: 'Lê Bảo Trâm' },
  receptionist: { phone: '090 000 0003', name: 'Vũ Thanh Lan' },
  partner: { phone: '090 000 0004', name: 'Trần Minh Anh' },
  investor: { phone: '090 000 0005', name: 'Hoàng Gia Huy' },
  admin: { phone: '090 000 0006', name: 'Lý Quốc Bảo' },
};

export const SAMPLE_ADDRESSES = [
  '215 Nguyễn Đình Chiểu, Bàn Cờ, TP. Hồ Chí Minh',
  'Tầng 8, 72 Lê Thánh Tôn, Sài Gòn, TP. Hồ Chí Minh',
];

const FAMILY_NAMES = [
  'Nguyễn',
  'Trần',
  'Lê',
  'Phạm',
  'Huỳnh',
  'Phan',
  'Võ',
  'Đặng',
  'Bùi',
  'Đỗ',
  'Ngô',
  'Dương',
  'Hồ',
  'Hoàng',
  'Vũ',
  'Trương',
  'Đinh',
  'Lâm',
  'Trịnh',
  'Mai',
  'Đoàn',
  'Cao',
  'Lương',
];
const GIVEN_NAMES = [
  'Hồng Ngọc',
  'Tường Vy',
  'Mỹ Hạnh',
  'Mỹ Linh',
  'Khánh Chi',
  'Gia Hân',
  'Yến Nhi',
  'Hải Yến',
  'Tú Uyên',
  'Thanh Mai',
  'Minh Thư',
  'Bảo Anh',
  'Phương Thảo',
  'Quỳnh Như',
  'Kim Oanh',
  'Thùy Dung',
  'Đức Minh',
  'Ngọc Diệp',
  'Hoài Thương',
  'Lan Hương',
  'Bích Phượng',
  'Diệu Linh',
  'Thanh Trúc',
  'Cẩm Tú',
  'Anh Khoa',
  'Ngọc Ánh',
  'Thu Trang',
  'Hà My',
  'Nhã Phương',
  'Kiều Loan',
  'Xuân Nghi',
];

/** A made-up person, the same for each `index`. */
export function getSamplePerson(index: number): Person {
  return {
    phone: `0900${String(100_000 + index * 37)}`,
    name: `${FAMILY_NAMES[index % FAMILY_NAMES.length]} ${GIVEN_NAMES[index % GIVEN_NAMES.length]}`,
  };
}
