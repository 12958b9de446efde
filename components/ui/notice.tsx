import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Text } from './text';
import { TONE_BACKGROUNDS } from './tone';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Notice({ message, tone = 'warning', icon }: NoticeProps): ReactElement {
  const isAlert = tone === 'warning' || tone === 'negative';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={cn('flex-row items-center gap-3 rounded-xl p-3', TONE_BACKGROUNDS[tone])}
    >
      <Icon icon={icon ?? (isAlert ? TriangleAlert : Info)} color={tone} size={18} />
      <Text variant="caption" tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export function InlineError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} color="negative" size={16} />
      <Text variant="caption" tone="negative" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
