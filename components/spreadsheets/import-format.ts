import { t } from 'i18next';
import type { Job } from '@/contract/access';
import { IMPORT_HEADINGS, type ImportField } from '@/contract/import-columns';
import type { ImportRow } from '@/contract/routes/imports';
import { formatVnd, groupDigits } from '@/contract/rules/money';
import { formatDate } from '@/contract/rules/time';
import { formatDecimal, formatPhone } from '@/lib/format';
import { getLanguage } from '@/lib/i18n';

export function formatFieldName(field: ImportField): string {
  return IMPORT_HEADINGS[field][getLanguage()];
}

/** Shows a cell as the server read it, so that the user can check it against the file. */
export function formatFieldValue(row: ImportRow, field: ImportField): string {
  const value = row[field] ?? '';
  if (value === '') return '–';
  switch (field) {
    case 'phone':
      return formatPhone(String(value));
    case 'birthday':
    case 'hireDate':
    case 'expiresOn':
      return formatDate(String(value));
    case 'priceVnd':
    case 'baseSalaryVnd':
      return formatVnd(Number(value));
    case 'job':
      return t(`common.jobs.${value as Job}`);
    default:
      if (typeof value === 'string') return value;
      return Number.isInteger(value) ? groupDigits(value) : formatDecimal(value);
  }
}
