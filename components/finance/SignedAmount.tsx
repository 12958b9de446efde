import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import type { FinanceKind } from '@/contract/routes/finance';
import { toProfitVnd } from '@/contract/rules/finance';
import { cn } from '@/lib/cn';
import { formatSignedVnd } from '@/lib/format';

interface SignedAmountProps {
  entry: { kind: FinanceKind; amountVnd: number; isReversed?: boolean };
}

/** An amount as its effect on profit, struck through once reversed. */
export function SignedAmount({ entry }: SignedAmountProps): ReactElement {
  const profitVnd = toProfitVnd(entry);
  return (
    <Text
      variant="label"
      tone={profitVnd > 0 ? 'positive' : 'main'}
      className={cn(entry.isReversed && 'text-muted line-through')}
    >
      {formatSignedVnd(profitVnd)}
    </Text>
  );
}
