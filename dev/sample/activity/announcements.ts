import { addDays } from '@/contract/rules/time';
import type { SampleChain } from '../chain';
import { drawBanner } from '../pictures';
import type { Timeline } from '../timeline';

interface PlannedPost {
  daysAgo: number;
  title: string;
  body: string;
  bannerHue?: number;
  isForMainBranch?: boolean;
}

const UNREAD_POST_DAYS = 3;

const POSTS: PlannedPost[] = [
  {
    daysAgo: 34,
    bannerHue: 160,
    title: 'Quy trình vệ sinh dụng cụ mới',
    body: 'Từ tuần sau, dụng cụ lấy nhân mụn được hấp tiệt trùng và đóng túi riêng cho từng khách.\n\nHãy mở túi trước mặt khách và ghi giờ hấp vào sổ ở phòng dụng cụ.',
  },
  {
    daysAgo: 16,
    isForMainBranch: true,
    title: 'Chỗ gửi xe cho nhân viên',
    body: 'Bãi xe trước cửa dành cho khách. Cả nhà gửi xe ở hầm tòa nhà bên cạnh và nhận thẻ tháng tại quầy lễ tân nhé.',
  },
  {
    daysAgo: 7,
    bannerHue: 300,
    title: 'Ưu đãi tắm trắng đã bắt đầu',
    body: 'Khách đặt tắm trắng toàn thân được giảm 20% ở mọi chi nhánh. Ứng dụng tự tính giá, lễ tân không cần nhập giảm giá.\n\nNhớ dặn khách tránh nắng trong 48 giờ sau buổi làm.',
  },
  {
    daysAgo: 1,
    bannerHue: 205,
    title: 'Đào tạo máy triệt lông thế hệ mới',
    body: 'Trụ sở tổ chức hai buổi đào tạo về máy diode laser mới trong tháng tới. Giờ học được tính là giờ làm.\n\nKỹ thuật viên đăng ký với quản lý chi nhánh trước cuối tuần này.',
  },
];

async function publishPost({ logins, mainBranch }: SampleChain, post: PlannedPost): Promise<void> {
  const { title, body, bannerHue, isForMainBranch } = post;
  const author = isForMainBranch ? logins.partner : logins.admin;
  const { id } = await author.call('createNewsPost', {
    title,
    body,
    branchId: isForMainBranch ? mainBranch.id : null,
    imageUrl: bannerHue ? await author.uploadImage(await drawBanner(bannerHue)) : null,
  });
  const readers =
    post.daysAgo < UNREAD_POST_DAYS
      ? mainBranch.therapists.slice(2)
      : [mainBranch.receptionist, ...mainBranch.therapists];
  for (const reader of readers) await reader.call('markNewsRead', { id });
}

/** Staff news, and promotions that have ended, are running and are still to come. */
export function scheduleAnnouncements(timeline: Timeline, chain: SampleChain): void {
  const { today, services, products } = chain;
  for (const post of POSTS) timeline.scheduleDaysAgo(post.daysAgo, '08:45', () => publishPost(chain, post));

  const promotions = [
    {
      title: 'Tuần lễ da sạch mụn',
      startOffset: -110,
      endOffset: -103,
      discountPct: 15,
      serviceIds: [services.acne.id],
    },
    {
      title: 'Da sáng rạng rỡ',
      startOffset: -7,
      endOffset: 21,
      discountPct: 20,
      serviceIds: [services.whitening.id],
    },
    {
      title: 'Chống nắng mỗi ngày',
      startOffset: -3,
      endOffset: 27,
      discountPct: 10,
      productIds: [products.sunscreen.id],
    },
    {
      title: 'Tự tin da mịn',
      startOffset: 30,
      endOffset: 45,
      discountPct: 25,
      serviceIds: [services.underarms.id, services.legs.id],
    },
  ];
  for (const { startOffset, endOffset, ...promotion } of promotions) {
    const dates = { startDate: addDays(today, startOffset), endDate: addDays(today, endOffset) };
    timeline.scheduleDaysAgo(Math.max(1, -startOffset), '08:00', () =>
      chain.logins.admin.call('createPromotion', { ...promotion, ...dates }),
    );
  }
}
