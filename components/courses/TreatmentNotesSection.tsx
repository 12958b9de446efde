import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Appointment } from '@/contract/routes/appointments';
import { formatDate, toLocalDate } from '@/contract/rules/time';
import { useTreatmentNotes } from '@/hooks/queries/courses';
import { useAppointmentActors } from '@/hooks/useAppointmentActors';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatPersonName, joinDetails } from '@/lib/format';
import { TreatmentNoteSheet } from './TreatmentNoteSheet';

/** A course's notes up to this visit. Renders nothing except for the visit's customer and therapist. */
export function TreatmentNotesSection({ appointment }: { appointment: Appointment }): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { id, courseId, status } = appointment;
  const actors = useAppointmentActors(appointment);
  const isTherapist = actors.includes('therapist');
  const canRead = courseId !== null && status !== 'cancelled' && (isTherapist || actors.includes('customer'));
  const query = useTreatmentNotes(canRead ? { id } : null);
  if (!canRead || (!isTherapist && !query.data?.notes.length)) return null;

  const ownNote = query.data?.notes.find((note) => note.appointmentId === id);
  const canWrite = isTherapist && status === 'completed' && query.isSuccess;
  const writeAction = { label: t(ownNote ? 'common.edit' : 'common.add'), onPress: sheet.open };
  return (
    <Section title={t('courses.notes.title')} action={canWrite ? writeAction : undefined}>
      <QueryView query={query}>
        {({ notes }) => (
          <>
            {notes.length === 0 && <Text variant="caption">{t('courses.notes.empty')}</Text>}
            {notes.map((note) => (
              <Card key={note.appointmentId} className="gap-1">
                <Text variant="caption">
                  {joinDetails(formatDate(toLocalDate(note.visitAt)), formatPersonName(note.authorName))}
                </Text>
                <Text>{note.text}</Text>
              </Card>
            ))}
          </>
        )}
      </QueryView>
      {sheet.isOpen && (
        <TreatmentNoteSheet appointmentId={id} initialText={ownNote?.text} onClose={sheet.close} />
      )}
    </Section>
  );
}
