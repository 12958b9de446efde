import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';

/** A list with `detail` beside it on a tablet. A phone shows the list alone and opens the detail as a screen. */
export function SplitView({ detail, children }: { detail: ReactNode; children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{children}</View>
      {isWide && <View className="w-2/5 min-w-[360px] border-l border-divider">{detail}</View>}
    </View>
  );
}
