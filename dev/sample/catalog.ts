import type { RouteInput } from '@/contract/routes';
import type { Packaging } from './pictures';

export const SAMPLE_SERVICES = {
  acne: {
    name: 'Điều trị mụn chuyên sâu',
    category: 'acne',
    durationMin: 60,
    priceVnd: 450_000,
    leading: true,
    description: 'Làm sạch sâu, lấy nhân mụn và chiếu ánh sáng xanh làm dịu da.',
  },
  whitening: {
    name: 'Tắm trắng toàn thân',
    category: 'whitening',
    durationMin: 90,
    priceVnd: 1_200_000,
    leading: true,
    description: 'Tẩy da chết, ủ dưỡng cám gạo và sữa non, kết thúc bằng dưỡng ẩm.',
  },
  underarms: {
    name: 'Triệt lông nách',
    category: 'hair_removal',
    durationMin: 30,
    priceVnd: 350_000,
    leading: true,
    description: 'Công nghệ diode laser có đầu làm lạnh.',
  },
  peel: { name: 'Peel da trị thâm mụn', category: 'acne', durationMin: 45, priceVnd: 750_000 },
  legs: { name: 'Triệt lông chân', category: 'hair_removal', durationMin: 60, priceVnd: 800_000 },
  facial: { name: 'Chăm sóc da cơ bản', category: 'facial', durationMin: 60, priceVnd: 320_000 },
  massage: { name: 'Massage đá nóng', category: 'body', durationMin: 90, priceVnd: 550_000 },
  hairWash: { name: 'Gội đầu dưỡng sinh', category: 'other', durationMin: 45, priceVnd: 180_000 },
} satisfies Record<string, RouteInput<'createService'>>;

export type ServiceKey = keyof typeof SAMPLE_SERVICES;

/** By the key of the plan's service. */
export const SAMPLE_COURSE_PLANS = {
  acne: {
    name: 'Liệu trình trị mụn 6 buổi',
    sessions: 6,
    priceVnd: 2_280_000,
    validMonths: 6,
    minGapDays: 7,
  },
  whitening: {
    name: 'Liệu trình tắm trắng 5 buổi',
    sessions: 5,
    priceVnd: 5_000_000,
    validMonths: 6,
    minGapDays: 14,
  },
  underarms: {
    name: 'Triệt lông nách 10 buổi',
    sessions: 10,
    priceVnd: 2_500_000,
    validMonths: 18,
    minGapDays: 21,
  },
} satisfies Partial<Record<ServiceKey, Omit<RouteInput<'createCoursePlan'>, 'serviceId'>>>;

const CLEANSING = 'Làm sạch';
const TREATMENT = 'Đặc trị';
const MOISTURE = 'Dưỡng da';
const BODY = 'Cơ thể';

export const SAMPLE_PRODUCTS = {
  cleanser: {
    name: 'Gel rửa mặt dịu nhẹ',
    category: CLEANSING,
    priceVnd: 220_000,
    leading: true,
    packaging: 'tube',
    hue: 200,
    description: 'Độ pH 5,5, không hương liệu, hợp với da mụn và da nhạy cảm. Tuýp 150 ml.',
  },
  micellarWater: {
    name: 'Nước tẩy trang hoa sen',
    category: CLEANSING,
    priceVnd: 185_000,
    packaging: 'bottle',
    hue: 335,
    description: 'Làm sạch lớp trang điểm và kem chống nắng mà không khô da. Chai 300 ml.',
  },
  toner: {
    name: 'Toner rau má',
    category: CLEANSING,
    priceVnd: 240_000,
    packaging: 'bottle',
    hue: 140,
    description: 'Làm dịu vết đỏ sau khi lấy nhân mụn. Chai 200 ml.',
  },
  acneSerum: {
    name: 'Serum trị mụn BHA 2%',
    category: TREATMENT,
    priceVnd: 420_000,
    leading: true,
    packaging: 'dropper',
    hue: 172,
    description: 'Thông thoáng lỗ chân lông. Dùng buổi tối, 3 lần mỗi tuần. Lọ 30 ml.',
  },
  vitaminSerum: {
    name: 'Serum vitamin C sáng da',
    category: TREATMENT,
    priceVnd: 560_000,
    packaging: 'dropper',
    hue: 32,
    description: 'Làm mờ vết thâm và đều màu da. Dùng buổi sáng, trước kem chống nắng. Lọ 30 ml.',
  },
  spotGel: {
    name: 'Gel chấm mụn tràm trà',
    category: TREATMENT,
    priceVnd: 150_000,
    packaging: 'tube',
    hue: 95,
    description: 'Chấm lên nốt mụn viêm 2 lần mỗi ngày. Tuýp 15 ml.',
  },
  moisturizer: {
    name: 'Kem dưỡng phục hồi B5',
    category: MOISTURE,
    priceVnd: 380_000,
    packaging: 'jar',
    hue: 222,
    description: 'Phục hồi hàng rào bảo vệ da sau peel và laser. Hũ 50 g.',
  },
  sunscreen: {
    name: 'Kem chống nắng SPF 50+',
    category: MOISTURE,
    priceVnd: 340_000,
    leading: true,
    packaging: 'tube',
    hue: 44,
    description: 'Mỏng nhẹ, kiềm dầu, không để lại vệt trắng. Tuýp 60 ml.',
  },
  clayMask: {
    name: 'Mặt nạ đất sét hồng',
    category: MOISTURE,
    priceVnd: 260_000,
    packaging: 'jar',
    hue: 8,
    description: 'Hút dầu thừa trong 10 phút. Dùng 2 lần mỗi tuần. Hũ 100 g.',
  },
  bodyLotion: {
    name: 'Sữa dưỡng thể trắng da',
    category: BODY,
    priceVnd: 320_000,
    packaging: 'pump',
    hue: 268,
    description: 'Niacinamide và cám gạo giữ da sáng mịn sau tắm trắng. Chai 250 ml.',
  },
  scrub: {
    name: 'Tẩy da chết cà phê',
    category: BODY,
    priceVnd: 165_000,
    packaging: 'jar',
    hue: 24,
    description: 'Cà phê Đắk Lắk xay mịn với bơ ca cao. Hũ 200 g.',
  },
  aloeGel: {
    name: 'Gel lô hội sau triệt lông',
    category: BODY,
    priceVnd: 140_000,
    packaging: 'pump',
    hue: 155,
    description: 'Làm mát và giảm châm chích ngay sau buổi triệt. Chai 200 ml.',
  },
} satisfies Record<string, RouteInput<'createProduct'> & { packaging: Packaging; hue: number }>;

export type ProductKey = keyof typeof SAMPLE_PRODUCTS;
