import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CancelAppointmentButton } from '@/components/appointments/CancelAppointmentButton';
import { RescheduleButton } from '@/components/appointments/RescheduleButton';
import { StaffAppointmentRow } from '@/components/appointments/StaffAppointmentRow';
import { getShortName } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Handover } from '@/contract/routes/absences';
import { dialPhone } from '@/lib/dial-phone';
import { formatPhone, joinDetails } from '@/lib/format';

/** An appointment to rearrange, with what the desk needs for the call. */
export function HandoverCard({
  handover,
  showsBranch,
}: {
  handover: Handover;
  showsBranch: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { customerPhone } = handover;
  const therapistChoice = handover.anyTherapist
    ? t('rota.handovers.anyTherapist')
    : t('rota.handovers.chosenTherapist', { name: getShortName(handover.therapistName) });
  return (
    <Card className="gap-2 pt-1">
      <StaffAppointmentRow appointment={handover} showsDate />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-divider pt-1">
        <Text variant="caption" className="shrink">
          {joinDetails(showsBranch && handover.branchName, therapistChoice)}
        </Text>
        {customerPhone ? (
          <Button
            variant="link"
            icon={Phone}
            label={formatPhone(customerPhone)}
            onPress={() => dialPhone(customerPhone)}
          />
        ) : null}
      </View>
      <View className="flex-row flex-wrap gap-3">
        <RescheduleButton appointment={handover} className="grow" />
        <CancelAppointmentButton appointment={handover} />
      </View>
    </Card>
  );
}
