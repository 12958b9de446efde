import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={cn('gap-3 rounded-2xl border border-outline bg-card p-4', className)} {...props} />;
}

/** A card of a few rows with dividers between them. A long list is a `PagedList`. */
export function RowGroup({ children, className }: { children: ReactNode; className?: string }): ReactElement {
  return (
    <Card className={cn('gap-0 py-1', className)}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={cn(index > 0 && 'border-t border-divider')}>{row}</View>
      ))}
    </Card>
  );
}
