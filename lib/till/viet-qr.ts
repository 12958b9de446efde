import { Banks, QRPay, VietQRStatus } from 'vietnam-qr-pay';
import type { BankAccount } from '@/contract/routes/till';

// Banks accept only unaccented text as the purpose of a transfer.
const TRANSFER_PURPOSE = 'Thanh toan Senlam';

const RECEIVING_BANKS = Banks.filter(
  (bank) => !bank.deprecated && bank.vietQRStatus !== VietQRStatus.NOT_SUPPORTED,
);

/** One option per BIN: the library can list a renamed bank under both names. */
export const BANK_OPTIONS = [...new Set(RECEIVING_BANKS.map((bank) => bank.bin))].map((bin) => {
  const banks = RECEIVING_BANKS.filter((bank) => bank.bin === bin);
  return {
    value: bin,
    label: banks.map((bank) => bank.shortName).join(' / '),
    description: banks.at(-1)?.name,
  };
});

export function findBankName(bankBin: string): string | undefined {
  return BANK_OPTIONS.find((option) => option.value === bankBin)?.label;
}

/** The text of a VietQR code that fills a banking app with `account` and exactly `amountVnd`. */
export function buildVietQrPayload(account: BankAccount, amountVnd: number): string {
  return QRPay.initVietQR({
    bankBin: account.bankBin,
    bankNumber: account.accountNumber,
    amount: String(amountVnd),
    purpose: TRANSFER_PURPOSE,
  }).build();
}
