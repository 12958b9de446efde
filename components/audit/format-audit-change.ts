import { t } from 'i18next';
import type { Job, Role } from '@/contract/access';
import { AUDIT_ACTIONS, type AuditEntry, type AuditUnit } from '@/contract/routes/audit';
import { formatVnd, groupDigits } from '@/contract/rules/money';
import { formatDate } from '@/contract/rules/time';
import { formatDecimal } from '@/lib/format';

const VALUE_FORMATTERS: Record<AuditUnit, (value: number | string) => string> = {
  role: (value) => t(`common.roles.${value as Role}`),
  job: (value) => t(`common.jobs.${value as Job}`),
  vnd: (value) => formatVnd(Number(value)),
  percent: (value) => `${formatDecimal(Number(value))}%`,
  decimal: (value) => formatDecimal(Number(value)),
  count: (value) => groupDigits(Number(value)),
  date: (value) => formatDate(String(value)),
  text: String,
  none: () => '',
};

/** `before → after`, the one value that the entry has, or an empty string. */
export function formatAuditChange({ action, before, after }: AuditEntry): string {
  const formatValue = VALUE_FORMATTERS[AUDIT_ACTIONS[action].unit];
  const values = before === after ? [after] : [before, after];
  return values
    .filter((value) => value !== null)
    .map(formatValue)
    .join(' → ');
}
