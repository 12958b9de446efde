import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { TONE_BACKGROUNDS } from './tone';

/** Tints the list row whose record is open beside it in a `SplitView`. */
export function RowHighlight({
  isSelected,
  children,
}: {
  isSelected: boolean;
  children: ReactNode;
}): ReactElement {
  return <View className={cn('-mx-2 rounded-xl px-2', isSelected && TONE_BACKGROUNDS.link)}>{children}</View>;
}
