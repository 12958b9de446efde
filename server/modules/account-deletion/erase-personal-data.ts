import type { Transaction } from '@/server/db/database';
import { eraseStoredResults } from '@/server/http/idempotency';
import { eraseAuditNotes } from '../audit/erase-audit-notes';
import { eraseAppointmentNotes } from '../booking/erase-appointment-notes';
import { eraseTreatmentNotes } from '../courses/treatment-notes';
import { eraseCustomerNotes } from '../customers/erase-customer-notes';
import { eraseLeaveReasons } from '../leave/erase-leave-reasons';
import { eraseUserImages } from '../media/images';
import { eraseUserNotifications } from '../notifications/erase-user-notifications';
import { eraseDeliveryDetails } from '../orders/erase-delivery-details';
import { eraseUser } from '../people/erase-user';
import { eraseAdjustmentNotes } from '../points/erase-adjustment-notes';
import { eraseTillReasons } from '../till/erase-till-reasons';
import { eraseWaitlistEntries } from '../waitlist/erase-waitlist-entries';

/** Every module that stores personal data has a step here. */
const ERASURE_STEPS: ((tx: Transaction, userId: string) => Promise<void>)[] = [
  eraseAppointmentNotes,
  eraseTreatmentNotes,
  eraseCustomerNotes,
  eraseAdjustmentNotes,
  eraseLeaveReasons,
  eraseTillReasons,
  eraseAuditNotes,
  eraseDeliveryDetails,
  eraseWaitlistEntries,
  eraseUserImages,
  eraseUserNotifications,
  eraseStoredResults,
  eraseUser,
];

export async function erasePersonalData(tx: Transaction, userId: string): Promise<void> {
  for (const eraseStep of ERASURE_STEPS) await eraseStep(tx, userId);
}
