import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/fields';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { routes } from '@/contract/routes';
import { useRequestCode } from '@/hooks/queries/auth';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatPhone } from '@/lib/format';
import { getLanguage } from '@/lib/i18n';
import { PrivacyPolicyButton } from './PrivacyPolicyButton';

interface PhoneSectionProps {
  initialPhone: string;
  onCodeSent(phone: string): void;
}

export function PhoneSection({ initialPhone, onCodeSent }: PhoneSectionProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.requestCode.input, {
    phone: formatPhone(initialPhone),
    language: getLanguage(),
  });
  const requestCode = useRequestCode();
  const submit = form.handleSubmit((input) =>
    requestCode.mutate(input, { onSuccess: () => onCodeSent(input.phone) }),
  );

  return (
    <>
      <Text role="heading" variant="title">
        {t('account.signIn.title')}
      </Text>
      <Text tone="secondary">{t('account.signIn.intro')}</Text>
      <TextField
        control={form.control}
        name="phone"
        label={t('account.signIn.phone')}
        isPhone
        inputProps={{ autoComplete: 'tel', onSubmitEditing: () => void submit() }}
      />
      <WriteButton label={t('account.signIn.sendCode')} mutation={requestCode} onPress={submit} />
      <PrivacyPolicyButton />
    </>
  );
}
