import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getShortName } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/select';
import { useCustomer } from '@/hooks/queries/customers';
import { useTillSettings } from '@/hooks/queries/till';
import { useAccess } from '@/hooks/useAccess';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { BillDraftProps } from '@/lib/till/bill-draft';

/** The choices that apply to a bill's products only: who sold them, and whether points pay for them. */
export function ProductOptionsSection({
  branchId,
  customerId,
  draft,
  onDraftChange,
}: BillDraftProps & { branchId: string; customerId: string }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const sellerSheet = useDisclosure();
  const pointsBalance = useCustomer({ id: customerId }).data?.pointsBalance ?? 0;
  const sellers = useTillSettings({ branchId }).data?.sellers ?? [];
  const seller = sellers.find(({ id }) => id === (draft.sellerId ?? userId));

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1.5">
      <Button
        variant="link"
        label={seller ? t('till.soldBy', { name: getShortName(seller.name) }) : t('till.chooseSeller')}
        onPress={sellerSheet.open}
      />
      {pointsBalance > 0 && (
        <Chip
          role="checkbox"
          label={t('till.usePoints')}
          isSelected={draft.usePoints}
          onPress={() => onDraftChange({ ...draft, usePoints: !draft.usePoints })}
        />
      )}
      {sellerSheet.isOpen && (
        <OptionSheet
          label={t('till.chooseSeller')}
          options={sellers.map(({ id, name, title }) => ({ value: id, label: name, description: title }))}
          value={seller?.id}
          onChange={(sellerId) => onDraftChange({ ...draft, sellerId })}
          onClose={sellerSheet.close}
        />
      )}
    </View>
  );
}
