import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { formatSignedCount } from '@/lib/format';

export function getChangeTone(delta: number): Tone {
  if (delta === 0) return 'muted';
  return delta > 0 ? 'positive' : 'negative';
}

export function QuantityChange({ delta }: { delta: number }): ReactElement {
  return (
    <Text variant="strong" tone={getChangeTone(delta)}>
      {formatSignedCount(delta)}
    </Text>
  );
}
