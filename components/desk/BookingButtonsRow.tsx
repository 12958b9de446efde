import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { type BookingPreset, DeskBookingSheet } from './DeskBookingSheet';

interface BookingButtonsRowProps extends Pick<BookingPreset, 'customerId' | 'date'> {
  branchId: string;
}

/** Starts a walk-in or a booking. Beside a customer's bill both are secondary actions. */
export function BookingButtonsRow({ branchId, customerId, date }: BookingButtonsRowProps): ReactElement {
  const { t } = useTranslation();
  const [preset, setPreset] = useState<BookingPreset | null>(null);
  return (
    <View className="flex-row gap-3">
      <Button
        variant={customerId ? 'link' : 'outline'}
        icon={Play}
        label={t('desk.walkIn')}
        onPress={() => setPreset({ customerId, isWalkIn: true })}
        className="shrink grow"
      />
      <Button
        variant={customerId ? 'link' : 'primary'}
        icon={Plus}
        label={t('booking.book')}
        onPress={() => setPreset({ customerId, date })}
        className="min-w-28 shrink grow"
      />
      {preset && <DeskBookingSheet branchId={branchId} preset={preset} onClose={() => setPreset(null)} />}
    </View>
  );
}
