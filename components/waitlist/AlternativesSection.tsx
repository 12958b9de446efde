import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import type { AvailabilityQuery } from '@/contract/routes/slots';
import { toLocalDate, toLocalTime } from '@/contract/rules/time';
import { useSlotAlternatives } from '@/hooks/queries/waitlist';
import { cn } from '@/lib/cn';
import { formatShortDate } from '@/lib/format';
import { JoinWaitlistButton } from './JoinWaitlistButton';

interface StartTimeChipsProps {
  startTimes: string[];
  showsDate?: boolean;
  onSelect(startAt: string): void;
}

function StartTimeChips({ startTimes, showsDate, onSelect }: StartTimeChipsProps): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {startTimes.map((startAt) => {
        const time = toLocalTime(startAt);
        return (
          <View key={startAt} className={cn('p-1', showsDate ? 'min-w-[50%]' : 'min-w-[25%]')}>
            <Chip
              label={showsDate ? `${formatShortDate(toLocalDate(startAt))}, ${time}` : time}
              isSelected={false}
              onPress={() => onSelect(startAt)}
            />
          </View>
        );
      })}
    </View>
  );
}

interface AlternativesSectionProps {
  query: AvailabilityQuery & { date: string };
  onSelect(branchId: string, startAt: string): void;
}

/** What a day without a free slot offers: the waitlist, the next free times and the city's other branches. */
export function AlternativesSection({ query, onSelect }: AlternativesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { appointmentId, booker, ...waitlistRequest } = query;
  const isOwnNewBooking = booker !== 'desk' && !appointmentId;

  return (
    <QueryView query={useSlotAlternatives(query)}>
      {({ dayState, nextStartTimes, otherBranches }) => (
        <>
          <Notice icon={CalendarX} message={t(`waitlist.dayStates.${dayState}`)} />
          {dayState === 'full' && isOwnNewBooking && <JoinWaitlistButton request={waitlistRequest} />}
          {nextStartTimes.length > 0 && (
            <View className="gap-2">
              <Text variant="caption">{t('waitlist.nextTimes')}</Text>
              <StartTimeChips
                startTimes={nextStartTimes}
                showsDate
                onSelect={(startAt) => onSelect(query.branchId, startAt)}
              />
            </View>
          )}
          {otherBranches.length > 0 && <Text variant="caption">{t('waitlist.otherBranches')}</Text>}
          {otherBranches.map((branch) => (
            <View key={branch.id} className="gap-2">
              <View>
                <Text variant="strong">{branch.name}</Text>
                <Text variant="small">{branch.addressText}</Text>
              </View>
              <StartTimeChips
                startTimes={branch.startTimes}
                onSelect={(startAt) => onSelect(branch.id, startAt)}
              />
            </View>
          ))}
        </>
      )}
    </QueryView>
  );
}
