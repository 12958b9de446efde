import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { getLeaveCosts, type LeaveCost, type LeavePeriod, type LeaveType } from '@/contract/rules/leave';
import { sumBy } from '@/contract/rules/money';
import { useHolidays, useMyLeaveBalance } from '@/hooks/queries/leave';

function AnnualCostNotice({ cost: { year, days } }: { cost: LeaveCost }): ReactElement | null {
  const { t } = useTranslation();
  const remaining = useMyLeaveBalance({ year }).data?.remaining;
  if (remaining === undefined) return null;

  const duration = t('leave.days', { count: days });
  return days > remaining ? (
    <Notice tone="negative" message={t('leave.cost.overBalance', { duration, year, remaining })} />
  ) : (
    <Notice tone="link" message={t('leave.cost.annual', { duration, year, remaining: remaining - days })} />
  );
}

/** What a request would cost, by the rule that the server applies. */
export function LeaveCostSection({
  type,
  period,
}: {
  type: LeaveType;
  period: LeavePeriod;
}): ReactElement | null {
  const { t } = useTranslation();
  const holidayDates = useHolidays({}).data?.map((holiday) => holiday.date);
  if (!holidayDates) return null;

  const costs = getLeaveCosts(period, holidayDates);
  if (costs.length === 0) return <Notice message={t('errors.no_working_days')} />;
  if (type !== 'annual') {
    const duration = t('leave.days', { count: sumBy(costs, (cost) => cost.days) });
    return <Notice tone="link" message={t(`leave.cost.${type}`, { duration })} />;
  }
  return (
    <>
      {costs.map((cost) => (
        <AnnualCostNotice key={cost.year} cost={cost} />
      ))}
    </>
  );
}
