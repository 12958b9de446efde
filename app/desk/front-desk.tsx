import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { SelectedBranchView } from '@/components/branches/SelectedBranchView';
import { BookingButtonsRow } from '@/components/desk/BookingButtonsRow';
import { DayBoardSection } from '@/components/desk/DayBoardSection';
import { type BookingPreset, DeskBookingSheet } from '@/components/desk/DeskBookingSheet';
import { DeskShortcutsRow } from '@/components/desk/DeskShortcutsRow';
import { DeskSidePanel } from '@/components/desk/DeskSidePanel';
import { FindCustomerButtons } from '@/components/desk/FindCustomerButtons';
import { HandoverBanner } from '@/components/rota/HandoverBanner';
import { DateStepper } from '@/components/ui/date-stepper';
import { Screen } from '@/components/ui/screen';
import { ACCESS } from '@/contract/access';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useNow';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { cn } from '@/lib/cn';

function BranchDesk({ branchId }: { branchId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const today = useToday();
  // Null follows today, so a tablet that stays on overnight shows the new day.
  const [otherDate, setOtherDate] = useState<string | null>(null);
  const [selectedCustomerId, setSelectedCustomerId] = useState<string>();
  const [gapPreset, setGapPreset] = useState<BookingPreset | null>(null);
  const date = otherDate ?? today;

  function openCustomer(customerId: string, visitDate: string): void {
    if (isWide) setSelectedCustomerId(customerId);
    else navigation.navigate('Till', { branchId, customerId, date: visitDate });
  }

  function openCustomerToday(customerId: string): void {
    setOtherDate(null);
    openCustomer(customerId, today);
  }

  return (
    <View className="flex-1 flex-row">
      <Screen
        title={t('booking.schedule.frontDesk')}
        subtitle={<BranchSwitcher actors={ACCESS.desk} />}
        actions={<FindCustomerButtons branchId={branchId} onSelect={openCustomerToday} />}
        isScrollable={false}
        isFullWidth
      >
        <View className="flex-1 gap-3 px-4 pb-3">
          <View className={cn('gap-3', isWide && 'flex-row flex-wrap justify-between')}>
            <DateStepper
              date={date}
              onChange={(newDate) => setOtherDate(newDate === today ? null : newDate)}
            />
            <BookingButtonsRow branchId={branchId} date={date >= today ? date : undefined} />
          </View>
          <HandoverBanner branchId={branchId} />
          <DayBoardSection
            branchId={branchId}
            date={date}
            selectedCustomerId={selectedCustomerId}
            onCustomerPress={(customerId) => openCustomer(customerId, date)}
            onGapPress={(gap) => setGapPreset({ ...gap, date })}
          />
          <DeskShortcutsRow branchId={branchId} />
        </View>
      </Screen>
      {isWide && <DeskSidePanel branchId={branchId} customerId={selectedCustomerId} date={date} />}
      {gapPreset && (
        <DeskBookingSheet branchId={branchId} preset={gapPreset} onClose={() => setGapPreset(null)} />
      )}
    </View>
  );
}

export function FrontDeskScreen(): ReactElement {
  const { t } = useTranslation();
  const { branch } = useSelectedBranch(ACCESS.desk);
  if (branch) return <BranchDesk key={branch.id} branchId={branch.id} />;
  return (
    <Screen title={t('booking.schedule.frontDesk')}>
      <SelectedBranchView actors={ACCESS.desk}>{() => null}</SelectedBranchView>
    </Screen>
  );
}
