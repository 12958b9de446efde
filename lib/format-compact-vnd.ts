import { t } from 'i18next';
import { formatVnd } from '@/contract/rules/money';

const UNITS = [
  { name: 'billion', sizeVnd: 1e9 },
  { name: 'million', sizeVnd: 1e6 },
  { name: 'thousand', sizeVnd: 1e3 },
] as const;

/** Three significant digits, as `12,4 tr` or `12.4M`, for where the exact amount does not fit. */
export function formatCompactVnd(amountVnd: number): string {
  const roundedVnd = Number(Math.abs(amountVnd).toPrecision(3));
  const unit = UNITS.find(({ sizeVnd }) => roundedVnd >= sizeVnd);
  if (!unit) return formatVnd(amountVnd);
  const sign = amountVnd < 0 ? '−' : '';
  return sign + t(`finance.compact.${unit.name}`, { value: roundedVnd / unit.sizeVnd });
}
