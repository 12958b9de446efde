import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { Text } from '@/components/ui/text';
import { CODE_LENGTH } from '@/contract/rules/sign-in';
import { cn } from '@/lib/cn';

const CODE_MASK = Array.from({ length: CODE_LENGTH }, () => /\d/);

// iOS sends no touches to a view whose opacity is 0.01 or less.
const INVISIBLE_INPUT_STYLE = [
  StyleSheet.absoluteFill,
  { opacity: 0.02, color: 'transparent', fontSize: 16 },
];

/** Boxes drawn under one real input, so that SMS autofill and paste work. */
export function CodeInput({ code, onChange }: { code: string; onChange(code: string): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {CODE_MASK.map((_, index) => (
          <View
            key={index}
            className={cn(
              'min-h-[60px] flex-1 items-center justify-center rounded-xl border border-input bg-card',
              index === code.length && 'border-2 border-feature',
            )}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <MaskInput
        aria-label={t('account.signIn.code')}
        value={code}
        onChangeText={(masked) => onChange(masked)}
        mask={CODE_MASK}
        placeholder=""
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={INVISIBLE_INPUT_STYLE}
      />
    </View>
  );
}
