import type { RouteInput } from '@/contract/routes';

const hours = { openTime: '09:00', closeTime: '21:00' };

export const SAMPLE_BRANCHES: RouteInput<'createBranch'>[] = [
  {
    name: 'Senlam Bến Thành',
    city: 'TP. Hồ Chí Minh',
    addressText: '12 Lê Lợi, Bến Thành',
    phone: '028 3800 0001',
    ...hours,
  },
  {
    name: 'Senlam Thảo Điền',
    city: 'TP. Hồ Chí Minh',
    addressText: '48 Xuân Thủy, An Khánh',
    phone: '028 3800 0002',
    ...hours,
  },
  {
    name: 'Senlam Hoàn Kiếm',
    city: 'Hà Nội',
    addressText: '25 Lý Thường Kiệt, Cửa Nam',
    phone: '024 3800 0003',
    ...hours,
  },
  {
    name: 'Senlam Hải Châu',
    city: 'Đà Nẵng',
    addressText: '90 Bạch Đằng, Hải Châu',
    phone: '0236 380 0004',
    ...hours,
  },
];

export const SAMPLE_SERVICES: RouteInput<'createService'>[] = [
  {
    name: 'Điều trị mụn chuyên sâu',
    category: 'acne',
    durationMin: 60,
    priceVnd: 450_000,
    leading: true,
    description: 'Làm sạch sâu, lấy nhân mụn và chiếu ánh sáng xanh làm dịu da.',
  },
  {
    name: 'Tắm trắng toàn thân',
    category: 'whitening',
    durationMin: 90,
    priceVnd: 1_200_000,
    leading: true,
    description: 'Tẩy da chết, ủ dưỡng cám gạo và sữa non, kết thúc bằng dưỡng ẩm.',
  },
  {
    name: 'Triệt lông nách',
    category: 'hair_removal',
    durationMin: 30,
    priceVnd: 350_000,
    leading: true,
    description: 'Công nghệ diode laser có đầu làm lạnh.',
  },
  { name: 'Peel da trị thâm mụn', category: 'acne', durationMin: 45, priceVnd: 750_000 },
  { name: 'Triệt lông chân', category: 'hair_removal', durationMin: 60, priceVnd: 800_000 },
  { name: 'Chăm sóc da cơ bản', category: 'facial', durationMin: 60, priceVnd: 320_000 },
  { name: 'Massage đá nóng', category: 'body', durationMin: 90, priceVnd: 550_000 },
  { name: 'Gội đầu dưỡng sinh', category: 'other', durationMin: 45, priceVnd: 180_000 },
];
