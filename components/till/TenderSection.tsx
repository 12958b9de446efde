import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { InlineError, Notice } from '@/components/ui/notice';
import { IntegerInput, type NumericInputProps } from '@/components/ui/numeric-inputs';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Text } from '@/components/ui/text';
import { groupDigits } from '@/contract/rules/money';
import { listCashSuggestions, TENDER_METHODS } from '@/contract/rules/till';
import { calculateTenderAmounts, type TenderInput } from '@/lib/till/tender';
import { AmountRow } from './AmountRow';
import { TransferQrCard } from './TransferQrCard';

const TENDER_MODES = [...TENDER_METHODS, 'split'] as const;

function AmountInputRow(props: NumericInputProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Text tone="secondary" className="flex-1">
        {props.label}
      </Text>
      <IntegerInput suffix="₫" className="w-1/2" style={{ textAlign: 'right' }} {...props} />
    </View>
  );
}

interface CashSectionProps {
  dueVnd: number;
  receivedVnd: number | null;
  changeVnd: number;
  onReceivedChange(receivedVnd: number | null): void;
}

function CashSection({ dueVnd, receivedVnd, changeVnd, onReceivedChange }: CashSectionProps): ReactElement {
  const { t } = useTranslation();
  const isShort = changeVnd < 0;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {listCashSuggestions(dueVnd).map((amountVnd) => (
          <Chip
            key={amountVnd}
            label={groupDigits(amountVnd)}
            isSelected={amountVnd === (receivedVnd ?? dueVnd)}
            onPress={() => onReceivedChange(amountVnd === dueVnd ? null : amountVnd)}
            className="grow px-1"
          />
        ))}
      </View>
      <AmountInputRow
        label={t('till.cashReceived')}
        placeholder={groupDigits(dueVnd)}
        value={receivedVnd}
        onChange={onReceivedChange}
        isInvalid={isShort}
      />
      <AmountRow
        label={t(isShort ? 'till.short' : 'till.change')}
        amountVnd={Math.abs(changeVnd)}
        variant="section"
        tone={isShort ? 'negative' : 'positive'}
      />
    </>
  );
}

interface TenderSectionProps {
  branchId: string;
  totalVnd: number;
  tender: TenderInput;
  onChange(tender: TenderInput): void;
}

/** How the total is paid. In a split, cash takes whatever the transfer and the card leave. */
export function TenderSection({ branchId, totalVnd, tender, onChange }: TenderSectionProps): ReactElement {
  const { t } = useTranslation();
  const { amountsVnd, changeVnd } = calculateTenderAmounts(totalVnd, tender);
  const { cash, transfer, terminal } = amountsVnd;
  return (
    <>
      <SegmentedTabs
        options={TENDER_MODES.map((mode) => ({ value: mode, label: t(`till.methods.${mode}`) }))}
        value={tender.mode}
        onChange={(mode) => onChange({ ...tender, mode, cashReceivedVnd: null })}
      />
      {tender.mode === 'split' && (
        <>
          <AmountInputRow
            label={t('till.methods.transfer')}
            value={tender.splitTransferVnd}
            onChange={(splitTransferVnd) => onChange({ ...tender, splitTransferVnd })}
          />
          <AmountInputRow
            label={t('till.methods.terminal')}
            value={tender.splitTerminalVnd}
            onChange={(splitTerminalVnd) => onChange({ ...tender, splitTerminalVnd })}
          />
          {cash < 0 ? (
            <InlineError message={t('till.splitExceedsTotal', { excessVnd: -cash })} />
          ) : (
            <AmountRow label={t('till.restInCash')} amountVnd={cash} />
          )}
        </>
      )}
      {cash > 0 && (
        <CashSection
          dueVnd={cash}
          receivedVnd={tender.cashReceivedVnd}
          changeVnd={changeVnd}
          onReceivedChange={(cashReceivedVnd) => onChange({ ...tender, cashReceivedVnd })}
        />
      )}
      {cash >= 0 && transfer > 0 && <TransferQrCard branchId={branchId} amountVnd={transfer} />}
      {cash >= 0 && terminal > 0 && (
        <Notice tone="link" message={t('till.terminalHint', { amountVnd: terminal })} />
      )}
    </>
  );
}
