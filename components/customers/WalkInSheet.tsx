import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { routes } from '@/contract/routes';
import type { Customer } from '@/contract/routes/customers';
import { useCreateCustomer } from '@/hooks/queries/customers';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { DeskBranchField } from './DeskBranchField';

interface WalkInSheetProps {
  branchId: string;
  /** Lets someone with several branches choose another one. */
  isBranchEditable?: boolean;
  /** What was searched for. It fills the phone or the name. */
  searchText: string;
  onAdded(customer: Customer): void;
  onClose(): void;
}

export function WalkInSheet({
  branchId,
  isBranchEditable,
  searchText,
  onAdded,
  onClose,
}: WalkInSheetProps): ReactElement {
  const { t } = useTranslation();
  const searchedField = /\d/.test(searchText) ? 'phone' : 'name';
  const form = useSchemaForm(routes.createCustomer.input, {
    branchId,
    phone: '',
    name: '',
    [searchedField]: searchText,
  });
  const createCustomer = useCreateCustomer();

  function closeSheet(): void {
    onClose();
    if (createCustomer.data) onAdded(createCustomer.data);
  }
  return (
    <FormSheet
      title={t('customers.addWalkIn')}
      form={form}
      mutation={createCustomer}
      onSubmit={createCustomer.mutate}
      onClose={closeSheet}
    >
      <TextField control={form.control} name="phone" label={t('account.signIn.phone')} isPhone />
      <TextField
        control={form.control}
        name="name"
        label={t('account.name')}
        inputProps={{ autoCapitalize: 'words' }}
      />
      {isBranchEditable && <DeskBranchField control={form.control} name="branchId" />}
    </FormSheet>
  );
}
