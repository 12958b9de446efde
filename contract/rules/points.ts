import { addLocalMonths } from './time';

export const VND_PER_EARNED_POINT = 10_000;
const MAX_REDEEMED_SHARE = 0.5;
const VALIDITY_MONTHS = 12;
export const POINT_VALUE_VND = 100;

export const TIERS = ['member', 'silver', 'gold'] as const;
type Tier = (typeof TIERS)[number];
export const TIER_THRESHOLDS: Record<Tier, number> = { member: 0, silver: 1_000, gold: 5_000 };

export function calculateEarnedPoints(chargedVnd: number): number {
  return Math.floor(chargedVnd / VND_PER_EARNED_POINT);
}

export function calculateRedeemablePoints(subtotalVnd: number, balance: number): number {
  return Math.min(balance, Math.floor((subtotalVnd * MAX_REDEEMED_SHARE) / POINT_VALUE_VND));
}

export function getPointsExpiry(earnedAt: Date): Date {
  return addLocalMonths(earnedAt, VALIDITY_MONTHS);
}

export function getTier(lifetimePoints: number): Tier {
  return TIERS.findLast((tier) => lifetimePoints >= TIER_THRESHOLDS[tier]) ?? 'member';
}

export function getNextTier(lifetimePoints: number): Tier | undefined {
  return TIERS.find((tier) => lifetimePoints < TIER_THRESHOLDS[tier]);
}

/** Takes up to `points` from `lots` in the given order. */
export function allocatePoints(
  lots: readonly { id: string; remaining: number }[],
  points: number,
): { lotId: string; points: number }[] {
  const allocations = [];
  let unallocated = points;
  for (const lot of lots) {
    if (unallocated === 0) break;
    const taken = Math.min(lot.remaining, unallocated);
    allocations.push({ lotId: lot.id, points: taken });
    unallocated -= taken;
  }
  return allocations;
}
