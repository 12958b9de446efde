import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { CoursePlan } from '@/contract/routes/course-plans';
import { formatVnd } from '@/contract/rules/money';
import { joinDetails, joinLines } from '@/lib/format';

export function CoursePlanRow({ plan, onPress }: { plan: CoursePlan; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const terms = joinDetails(
    t('courses.visitCount', { count: plan.sessions }),
    t('courses.monthCount', { count: plan.validMonths }),
  );
  return (
    <ListRow
      title={plan.name}
      subtitle={joinLines(plan.serviceName, terms)}
      trailing={
        plan.active ? (
          <Text variant="strong">{formatVnd(plan.priceVnd)}</Text>
        ) : (
          <Pill tone="muted" label={t('courses.plans.inactive')} />
        )
      }
      onPress={onPress}
    />
  );
}
