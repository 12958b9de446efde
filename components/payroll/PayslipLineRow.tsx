import type { TFunction } from 'i18next';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import { Text } from '@/components/ui/text';
import type { PayslipLine } from '@/contract/routes/payroll';
import { formatVnd } from '@/contract/rules/money';
import { useDeletePayslipLine } from '@/hooks/queries/payslips';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinDetails } from '@/lib/format';
import { maskAmount } from './PayMaskButton';

function describeLine({ source, label, days, workingDays }: PayslipLine, t: TFunction): string {
  return label ?? t(`payroll.lineSources.${source}`, { days, workingDays });
}

function DeleteLineButton({ payslipId, line }: { payslipId: string; line: PayslipLine }): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const deleteLine = useDeletePayslipLine();
  const label = describeLine(line, t);
  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('payroll.deleteLine', { label })}
        onPress={dialog.open}
        className="-ml-3 -mr-2"
      />
      {dialog.isOpen && (
        <MutationDialog
          title={t('payroll.deleteLineTitle')}
          description={joinDetails(label, formatVnd(line.amountVnd))}
          confirmLabel={t('common.delete')}
          mutation={deleteLine}
          input={{ id: payslipId, lineId: line.id }}
          successMessage={t('common.saved')}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

interface PayslipLineRowProps {
  payslipId: string;
  line: PayslipLine;
  isDeletable: boolean;
  isMasked: boolean;
}

export function PayslipLineRow({
  payslipId,
  line,
  isDeletable,
  isMasked,
}: PayslipLineRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      {isDeletable && <DeleteLineButton payslipId={payslipId} line={line} />}
      <Text variant="caption" className="flex-1 py-1">
        {describeLine(line, t)}
      </Text>
      <Text variant="caption" tone="secondary">
        {maskAmount(formatVnd(line.amountVnd), isMasked)}
      </Text>
    </View>
  );
}
