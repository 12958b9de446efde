import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { CODE_RESEND_SECONDS } from '@/contract/rules/sign-in';
import { useRequestCode } from '@/hooks/queries/auth';
import { useNow } from '@/hooks/useNow';
import { getLanguage } from '@/lib/i18n';

export function ResendCodeButton({ phone, onResent }: { phone: string; onResent(): void }): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const secondsLeft =
    CODE_RESEND_SECONDS - Math.max(0, Math.floor((now.getTime() - sentAt.getTime()) / 1000));

  function restartTimer(): void {
    setSentAt(new Date());
    onResent();
  }

  if (secondsLeft > 0) {
    return (
      <Text variant="caption" className="text-center">
        {t('account.signIn.resendIn', { time: `0:${String(secondsLeft).padStart(2, '0')}` })}
      </Text>
    );
  }
  return (
    <WriteButton
      variant="link"
      label={t('account.signIn.resend')}
      mutation={requestCode}
      onPress={() => requestCode.mutate({ phone, language: getLanguage() }, { onSuccess: restartTimer })}
    />
  );
}
