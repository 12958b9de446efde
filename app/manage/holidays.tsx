import PartyPopper from 'lucide-react-native/icons/party-popper';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HolidayRow } from '@/components/leave/HolidayRow';
import { DateRangeField } from '@/components/ui/date-range-field';
import { TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { ListScreen } from '@/components/ui/list-screen';
import { PagedList } from '@/components/ui/paged-list';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Text } from '@/components/ui/text';
import { ACCESS } from '@/contract/access';
import { routes } from '@/contract/routes';
import { getYear } from '@/contract/rules/leave';
import { useCreateHolidays, useHolidays } from '@/hooks/queries/leave';
import { useAccess } from '@/hooks/useAccess';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';

function HolidaySheet({ minDate, onClose }: { minDate: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.createHolidays.input, { name: '', startDate: '', endDate: '' });
  const createHolidays = useCreateHolidays();
  return (
    <FormSheet
      title={t('leave.holidays.add')}
      form={form}
      mutation={createHolidays}
      onSubmit={createHolidays.mutate}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('leave.holidays.name')} />
      <DateRangeField
        control={form.control}
        startName="startDate"
        endName="endDate"
        label={t('leave.form.dates')}
        minDate={minDate}
      />
    </FormSheet>
  );
}

/** All staff read the list; head office edits it. */
export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isAdmin = useAccess().hasAccess(ACCESS.admin);
  const currentYear = getYear(useToday());
  const [selectedYear, setSelectedYear] = useState(String(currentYear));
  const holidays = useHolidays({});

  const laterYears =
    holidays.data?.map(({ date }) => getYear(date)).filter((year) => year > currentYear) ?? [];
  const years = [...new Set([currentYear, currentYear + 1, ...laterYears])].map(String);
  const header = (
    <>
      <SegmentedTabs
        options={years.map((year) => ({ value: year, label: year }))}
        value={selectedYear}
        onChange={setSelectedYear}
      />
      <Text variant="caption">{t('leave.holidays.hint')}</Text>
    </>
  );
  return (
    <ListScreen
      title={t('leave.holidays.title')}
      addLabel={t('leave.holidays.add')}
      onAdd={isAdmin ? sheet.open : undefined}
    >
      <PagedList
        query={{ ...holidays, data: holidays.data?.filter(({ date }) => date.startsWith(selectedYear)) }}
        header={header}
        renderItem={(holiday) => <HolidayRow holiday={holiday} isEditable={isAdmin} />}
        empty={{
          icon: PartyPopper,
          title: t('leave.holidays.empty', { year: selectedYear }),
          description: t('leave.holidays.emptyHint'),
        }}
      />
      {sheet.isOpen && <HolidaySheet minDate={`${currentYear}-01-01`} onClose={sheet.close} />}
    </ListScreen>
  );
}
