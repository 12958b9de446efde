import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { AbsentColleague, LeaveImpact } from '@/contract/routes/absences';
import { toLocalDate, toLocalTime } from '@/contract/rules/time';
import { useLeaveImpact } from '@/hooks/queries/leave';
import { formatPersonName, formatShortDate, joinDetails, joinLines } from '@/lib/format';
import { formatDateRange } from '@/lib/format-date-range';

function ColleagueList({ colleagues }: { colleagues: AbsentColleague[] }): ReactElement {
  const { t } = useTranslation();
  if (colleagues.length === 0)
    return <Notice tone="positive" icon={CircleCheck} message={t('leave.impact.nobodyAway')} />;
  return (
    <RowGroup>
      {colleagues.map((colleague) => (
        <ListRow
          key={colleague.id}
          title={colleague.name}
          subtitle={joinLines(t(`common.jobs.${colleague.job}`), formatDateRange(colleague))}
          trailing={
            <Pill
              label={t(`leave.impact.reasons.${colleague.reason}`)}
              tone={colleague.reason === 'pending_leave' ? 'warning' : 'link'}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

function AppointmentList({ appointments }: Pick<LeaveImpact, 'appointments'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (appointments.length === 0)
    return <Notice tone="positive" icon={CircleCheck} message={t('leave.impact.noAppointments')} />;
  return (
    <>
      <RowGroup>
        {appointments.map(({ id, startAt, customerName, serviceName, hasSubstitute }) => (
          <ListRow
            key={id}
            title={joinDetails(formatShortDate(toLocalDate(startAt)), toLocalTime(startAt))}
            subtitle={joinDetails(formatPersonName(customerName), serviceName)}
            trailing={
              hasSubstitute ? (
                <Pill label={t('leave.impact.hasSubstitute')} tone="positive" />
              ) : (
                <Pill label={t('leave.impact.noSubstitute')} tone="negative" />
              )
            }
            onPress={() => navigation.navigate('Appointment', { id })}
          />
        ))}
      </RowGroup>
      <Text variant="small">{t('leave.impact.hint')}</Text>
    </>
  );
}

/** What an approver weighs: who else is away, and what happens to the employee's appointments. */
export function LeaveImpactSection({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useLeaveImpact({ id })}>
      {({ absentColleagues, appointments }) => (
        <>
          <Section title={t('leave.impact.colleagues')}>
            <ColleagueList colleagues={absentColleagues} />
          </Section>
          <Section title={t('leave.impact.appointments')}>
            <AppointmentList appointments={appointments} />
          </Section>
        </>
      )}
    </QueryView>
  );
}
