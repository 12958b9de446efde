import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BankAccountRow } from '@/components/till/BankAccountRow';
import { TillDaySection } from '@/components/till/TillDaySection';
import { DateStepper } from '@/components/ui/date-stepper';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useTillDay } from '@/hooks/queries/till';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/lib/navigation';

export function CashCloseScreen({ route, navigation }: ScreenProps<'CashClose'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { branchId, date = today } = route.params;
  return (
    <Screen title={t('till.close.title')}>
      <DateStepper
        date={date}
        maxDate={today}
        onChange={(newDate) => navigation.setParams({ date: newDate })}
      />
      <QueryView query={useTillDay({ branchId, date })}>{(day) => <TillDaySection day={day} />}</QueryView>
      <BankAccountRow branchId={branchId} />
    </Screen>
  );
}
