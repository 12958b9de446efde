import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CodeSection } from '@/components/auth/CodeSection';
import { NameSection } from '@/components/auth/NameSection';
import { PhoneSection } from '@/components/auth/PhoneSection';
import { LotusLogo } from '@/components/ui/lotus-logo';
import { Text } from '@/components/ui/text';
import type { RouteOutput } from '@/contract/routes';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { listHomeRoles } from '@/lib/navigation';
import { useSessionStore } from '@/stores/useSessionStore';

type Step = { name: 'phone' | 'code'; phone: string } | { name: 'name'; phone: string; code: string };

function startSession({ token, user, roles }: RouteOutput<'verifyCode'>): void {
  useSessionStore.getState().startSession({ token, userId: user.id }, listHomeRoles(roles)[0] ?? 'customer');
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ name: 'phone', phone: '' });
  const { phone } = step;
  const restart = (): void => setStep({ name: 'phone', phone });
  useAndroidBack(restart, step.name !== 'phone');

  return (
    <SafeAreaView style={{ flex: 1 }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="w-full max-w-md gap-4 self-center p-4">
            <View className="items-center gap-1 pb-8 pt-14">
              <LotusLogo width={104} />
              <Text variant="hero">{t('common.appName')}</Text>
            </View>
            {step.name === 'phone' && (
              <PhoneSection
                initialPhone={phone}
                onCodeSent={(sentTo) => setStep({ name: 'code', phone: sentTo })}
              />
            )}
            {step.name === 'code' && (
              <CodeSection
                phone={phone}
                onChangePhone={restart}
                onNameRequired={(code) => setStep({ name: 'name', phone, code })}
                onVerified={startSession}
              />
            )}
            {step.name === 'name' && (
              <NameSection phone={phone} code={step.code} onRestart={restart} onVerified={startSession} />
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
