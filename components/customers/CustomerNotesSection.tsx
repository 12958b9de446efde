import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ACCESS } from '@/contract/access';
import { routes } from '@/contract/routes';
import type { CustomerNote, CustomerProfile } from '@/contract/routes/customers';
import { formatDate, toLocalDate } from '@/contract/rules/time';
import { useCreateCustomerNote, useDeleteCustomerNote } from '@/hooks/queries/customers';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { joinDetails } from '@/lib/format';
import { DeskBranchField } from './DeskBranchField';

function NoteSheet({ customerId, onClose }: { customerId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { branch } = useSelectedBranch(ACCESS.desk);
  const form = useSchemaForm(routes.createCustomerNote.input, {
    id: customerId,
    branchId: branch?.id,
    text: '',
  });
  const createNote = useCreateCustomerNote();
  return (
    <FormSheet
      title={t('customers.addNote')}
      form={form}
      mutation={createNote}
      onSubmit={createNote.mutate}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('common.note')}
        hint={t('customers.noteHint')}
        inputProps={{ multiline: true }}
      />
      <DeskBranchField control={form.control} name="branchId" />
    </FormSheet>
  );
}

function NoteRow({ note }: { note: CustomerNote }): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const deleteNote = useDeleteCustomerNote();
  return (
    <>
      <ListRow
        title={note.text}
        subtitle={joinDetails(formatDate(toLocalDate(note.createdAt)), note.authorName)}
        trailing={<IconButton icon={Trash2} label={t('customers.deleteNote')} onPress={dialog.open} />}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('customers.deleteNote')}
          description={t('customers.deleteNoteDescription')}
          confirmLabel={t('common.delete')}
          mutation={deleteNote}
          onConfirm={() => deleteNote.mutate({ id: note.id }, { onSuccess: dialog.close })}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

export function CustomerNotesSection({ customer }: { customer: CustomerProfile }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <Section title={t('customers.notes')} action={{ label: t('customers.addNote'), onPress: sheet.open }}>
      {customer.notes.length === 0 ? (
        <Text variant="caption">{t('customers.noNotes')}</Text>
      ) : (
        <RowGroup>
          {customer.notes.map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
        </RowGroup>
      )}
      {sheet.isOpen && <NoteSheet customerId={customer.id} onClose={sheet.close} />}
    </Section>
  );
}
