import type { ReactElement, ReactNode } from 'react';
import { Columns } from '@/components/ui/columns';
import type { BranchMonth } from '@/contract/routes/payroll';
import type { StatementFigures } from '@/contract/routes/statements';
import { StatementLinesSection } from './StatementLinesSection';

interface StatementLayoutProps {
  period: BranchMonth;
  figures: StatementFigures;
  children: ReactNode;
}

/** Puts a month's lines below `children` on a phone, and beside them on a tablet. */
export function StatementLayout({ period, figures, children }: StatementLayoutProps): ReactElement {
  return (
    <Columns>
      <>{children}</>
      <StatementLinesSection period={period} figures={figures} />
    </Columns>
  );
}
