import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ACCESS } from '@/contract/access';
import type { BranchMonth } from '@/contract/routes/payroll';
import type { MonthChecklist } from '@/contract/routes/statements';
import { getMonthBounds } from '@/contract/rules/time';
import { useAccess } from '@/hooks/useAccess';
import { selectBranch } from '@/stores/useBranchStore';

interface ChecklistItem {
  name: 'appointments' | 'payments' | 'payslips' | 'cash' | 'royaltyRate';
  openCount: number;
}

export function listChecklistItems(checklist: MonthChecklist): ChecklistItem[] {
  return [
    { name: 'appointments', openCount: checklist.unfinishedAppointmentCount },
    { name: 'payments', openCount: checklist.unpaidAppointmentCount },
    { name: 'cash', openCount: checklist.unclosedDates.length },
    { name: 'payslips', openCount: checklist.unpublishedPayslipCount },
    { name: 'royaltyRate', openCount: checklist.hasRoyaltyRate ? 0 : 1 },
  ];
}

/** What is still open in a month. An open item leads to the screen that resolves it. */
export function MonthChecklistCard({
  period,
  checklist,
}: {
  period: BranchMonth;
  checklist: MonthChecklist;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasAccess } = useAccess();
  const { branchId, month } = period;
  const { firstDate, lastDate } = getMonthBounds(month);
  const [date] = checklist.unclosedDates;

  function openFranchiseTerms(): void {
    selectBranch(branchId);
    navigation.navigate('FranchiseTerms');
  }
  const pressHandlers = {
    appointments: () =>
      navigation.navigate('Bookings', { branchId, from: firstDate, to: lastDate, filter: 'unfinished' }),
    payments: () => navigation.navigate('UnpaidVisits', { branchId }),
    cash: () => navigation.navigate('CashClose', { branchId, date }),
    payslips: () => navigation.navigate('Payroll', period),
    royaltyRate: hasAccess(ACCESS.admin) ? openFranchiseTerms : undefined,
  };

  return (
    <RowGroup>
      {listChecklistItems(checklist).map(({ name, openCount }) =>
        openCount > 0 ? (
          <ListRow
            key={name}
            leading={<IconBadge icon={CircleAlert} tone="warning" />}
            title={t(`statements.checklist.${name}.title`)}
            subtitle={t(`statements.checklist.${name}.open`, { count: openCount, date })}
            onPress={pressHandlers[name]}
          />
        ) : (
          <ListRow
            key={name}
            leading={<IconBadge icon={CircleCheck} tone="positive" />}
            title={t(`statements.checklist.${name}.title`)}
            subtitle={t(`statements.checklist.${name}.done`)}
          />
        ),
      )}
    </RowGroup>
  );
}
