import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingSheet } from '@/components/booking/BookingSheet';
import { ServiceListSection } from '@/components/booking/ServiceListSection';
import { CustomerHeaderSection } from '@/components/customers/CustomerHeaderSection';
import { CustomerSheet } from '@/components/customers/CustomerSheet';
import { Sheet } from '@/components/ui/sheet';
import type { Service } from '@/contract/routes/catalog';
import { StartWalkInSheet } from './StartWalkInSheet';

/** What is already known when the desk starts a booking. */
export interface BookingPreset {
  isWalkIn?: boolean;
  customerId?: string;
  therapistId?: string;
  date?: string;
  startAt?: string;
}

interface DeskBookingSheetProps {
  branchId: string;
  preset: BookingPreset;
  onClose(): void;
}

/** Asks for the customer, then the service, then the time or, for a walk-in, the therapist. */
export function DeskBookingSheet({ branchId, preset, onClose }: DeskBookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const [customerId, setCustomerId] = useState(preset.customerId);
  const [service, setService] = useState<Service>();

  if (!customerId) {
    return <CustomerSheet branchId={branchId} onSelect={({ id }) => setCustomerId(id)} onClose={onClose} />;
  }
  if (!service) {
    return (
      <Sheet title={t(preset.isWalkIn ? 'desk.walkIn' : 'booking.book')} isTall onClose={onClose}>
        <CustomerHeaderSection customerId={customerId} />
        <ServiceListSection branchId={branchId} onSelect={setService} />
      </Sheet>
    );
  }
  if (preset.isWalkIn) {
    return (
      <StartWalkInSheet branchId={branchId} customerId={customerId} service={service} onClose={onClose} />
    );
  }
  return (
    <BookingSheet
      branchId={branchId}
      customerId={customerId}
      serviceId={service.id}
      therapistId={preset.therapistId}
      initialDate={preset.date}
      initialStartAt={preset.startAt}
      onClose={onClose}
    />
  );
}
