import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/pill';
import type { Statement } from '@/contract/routes/statements';
import { getRoyaltyDue } from '@/contract/rules/statements';

type Royalty = Pick<Statement, 'royaltyVnd' | 'royaltyReceivedVnd'>;

const TONES = { due: 'warning', overpaid: 'progress', received: 'positive', none: 'muted' } as const;

function getRoyaltyStatus(royalty: Royalty): keyof typeof TONES {
  const dueVnd = getRoyaltyDue(royalty);
  if (dueVnd > 0) return 'due';
  if (dueVnd < 0) return 'overpaid';
  return royalty.royaltyVnd > 0 ? 'received' : 'none';
}

export function RoyaltyStatusPill({ royalty }: { royalty: Royalty }): ReactElement {
  const { t } = useTranslation();
  const status = getRoyaltyStatus(royalty);
  return <Pill label={t(`statements.royaltyStatuses.${status}`)} tone={TONES[status]} />;
}
