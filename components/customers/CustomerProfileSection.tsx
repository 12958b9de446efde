import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gem from 'lucide-react-native/icons/gem';
import Package from 'lucide-react-native/icons/package';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentStatusPill } from '@/components/appointments/AppointmentStatusPill';
import { CustomerCoursesSection } from '@/components/courses/CustomerCoursesSection';
import { OrderRow } from '@/components/orders/OrderRow';
import { PointEntryRow } from '@/components/points/PointEntryRow';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { QueryView } from '@/components/ui/query-view';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import type { Appointment } from '@/contract/routes/appointments';
import type { CustomerProfile } from '@/contract/routes/customers';
import { formatDateTime } from '@/contract/rules/time';
import { useBranchAppointments } from '@/hooks/queries/appointments';
import { useCustomer, useCustomerPointEntries } from '@/hooks/queries/customers';
import { useBranchOrders } from '@/hooks/queries/orders';
import { joinLines } from '@/lib/format';
import { CustomerNotesSection } from './CustomerNotesSection';
import { CustomerProfileCard } from './CustomerProfileCard';

const HISTORIES = ['visits', 'orders', 'points'] as const;

function VisitRow({
  appointment: { id, serviceName, startAt, branchName, status },
}: {
  appointment: Appointment;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={serviceName}
      subtitle={joinLines(formatDateTime(startAt), branchName)}
      trailing={<AppointmentStatusPill status={status} />}
      onPress={() => navigation.navigate('Appointment', { id })}
    />
  );
}

function ProfileWithHistory({ customer }: { customer: CustomerProfile }): ReactElement {
  const { t } = useTranslation();
  const [history, setHistory] = useState<(typeof HISTORIES)[number]>('visits');
  const visits = useBranchAppointments(
    history === 'visits' ? { customerId: customer.id, order: 'desc' } : null,
  );
  const orders = useBranchOrders(history === 'orders' ? { customerId: customer.id } : null);
  const pointEntries = useCustomerPointEntries(history === 'points' ? { id: customer.id } : null);

  const header = (
    <>
      <CustomerProfileCard customer={customer} />
      <CustomerNotesSection customer={customer} />
      <CustomerCoursesSection customerId={customer.id} />
      <SegmentedTabs
        options={HISTORIES.map((value) => ({ value, label: t(`customers.histories.${value}`) }))}
        value={history}
        onChange={setHistory}
      />
    </>
  );
  const title = t('customers.noHistory');
  switch (history) {
    case 'visits':
      return (
        <PagedList
          query={visits}
          header={header}
          renderItem={(visit) => <VisitRow appointment={visit} />}
          empty={{ icon: CalendarDays, title }}
        />
      );
    case 'orders':
      return (
        <PagedList
          query={orders}
          header={header}
          renderItem={(order) => <OrderRow order={order} />}
          empty={{ icon: Package, title }}
        />
      );
    case 'points':
      return (
        <PagedList
          query={pointEntries}
          header={header}
          renderItem={(entry) => <PointEntryRow entry={entry} />}
          empty={{ icon: Gem, title }}
        />
      );
  }
}

/** A customer's whole profile, as a screen's body or beside the list. */
export function CustomerProfileSection({ customerId }: { customerId: string }): ReactElement {
  return (
    <QueryView query={useCustomer({ id: customerId })}>
      {(customer) => <ProfileWithHistory customer={customer} />}
    </QueryView>
  );
}
