import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeeSection } from '@/components/staff/EmployeeSection';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/lib/navigation';

export function EmployeeScreen({ route }: ScreenProps<'Employee'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.roles.employee')}>
      <EmployeeSection id={route.params.id} />
    </Screen>
  );
}
