import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import type { Appointment } from '@/contract/routes/appointments';
import { isAwaitingService } from '@/contract/rules/appointment-status';
import { formatDate, toLocalDate } from '@/contract/rules/time';
import { useTreatmentNotes } from '@/hooks/queries/courses';
import { useAppointmentActors } from '@/hooks/useAppointmentActors';
import { useToday } from '@/hooks/useNow';

/** Shows the therapist of today's course visit the latest note, until the visit is over. */
export function PreviousNoteNotice({ appointment }: { appointment: Appointment }): ReactElement | null {
  const { t } = useTranslation();
  const { id, courseId, status, startAt } = appointment;
  const isTherapist = useAppointmentActors(appointment).includes('therapist');
  const isToday = toLocalDate(startAt) === useToday();
  const isOpen = isAwaitingService(status) || status === 'in_service';
  const note = useTreatmentNotes(courseId && isTherapist && isToday && isOpen ? { id } : null).data?.notes[0];
  if (!note) return null;

  const message = t('courses.notes.previous', {
    date: formatDate(toLocalDate(note.visitAt)),
    text: note.text,
  });
  return <Notice tone="link" icon={ClipboardList} message={message} />;
}
