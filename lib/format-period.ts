import { t } from 'i18next';
import { formatMonthName } from './format';

const MONTHS_PER_QUARTER = 3;

/** `Tháng 3/2027` or `March 2027`. */
export function formatMonthOfYear(month: string): string {
  return t('common.monthOfYear', { month: formatMonthName(month), year: month.slice(0, 4) });
}

/** The quarter that holds `month`: `Quý 1/2027` or `Q1 2027`. */
export function formatQuarterOfYear(month: string): string {
  const quarter = Math.ceil(Number(month.slice(5, 7)) / MONTHS_PER_QUARTER);
  return t('statements.quarterOfYear', { quarter, year: month.slice(0, 4) });
}
