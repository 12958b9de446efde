import { t } from 'i18next';

/** Words `differenceVnd`, the counted amount less the expected one. */
export function describeDifference(differenceVnd: number): string {
  if (differenceVnd === 0) return t('till.close.matches');
  const amountVnd = Math.abs(differenceVnd);
  return differenceVnd > 0 ? t('till.close.over', { amountVnd }) : t('till.close.short', { amountVnd });
}
