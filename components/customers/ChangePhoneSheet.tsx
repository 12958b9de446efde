import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { routes } from '@/contract/routes';
import type { Customer } from '@/contract/routes/customers';
import { useChangeCustomerPhone } from '@/hooks/queries/customers';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatPhone } from '@/lib/format';

export function ChangePhoneSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.changeCustomerPhone.input, {
    id: customer.id,
    phone: formatPhone(customer.phone),
  });
  const changePhone = useChangeCustomerPhone();
  return (
    <FormSheet
      title={t('customers.changePhone')}
      form={form}
      mutation={changePhone}
      onSubmit={changePhone.mutate}
      onClose={onClose}
    >
      <Notice message={t('customers.changePhoneWarning')} />
      <TextField control={form.control} name="phone" label={t('account.signIn.phone')} isPhone />
    </FormSheet>
  );
}
