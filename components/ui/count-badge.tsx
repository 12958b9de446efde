import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Text } from './text';

/** A count on the corner of an `IconButton`, passed as its child. */
export function CountBadge({ text, className }: { text: string; className?: string }): ReactElement {
  return (
    <View
      className={cn(
        'absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1',
        className,
      )}
    >
      <Text variant="small" tone="main" className="font-semibold" maxFontSizeMultiplier={1}>
        {text}
      </Text>
    </View>
  );
}
