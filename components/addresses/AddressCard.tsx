import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import type { Address } from '@/contract/routes/addresses';
import { useDeleteAddress } from '@/hooks/queries/addresses';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatPhone, joinLines } from '@/lib/format';
import { AddressSheet } from './AddressSheet';

export function AddressCard({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation();
  const editSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const deleteAddress = useDeleteAddress();
  return (
    <Card className="gap-0 pt-1">
      <ListRow
        icon={MapPin}
        title={address.recipientName}
        subtitle={joinLines(formatPhone(address.recipientPhone), address.addressText)}
      />
      <View className="flex-row gap-3">
        <Button variant="outline" label={t('common.edit')} onPress={editSheet.open} className="flex-1" />
        <Button variant="danger" label={t('common.delete')} onPress={deleteDialog.open} className="flex-1" />
      </View>
      {editSheet.isOpen && <AddressSheet address={address} onClose={editSheet.close} />}
      {deleteDialog.isOpen && (
        <ConfirmDialog
          title={t('shop.addresses.deleteTitle')}
          description={address.addressText}
          confirmLabel={t('shop.addresses.delete')}
          mutation={deleteAddress}
          onConfirm={() => deleteAddress.mutate({ id: address.id }, { onSuccess: deleteDialog.close })}
          onClose={deleteDialog.close}
        />
      )}
    </Card>
  );
}
