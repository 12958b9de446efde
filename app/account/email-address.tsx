import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeInput } from '@/components/auth/CodeInput';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/fields';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { routes } from '@/contract/routes';
import { CODE_LENGTH } from '@/contract/rules/sign-in';
import { useConfirmEmail, useRequestEmailCode } from '@/hooks/queries/notifications';
import { useGoBack } from '@/hooks/useGoBack';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showSuccess } from '@/lib/toast';

function EmailCodeSection({
  email,
  onChangeAddress,
}: {
  email: string;
  onChangeAddress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [code, setCode] = useState('');
  const confirmEmail = useConfirmEmail();
  const requestCode = useRequestEmailCode();

  function handleConfirmed(): void {
    showSuccess(t('inbox.email.confirmed'));
    goBack();
  }

  function handleResent(): void {
    showSuccess(t('inbox.email.resent'));
    setCode('');
    confirmEmail.reset();
  }

  return (
    <>
      <Text tone="secondary">{t('inbox.email.codeSentTo', { email })}</Text>
      <CodeInput code={code} onChange={setCode} />
      <WriteButton
        label={t('common.confirm')}
        mutation={confirmEmail}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => confirmEmail.mutate({ email, code }, { onSuccess: handleConfirmed })}
      />
      <WriteButton
        variant="link"
        label={t('account.signIn.resend')}
        mutation={requestCode}
        onPress={() => requestCode.mutate({ email }, { onSuccess: handleResent })}
      />
      <Button variant="link" label={t('inbox.email.change')} onPress={onChangeAddress} />
    </>
  );
}

export function EmailAddressScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.requestEmailCode.input, { email: '' });
  const requestCode = useRequestEmailCode();
  const submitAddress = form.handleSubmit((values) => requestCode.mutate(values));

  return (
    <Screen title={t('inbox.email.title')}>
      {requestCode.isSuccess ? (
        <EmailCodeSection email={requestCode.variables.email} onChangeAddress={requestCode.reset} />
      ) : (
        <>
          <Text tone="secondary">{t('inbox.email.intro')}</Text>
          <TextField
            control={form.control}
            name="email"
            label={t('inbox.email.address')}
            inputProps={{
              inputMode: 'email',
              autoComplete: 'email',
              autoCapitalize: 'none',
              autoCorrect: false,
              autoFocus: true,
            }}
          />
          <WriteButton label={t('account.signIn.sendCode')} mutation={requestCode} onPress={submitAddress} />
        </>
      )}
    </Screen>
  );
}
