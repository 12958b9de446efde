import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteOutput } from '@/contract/routes';
import { CODE_LENGTH } from '@/contract/rules/sign-in';
import { useVerifyCode } from '@/hooks/queries/auth';
import { hasErrorCode } from '@/lib/api/errors';
import { formatPhone } from '@/lib/format';
import { getLanguage } from '@/lib/i18n';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeSectionProps {
  phone: string;
  onChangePhone(): void;
  onNameRequired(code: string): void;
  onVerified(session: RouteOutput<'verifyCode'>): void;
}

export function CodeSection({
  phone,
  onChangePhone,
  onNameRequired,
  onVerified,
}: CodeSectionProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();

  function submitCode(fullCode: string): void {
    verifyCode.mutate(
      { phone, code: fullCode, language: getLanguage() },
      {
        onSuccess: onVerified,
        onError(error) {
          if (hasErrorCode(error, 'wrong_code')) setCode('');
          if (hasErrorCode(error, 'name_required')) onNameRequired(fullCode);
        },
      },
    );
  }

  function changeCode(typedCode: string): void {
    if (verifyCode.isPending || typedCode === code) return;
    setCode(typedCode);
    if (typedCode.length === CODE_LENGTH) submitCode(typedCode);
  }

  function clearCode(): void {
    setCode('');
    verifyCode.reset();
  }

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {t('account.signIn.codeTitle')}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text tone="secondary">{t('account.signIn.codeSentTo', { phone: formatPhone(phone) })}</Text>
          <Button variant="link" label={t('account.signIn.changePhone')} onPress={onChangePhone} />
        </View>
      </View>
      <CodeInput code={code} onChange={changeCode} />
      <WriteButton
        label={t('common.continue')}
        mutation={verifyCode}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton phone={phone} onResent={clearCode} />
    </>
  );
}
