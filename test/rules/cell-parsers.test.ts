import { describe, expect, test } from 'vitest';
import { priceSchema } from '@/contract/schemas';
import {
  createIntegerParser,
  parseDate,
  parseName,
  parsePercent,
  parsePhone,
} from '@/server/modules/imports/cell-parsers';

describe('money', () => {
  const parsePrice = createIntegerParser(priceSchema);

  test.each([
    450_000,
    '450000',
    '450.000',
    '450,000',
    '450 000',
    '450.000 đ',
    '450.000₫',
    '450,000 VND',
    '450,000.00',
  ])('%s is 450000', (cell) => expect(parsePrice(cell)).toBe(450_000));

  test.each(['450.5', '45.00.00', '1.250,000', '0.450', '450k', '4.5E+05', 450.125])(
    '%s is refused',
    (cell) => expect(parsePrice(cell)).toMatchObject({ code: 'invalid_number' }),
  );

  test('a negative amount names the lower limit', () => {
    expect(parsePrice('-5')).toMatchObject({ code: 'too_small', limit: 0 });
  });
});

describe('dates', () => {
  test.each([
    '1995-03-02',
    '2/3/1995',
    '02-03-1995',
    '02.03.1995',
    '1995-03-02 00:00:00',
    new Date('1995-03-02'),
  ])('%s is 2 March 1995', (cell) => expect(parseDate(cell)).toBe('1995-03-02'));

  test.each([
    ['31/02/1995', 'invalid_date'],
    ['12/25/1990', 'invalid_date'],
    [1995, 'invalid_date'],
    ['2/3/95', 'two_digit_year'],
  ])('%s is refused as %s', (cell, code) => expect(parseDate(cell)).toMatchObject({ code }));
});

describe('phones', () => {
  test.each([900000001, 84900000001, '090.000.0001', '+84 0900000001', "'0900000001", '="0900000001"'])(
    '%s is +84900000001',
    (cell) => expect(parsePhone(cell)).toBe('+84900000001'),
  );

  test.each(['8.49E+10', '8,49E+10', 84_900_000_000])('%s has lost digits', (cell) =>
    expect(parsePhone(cell)).toMatchObject({ code: 'mangled_phone' }),
  );
});

describe('names', () => {
  test('a decomposed name is stored as NFC with single spaces', () => {
    expect(parseName('Lê  Bảo\u00a0Anh'.normalize('NFD'))).toBe('Lê Bảo Anh');
  });

  test.each(['Nguy?n Thu Hà', 'Nguy\ufffdn', 'Nguyá»…n', '#N/A', '\x1b[32mHà'])(
    '%j is refused as unreadable',
    (cell) => expect(parseName(cell)).toMatchObject({ code: 'unreadable_text' }),
  );
});

describe('percentages', () => {
  test.each(['7,5', '7.5%', 7.5])('%s is 7.5', (cell) => expect(parsePercent(cell)).toBe(7.5));

  test('a numeric 0.1 is ambiguous', () =>
    expect(parsePercent(0.1)).toMatchObject({ code: 'ambiguous_percent' }));
});
