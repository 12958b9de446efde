import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import { toLocalTime } from '@/contract/rules/time';
import { useMyWaitlist } from '@/hooks/queries/waitlist';
import { formatShortDate, joinDetails } from '@/lib/format';

export function WaitlistSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useMyWaitlist({}).data ?? [];
  if (entries.length === 0) return null;

  return (
    <Section title={t('waitlist.title')}>
      <RowGroup>
        {entries.map(({ id, serviceName, date, branchName, freeStartAt }) => (
          <ListRow
            key={id}
            title={serviceName}
            subtitle={joinDetails(formatShortDate(date), branchName)}
            trailing={
              freeStartAt ? (
                <Pill tone="positive" label={t('waitlist.freeAt', { time: toLocalTime(freeStartAt) })} />
              ) : (
                <Pill tone="warning" label={t('waitlist.waiting')} />
              )
            }
            onPress={() => navigation.navigate('WaitlistOffer', { id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
