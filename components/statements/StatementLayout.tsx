import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { BranchMonth } from '@/contract/routes/payroll';
import type { StatementFigures } from '@/contract/routes/statements';
import { useIsWide } from '@/hooks/useIsWide';
import { cn } from '@/lib/cn';
import { StatementLinesSection } from './StatementLinesSection';

interface StatementLayoutProps {
  period: BranchMonth;
  figures: StatementFigures;
  children: ReactNode;
}

/** Puts a month's lines below `children` on a phone, and beside them on a tablet. */
export function StatementLayout({ period, figures, children }: StatementLayoutProps): ReactElement {
  const isWide = useIsWide();
  const columnClassName = cn('gap-3', isWide && 'flex-1');
  return (
    <View className={cn('gap-3', isWide && 'flex-row')}>
      <View className={columnClassName}>{children}</View>
      <View className={columnClassName}>
        <StatementLinesSection period={period} figures={figures} />
      </View>
    </View>
  );
}
