import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressCard } from '@/components/addresses/AddressCard';
import { AddressSheet } from '@/components/addresses/AddressSheet';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { WriteButton } from '@/components/ui/write-button';
import { useMyAddresses } from '@/hooks/queries/addresses';
import { useDisclosure } from '@/hooks/useDisclosure';

export function AddressesScreen(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <Screen
      title={t('account.links.Addresses')}
      footer={<WriteButton icon={Plus} label={t('shop.addresses.add')} onPress={sheet.open} />}
    >
      <QueryView
        query={useMyAddresses({})}
        empty={{ icon: MapPin, title: t('shop.addresses.none'), description: t('shop.addresses.noneHint') }}
      >
        {(addresses) => addresses.map((address) => <AddressCard key={address.id} address={address} />)}
      </QueryView>
      {sheet.isOpen && <AddressSheet onClose={sheet.close} />}
    </Screen>
  );
}
