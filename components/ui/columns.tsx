import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { cn } from '@/lib/cn';

/** Puts its children side by side on a tablet, and stacks them on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  return (
    <View className={cn('gap-3', isWide && 'flex-row items-start')}>
      {Children.map(Children.toArray(children), (column) => (
        <View className={cn('gap-3', isWide && 'flex-1')}>{column}</View>
      ))}
    </View>
  );
}
