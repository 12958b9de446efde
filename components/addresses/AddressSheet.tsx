import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { type ParsedInput, routes } from '@/contract/routes';
import type { Address } from '@/contract/routes/addresses';
import { useCreateAddress, useUpdateAddress } from '@/hooks/queries/addresses';
import { useProfile } from '@/hooks/queries/profile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatPhone } from '@/lib/format';

interface AddressSheetProps {
  /** The address to edit. Without it the sheet adds one, addressed to the user. */
  address?: Address;
  onCreated?(address: Address): void;
  onClose(): void;
}

export function AddressSheet({ address, onCreated, onClose }: AddressSheetProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile({}).data;
  const form = useSchemaForm(routes.createAddress.input, {
    recipientName: address?.recipientName ?? profile?.name ?? '',
    recipientPhone: formatPhone(address?.recipientPhone ?? profile?.phone ?? ''),
    addressText: address?.addressText ?? '',
  });
  const createAddress = useCreateAddress();
  const updateAddress = useUpdateAddress();

  function saveAddress(fields: ParsedInput<'createAddress'>): void {
    if (address) updateAddress.mutate({ ...fields, id: address.id });
    else createAddress.mutate(fields, { onSuccess: onCreated });
  }

  return (
    <FormSheet
      title={t(address ? 'shop.addresses.edit' : 'shop.addresses.add')}
      form={form}
      mutation={address ? updateAddress : createAddress}
      onSubmit={saveAddress}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="recipientName"
        label={t('shop.addresses.recipientName')}
        inputProps={{ autoCapitalize: 'words', autoComplete: 'name' }}
      />
      <TextField
        control={form.control}
        name="recipientPhone"
        label={t('shop.addresses.recipientPhone')}
        isPhone
      />
      <TextField
        control={form.control}
        name="addressText"
        label={t('shop.addresses.addressText')}
        hint={t('shop.addresses.addressHint')}
        inputProps={{ multiline: true, autoComplete: 'street-address' }}
      />
    </FormSheet>
  );
}
