import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField, TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { routes } from '@/contract/routes';
import { useSaveTreatmentNote, useTreatmentNotes } from '@/hooks/queries/courses';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface TreatmentNoteSheetProps {
  appointmentId: string;
  initialText?: string;
  onClose(): void;
}

export function TreatmentNoteSheet({
  appointmentId: id,
  initialText = '',
  onClose,
}: TreatmentNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasConsent = useTreatmentNotes({ id }).data?.hasConsent;
  const saveNote = useSaveTreatmentNote();
  const form = useSchemaForm(routes.saveTreatmentNote.input, {
    id,
    text: initialText,
    recordsConsent: false,
  });

  return (
    <FormSheet
      title={t('courses.notes.note')}
      form={form}
      mutation={saveNote}
      onSubmit={saveNote.mutate}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('courses.notes.forNextTherapist')}
        inputProps={{ multiline: true, placeholder: t('courses.notes.placeholder') }}
      />
      {!hasConsent && (
        <SwitchField
          control={form.control}
          name="recordsConsent"
          label={t('courses.consent.givenInPerson')}
          hint={t('courses.consent.givenInPersonHint')}
        />
      )}
    </FormSheet>
  );
}
