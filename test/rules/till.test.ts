import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listOffPeriods } from '@/contract/rules/day-board';
import { allocateDiscount, listCashSuggestions } from '@/contract/rules/till';
import { calculateTenderAmounts, EXACT_CASH_TENDER } from '@/lib/till/tender';
import { BANK_OPTIONS, buildVietQrPayload } from '@/lib/till/viet-qr';

const sumAmounts = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

describe('a discount', () => {
  const discountedBills = fc
    .array(fc.nat(1_000_000_000), { minLength: 1 })
    .chain((amounts) => fc.tuple(fc.constant(amounts), fc.integer({ min: 0, max: sumAmounts(amounts) })));

  test('is shared in proportion to the prices', () => {
    expect(allocateDiscount([450_000, 400_000], 85_000)).toEqual([45_000, 40_000]);
  });

  test('is shared without a rounding remainder', () => {
    fc.assert(
      fc.property(
        discountedBills,
        ([amounts, discount]) => sumAmounts(allocateDiscount(amounts, discount)) === discount,
      ),
    );
  });

  test('never takes more from a line than its price', () => {
    fc.assert(
      fc.property(discountedBills, ([amounts, discount]) =>
        allocateDiscount(amounts, discount).every((share, index) => share >= 0 && share <= amounts[index]),
      ),
    );
  });
});

test.each([
  [670_000, [670_000, 700_000, 1_000_000]],
  [235_000, [235_000, 250_000, 300_000]],
  [1_000_000, [1_000_000]],
])('the cash suggestions for %i are %o', (dueVnd, expected) => {
  expect(listCashSuggestions(dueVnd)).toEqual(expected);
});

describe('a tender for 670,000', () => {
  const calculateAmounts = (fields) => calculateTenderAmounts(670_000, { ...EXACT_CASH_TENDER, ...fields });

  test('gives change from the cash part of a split', () => {
    expect(calculateAmounts({ mode: 'split', splitTransferVnd: 500_000, cashReceivedVnd: 200_000 })).toEqual({
      amountsVnd: { cash: 170_000, transfer: 500_000, terminal: 0 },
      changeVnd: 30_000,
      isValid: true,
    });
  });

  test('is invalid when the cash is short', () => {
    expect(calculateAmounts({ cashReceivedVnd: 600_000 }).isValid).toBe(false);
  });

  test('is invalid when the parts exceed the total', () => {
    expect(calculateAmounts({ mode: 'split', splitTerminalVnd: 700_000 }).isValid).toBe(false);
  });
});

describe('a VietQR code', () => {
  const account = { bankBin: '970436', accountNumber: '0071000123456', accountName: 'SENLAM' };

  // Each EMVCo field is a 2-digit id, a 2-digit length and the value.
  test.each([
    ['bank and account', '0006970436' + '01130071000123456'],
    ['exact amount in đồng', '5303704' + '5406670000'],
  ])('holds the %s', (_, expectedFields) => {
    expect(buildVietQrPayload(account, 670_000)).toContain(expectedFields);
  });

  test('can name each bank in one way only', () => {
    expect(new Set(BANK_OPTIONS.map((option) => option.value)).size).toBe(BANK_OPTIONS.length);
  });
});

test('an absence takes precedence over a break on the board', () => {
  const workingRanges = [
    [540, 720],
    [780, 1080],
  ];
  expect(listOffPeriods([540, 1260], workingRanges, [{ reason: 'leave', range: [0, 780] }])).toEqual([
    { reason: 'leave', range: [540, 780] },
    { reason: 'off_shift', range: [1080, 1260] },
  ]);
});
