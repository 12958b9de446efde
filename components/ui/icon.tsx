import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, COLORS, type Tone } from '@/constants/theme';
import { cn } from '@/lib/cn';
import { TONE_BACKGROUNDS } from './tone';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'main', size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={COLORS[color]} size={size} />
    </View>
  );
}

/** An icon on a tinted square, as at the start of a row. */
export function IconBadge({ icon, tone = 'link' }: { icon: LucideIcon; tone?: Tone }): ReactElement {
  return (
    <View className={cn('h-11 w-11 items-center justify-center rounded-xl', TONE_BACKGROUNDS[tone])}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}
