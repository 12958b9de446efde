import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import type { Appointment } from '@/contract/routes/appointments';
import { useDisclosure } from '@/hooks/useDisclosure';
import { BookingSheet } from './BookingSheet';

/** Opens the times for the branch, service and chosen therapist of an earlier visit. */
export function BookAgainButton({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { branchId, serviceId, therapistId, anyTherapist } = appointment;
  return (
    <>
      <Button label={t('booking.bookAgain')} onPress={sheet.open} />
      {sheet.isOpen && (
        <BookingSheet
          branchId={branchId}
          serviceId={serviceId}
          therapistId={anyTherapist ? undefined : therapistId}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
