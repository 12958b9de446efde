import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/fields';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { type RouteOutput, routes } from '@/contract/routes';
import { useVerifyCode } from '@/hooks/queries/auth';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { hasErrorCode } from '@/lib/api/errors';
import { getLanguage } from '@/lib/i18n';

interface NameSectionProps {
  phone: string;
  code: string;
  onRestart(): void;
  onVerified(session: RouteOutput<'verifyCode'>): void;
}

export function NameSection({ phone, code, onRestart, onVerified }: NameSectionProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.verifyCode.input, { phone, code, name: '', language: getLanguage() });
  const verifyCode = useVerifyCode();
  const submit = form.handleSubmit((input) => verifyCode.mutate(input, { onSuccess: onVerified }));

  return (
    <>
      <Text role="heading" variant="title">
        {t('account.signIn.nameTitle')}
      </Text>
      <Text tone="secondary">{t('account.signIn.nameIntro')}</Text>
      <TextField
        control={form.control}
        name="name"
        label={t('account.name')}
        inputProps={{
          autoFocus: true,
          autoComplete: 'name',
          autoCapitalize: 'words',
          onSubmitEditing: () => void submit(),
        }}
      />
      <WriteButton label={t('common.continue')} mutation={verifyCode} onPress={submit} />
      {hasErrorCode(verifyCode.error, 'code_expired') && (
        <Button variant="link" label={t('account.signIn.resend')} onPress={onRestart} />
      )}
    </>
  );
}
