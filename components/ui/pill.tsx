import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { cn } from '@/lib/cn';
import { Text } from './text';
import { TONE_BACKGROUNDS } from './tone';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View className={cn('rounded-full px-2.5 py-1', TONE_BACKGROUNDS[tone])}>
      <Text variant="small" tone={tone} className="font-semibold">
        {label}
      </Text>
    </View>
  );
}
