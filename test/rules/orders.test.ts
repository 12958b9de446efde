import { describe, expect, test } from 'vitest';
import { proposeDeliveryBranch, proposePickupBranch } from '@/contract/rules/branch-proposal';
import { calculateOrderTotals, calculateRefund } from '@/contract/rules/order-totals';

describe('totals', () => {
  test.each([
    { unitPriceVnd: 200_000, discountVnd: 0, spendablePoints: 5000, pointsUsed: 1000, totalVnd: 100_000 },
    { unitPriceVnd: 200_000, discountVnd: 0, spendablePoints: 45, pointsUsed: 45, totalVnd: 195_500 },
    { unitPriceVnd: 99_900, discountVnd: 0, spendablePoints: 5000, pointsUsed: 499, totalVnd: 50_000 },
    { unitPriceVnd: 200_000, discountVnd: 40_000, spendablePoints: 5000, pointsUsed: 800, totalVnd: 80_000 },
    { unitPriceVnd: 200_000, discountVnd: 300_000, spendablePoints: 5000, pointsUsed: 0, totalVnd: 0 },
  ])(
    '$unitPriceVnd less $discountVnd with $spendablePoints points costs $totalVnd',
    ({ unitPriceVnd, pointsUsed, totalVnd, ...deductions }) => {
      expect(calculateOrderTotals([{ productId: 'gel', qty: 1, unitPriceVnd }], deductions)).toMatchObject({
        pointsUsed,
        totalVnd,
      });
    },
  );

  test('refunding unit by unit returns exactly the money and the points paid', () => {
    const refunds = [0, 1, 2].map((refundedQty) => {
      const lines = [{ productId: 'gel', qty: 3, unitPriceVnd: 100_000, refundedQty }];
      return calculateRefund({ lines, subtotalVnd: 300_000, pointsUsed: 100, totalVnd: 290_000 }, [
        { productId: 'gel', qty: 1 },
      ]);
    });
    expect(refunds).toEqual([
      { amountVnd: 96_666, points: 33 },
      { amountVnd: 96_667, points: 33 },
      { amountVnd: 96_667, points: 34 },
    ]);
  });
});

describe('proposed branch', () => {
  const branches = [
    { id: 'Hải Châu', city: 'Đà Nẵng', hasAllProducts: false },
    { id: 'Hoàn Kiếm', city: 'Hà Nội', hasAllProducts: true },
    { id: 'Bến Thành', city: 'TP. Hồ Chí Minh', hasAllProducts: false },
    { id: 'Thảo Điền', city: 'TP. Hồ Chí Minh', hasAllProducts: true },
  ];

  test.each([
    ['8 Nguyễn Huệ, Thành phố Hồ Chí Minh', 'Thảo Điền'],
    ['8 nguyen hue q1 tphcm', 'Thảo Điền'],
    ['159 Xa lộ Hà Nội, TP.HCM', 'Thảo Điền'],
    ['5 Tràng Tiền, ha noi', 'Hoàn Kiếm'],
    ['20 Bạch Đằng, Đà Nẵng', 'Hoàn Kiếm'],
  ])('a delivery to %s comes from %s', (addressText, expectedId) => {
    expect(proposeDeliveryBranch(branches, addressText).id).toBe(expectedId);
  });

  test.each([
    ['Hoàn Kiếm', 'Hoàn Kiếm'],
    ['Bến Thành', 'Thảo Điền'],
    ['Hải Châu', 'Hải Châu'],
  ])('a customer of %s picks up at %s', (usualBranchId, expectedId) => {
    expect(proposePickupBranch(branches, usualBranchId).id).toBe(expectedId);
  });
});
