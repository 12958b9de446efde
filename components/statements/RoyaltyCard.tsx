import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import type { Statement } from '@/contract/routes/statements';
import { formatVnd } from '@/contract/rules/money';
import { getRoyaltyDue } from '@/contract/rules/statements';
import { toLocalDate } from '@/contract/rules/time';
import { useSetRoyaltyReceived } from '@/hooks/queries/statements';
import { RoyaltyStatusPill } from './RoyaltyStatusPill';

/** The month's royalty and its receipt, which head office marks. */
export function RoyaltyCard({
  statement,
  isAdmin,
}: {
  statement: Statement;
  isAdmin: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const setReceived = useSetRoyaltyReceived();
  const { id, royaltyVnd, royaltyReceivedVnd, royaltyReceivedAt } = statement;
  if (royaltyVnd === 0 && royaltyReceivedVnd === 0) return null;

  const isSettled = getRoyaltyDue(statement) === 0;
  const settleLabel = t(
    royaltyReceivedVnd > 0 ? 'statements.markDifferenceSettled' : 'statements.markReceived',
  );
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption">{t('finance.categories.royalty')}</Text>
          <Text variant="section">{formatVnd(royaltyVnd)}</Text>
        </View>
        <RoyaltyStatusPill royalty={statement} />
      </View>
      {royaltyReceivedAt !== null && (
        <Text variant="caption">
          {t('statements.receivedOn', {
            amountVnd: royaltyReceivedVnd,
            date: toLocalDate(royaltyReceivedAt),
          })}
        </Text>
      )}
      {isAdmin && (
        <WriteButton
          variant={isSettled ? 'outline' : 'success'}
          icon={isSettled ? undefined : Check}
          label={isSettled ? t('statements.markNotReceived') : settleLabel}
          mutation={setReceived}
          onPress={() => setReceived.mutate({ id, isReceived: !isSettled })}
        />
      )}
    </Card>
  );
}
