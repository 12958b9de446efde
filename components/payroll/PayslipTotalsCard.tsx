import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/card';
import { ValueRow } from '@/components/ui/list-row';
import type { TextProps } from '@/components/ui/text';
import type { Payslip, PayslipLine } from '@/contract/routes/payroll';
import { formatVnd } from '@/contract/rules/money';
import { PAYSLIP_LINE_KINDS, type PayslipLineKind } from '@/contract/rules/payroll';
import { formatSignedVnd } from '@/lib/format';
import { maskAmount } from './PayMaskButton';
import { PayslipLineRow } from './PayslipLineRow';

interface PayslipTotalsCardProps {
  payslip: Payslip;
  isMasked: boolean;
}

function formatTotal(kind: PayslipLineKind, totalVnd: number): { text: string; tone: TextProps['tone'] } {
  if (kind === 'base' || totalVnd === 0) return { text: formatVnd(totalVnd), tone: 'main' };
  const signedVnd = kind === 'deduction' ? -totalVnd : totalVnd;
  return { text: formatSignedVnd(signedVnd), tone: signedVnd > 0 ? 'positive' : 'negative' };
}

function TotalRow({
  payslip,
  kind,
  isMasked,
}: PayslipTotalsCardProps & { kind: PayslipLineKind }): ReactElement {
  const { t } = useTranslation();
  const { text, tone } = formatTotal(kind, payslip[`${kind}Vnd`]);
  const lines = payslip.lines.filter((line) => line.kind === kind);
  const isDeletable = (line: PayslipLine): boolean => payslip.status === 'draft' && line.source === 'manual';
  const hasDetails = (line: PayslipLine): boolean =>
    line.label !== null || line.source === 'unpaid_leave' || line.days !== line.workingDays;
  const showsLines = lines.length > 1 || lines.some(hasDetails) || lines.some(isDeletable);

  return (
    <>
      <ValueRow label={t(`payroll.kinds.${kind}`)} value={maskAmount(text, isMasked)} tone={tone} />
      {showsLines && (
        <View className="-mt-2 pb-2">
          {lines.map((line) => (
            <PayslipLineRow
              key={line.id}
              payslipId={payslip.id}
              line={line}
              isDeletable={isDeletable(line)}
              isMasked={isMasked}
            />
          ))}
        </View>
      )}
    </>
  );
}

/** The four totals, each above the lines that it sums. */
export function PayslipTotalsCard(props: PayslipTotalsCardProps): ReactElement {
  return (
    <RowGroup>
      {PAYSLIP_LINE_KINDS.map((kind) => (
        <TotalRow key={kind} kind={kind} {...props} />
      ))}
    </RowGroup>
  );
}
