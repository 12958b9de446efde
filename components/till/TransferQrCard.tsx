import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { formatVnd } from '@/contract/rules/money';
import { useTillSettings } from '@/hooks/queries/till';
import { buildVietQrPayload, findBankName } from '@/lib/till/viet-qr';
import { BankAccountRow } from './BankAccountRow';

export function TransferQrCard({
  branchId,
  amountVnd,
}: {
  branchId: string;
  amountVnd: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useTillSettings({ branchId })}>
      {({ bankAccount }) =>
        bankAccount ? (
          <Card className="gap-2 bg-page p-3">
            <View className="flex-row items-center gap-3">
              <View
                accessible
                role="img"
                aria-label={t('till.bank.qrLabel', { amountVnd })}
                className="rounded-xl bg-main p-3"
              >
                <QRCode value={buildVietQrPayload(bankAccount, amountVnd)} size={136} />
              </View>
              <View className="flex-1 gap-0.5">
                <Text variant="section">{formatVnd(amountVnd)}</Text>
                <Text variant="caption">{findBankName(bankAccount.bankBin)}</Text>
                <Text variant="label" selectable>
                  {bankAccount.accountNumber}
                </Text>
                <Text variant="caption">{bankAccount.accountName}</Text>
              </View>
            </View>
            <Text variant="small">{t('till.bank.checkArrival')}</Text>
          </Card>
        ) : (
          <>
            <Notice message={t('till.bank.missing')} />
            <BankAccountRow branchId={branchId} />
          </>
        )
      }
    </QueryView>
  );
}
