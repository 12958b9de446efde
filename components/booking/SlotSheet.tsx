import CalendarIcon from 'lucide-react-native/icons/calendar';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { DateSheet } from '@/components/ui/date-input';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { type MutationState, WriteButton } from '@/components/ui/write-button';
import { AlternativesSection } from '@/components/waitlist/AlternativesSection';
import type { AvailabilityQuery } from '@/contract/routes/slots';
import { toLocalDate, toLocalTime } from '@/contract/rules/time';
import { useSlotDays, useSlots, useTherapists } from '@/hooks/queries/slots';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useErrorOfInput } from '@/hooks/useErrorOfInput';
import { useWatchedBranch } from '@/hooks/useLiveUpdates';
import { useToday } from '@/hooks/useNow';
import { ConnectionError, describeError } from '@/lib/api/errors';
import { formatMonthName, formatShortDate } from '@/lib/format';
import { BranchSelect } from './BranchSelect';
import { DateStrip } from './DateStrip';
import { SlotGrid } from './SlotGrid';

export interface SlotChoice {
  branchId: string;
  startAt: string;
  /** Null for any therapist. */
  therapistId: string | null;
}

export interface SlotSheetProps {
  /** Its `branchId` and `therapistId` are the initial choice. */
  availability: AvailabilityQuery;
  /** Offers the other branches from the start. Otherwise only a day without a free slot does. */
  showsBranch?: boolean;
  /** The first day with a free slot when omitted. */
  initialDate?: string;
  initialStartAt?: string;
  mutation: MutationState;
  hasUnsavedChanges?: boolean;
  onConfirm(choice: SlotChoice): void;
  onClose(): void;
  /** Above the days. */
  header?: ReactNode;
  /** Under the times. */
  children?: ReactNode;
}

/** Picks a day, a therapist and a time, for a new appointment or a move. */
export function SlotSheet({
  availability,
  showsBranch,
  initialDate,
  initialStartAt,
  mutation,
  hasUnsavedChanges,
  onConfirm,
  onClose,
  header,
  children,
}: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const calendar = useDisclosure();
  const [branchId, setBranchId] = useState(availability.branchId);
  const [therapistId, setTherapistId] = useState(availability.therapistId);
  const [chosenDate, setChosenDate] = useState(initialDate);
  const [chosenStartAt, setChosenStartAt] = useState(initialStartAt);
  const error = useErrorOfInput(mutation.error, [branchId, therapistId, chosenDate, chosenStartAt]);
  useWatchedBranch(branchId);

  const query = { ...availability, branchId, therapistId };
  const therapists = useTherapists({ branchId, serviceId: availability.serviceId });
  const days = useSlotDays(query);
  const date = chosenDate ?? days.data?.find((day) => day.hasFreeSlot)?.date ?? today;
  const slots = useSlots({ ...query, date });

  // After a lost reply the slot may be gone because this very booking took it, so the retry must stay possible.
  const isOutcomeUnknown = mutation.isPending || mutation.error instanceof ConnectionError;
  const startAt =
    isOutcomeUnknown || slots.data?.some((slot) => slot.startAt === chosenStartAt)
      ? chosenStartAt
      : undefined;

  function selectSlot(slotDate: string, slotStartAt?: string): void {
    setChosenDate(slotDate);
    setChosenStartAt(slotStartAt);
  }

  function selectBranch(selectedBranchId: string): void {
    if (selectedBranchId !== branchId) setTherapistId(undefined);
    setBranchId(selectedBranchId);
  }

  function selectAlternative(slotBranchId: string, slotStartAt: string): void {
    selectBranch(slotBranchId);
    selectSlot(toLocalDate(slotStartAt), slotStartAt);
  }

  const therapistOptions = [
    { value: undefined, label: t('booking.anyTherapist') },
    ...(therapists.data ?? []).map(({ id, name, title }) => ({ value: id, label: name, description: title })),
  ];
  const footer = (
    <>
      {error && <Notice message={describeError(error)} />}
      <WriteButton
        label={
          startAt
            ? t('booking.confirmSlot', { date: formatShortDate(date), time: toLocalTime(startAt) })
            : t('common.confirm')
        }
        mutation={{ isPending: mutation.isPending, error: null }}
        isDisabled={!startAt}
        onPress={() => startAt && onConfirm({ branchId, startAt, therapistId: therapistId ?? null })}
      />
    </>
  );

  return (
    <Sheet
      title={t('booking.chooseTime')}
      action={
        <Button variant="link" icon={CalendarIcon} label={formatMonthName(date)} onPress={calendar.open} />
      }
      footer={footer}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      {header}
      {(showsBranch || branchId !== availability.branchId) && (
        <BranchSelect branchId={branchId} onChange={selectBranch} />
      )}
      <QueryView query={days}>
        {(windowDays) => (
          <>
            <DateStrip days={windowDays} selectedDate={date} onSelect={selectSlot} />
            <Select
              label={t('booking.therapist')}
              icon={UserRound}
              options={therapistOptions}
              value={therapistId}
              onChange={setTherapistId}
            />
            <QueryView query={slots}>
              {(daySlots) =>
                daySlots.length === 0 ? (
                  <AlternativesSection query={{ ...query, date }} onSelect={selectAlternative} />
                ) : (
                  <SlotGrid
                    slots={daySlots}
                    selectedStartAt={startAt}
                    onSelect={(slotStartAt) => selectSlot(date, slotStartAt)}
                  />
                )
              }
            </QueryView>
            {children}
          </>
        )}
      </QueryView>
      {calendar.isOpen && (
        <DateSheet
          label={t('booking.chooseDate')}
          value={date}
          minDate={today}
          maxDate={days.data?.at(-1)?.date}
          onChange={selectSlot}
          onClose={calendar.close}
        />
      )}
    </Sheet>
  );
}
