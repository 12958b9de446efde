import type { RouteInput } from '@/contract/routes';

export interface BranchProfile {
  details: Pick<RouteInput<'createBranch'>, 'name' | 'city' | 'addressText' | 'phone'>;
  therapistCount: number;
  /** The share of its therapists' time that is booked in an ordinary month. */
  occupancy: number;
  rentVnd: number;
  /** Whether the test partner runs it, or a made-up one. */
  hasTestPartner: boolean;
  /** The test investor's share of its profit; 0 when they hold none. */
  investorPct: number;
}

/** The test logins work at the first branch. */
export const BRANCH_PROFILES: BranchProfile[] = [
  {
    details: {
      name: 'Senlam Bến Thành',
      city: 'TP. Hồ Chí Minh',
      addressText: '12 Lê Lợi, Bến Thành',
      phone: '028 3800 0001',
    },
    therapistCount: 4,
    occupancy: 0.74,
    rentVnd: 42_000_000,
    hasTestPartner: true,
    investorPct: 30,
  },
  {
    details: {
      name: 'Senlam Thảo Điền',
      city: 'TP. Hồ Chí Minh',
      addressText: '48 Xuân Thủy, An Khánh',
      phone: '028 3800 0002',
    },
    therapistCount: 3,
    occupancy: 0.6,
    rentVnd: 26_000_000,
    hasTestPartner: true,
    investorPct: 0,
  },
  {
    details: {
      name: 'Senlam Hoàn Kiếm',
      city: 'Hà Nội',
      addressText: '25 Lý Thường Kiệt, Cửa Nam',
      phone: '024 3800 0003',
    },
    therapistCount: 3,
    occupancy: 0.68,
    rentVnd: 30_000_000,
    hasTestPartner: false,
    investorPct: 25,
  },
  {
    details: {
      name: 'Senlam Hải Châu',
      city: 'Đà Nẵng',
      addressText: '90 Bạch Đằng, Hải Châu',
      phone: '0236 380 0004',
    },
    therapistCount: 3,
    occupancy: 0.44,
    rentVnd: 15_000_000,
    hasTestPartner: false,
    investorPct: 40,
  },
];
