import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressSheet } from '@/components/addresses/AddressSheet';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { OptionCard, Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import type { Address } from '@/contract/routes/addresses';
import { FULFILMENTS } from '@/contract/rules/order-status';
import type { Checkout } from '@/hooks/useCheckout';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatPhone, joinDetails, joinLines } from '@/lib/format';

interface CheckoutFulfilmentSectionProps {
  checkout: Checkout;
  addresses: readonly Address[];
}

export function CheckoutFulfilmentSection({
  checkout: { choices, updateChoices, options },
  addresses,
}: CheckoutFulfilmentSectionProps): ReactElement {
  const { t } = useTranslation();
  const addressSheet = useDisclosure();
  const branches = options.data?.branches ?? [];
  const selectedBranch = branches.find((branch) => branch.id === choices.branchId);
  // A new address gets a new proposal.
  const selectAddress = (address: Address): void =>
    updateChoices({ addressId: address.id, branchId: undefined });

  return (
    <>
      <SegmentedTabs
        options={FULFILMENTS.map((value) => ({ value, label: t(`shop.fulfilments.${value}`) }))}
        value={choices.fulfilment}
        onChange={(fulfilment) => updateChoices({ fulfilment })}
      />
      {choices.fulfilment === 'delivery' && (
        <Section title={t('shop.checkout.deliverTo')}>
          {addresses.map((address) => (
            <OptionCard
              key={address.id}
              label={address.recipientName}
              description={joinLines(formatPhone(address.recipientPhone), address.addressText)}
              isSelected={address.id === choices.addressId}
              onPress={() => selectAddress(address)}
            />
          ))}
          <Button
            variant={addresses.length > 0 ? 'outline' : 'primary'}
            icon={Plus}
            label={t('shop.addresses.add')}
            onPress={addressSheet.open}
          />
        </Section>
      )}
      <Section title={t(`shop.checkout.branch.${choices.fulfilment}`)}>
        <Select
          icon={Store}
          label={t('common.branch.label')}
          options={branches.map((branch) => ({
            value: branch.id,
            label: branch.name,
            description: joinDetails(
              branch.city,
              t(branch.hasAllProducts ? 'shop.checkout.inStock' : 'shop.checkout.notInStock'),
            ),
          }))}
          value={choices.branchId}
          onChange={(branchId) => updateChoices({ branchId })}
        />
        {selectedBranch && (
          <Text variant="caption">{joinDetails(selectedBranch.addressText, selectedBranch.city)}</Text>
        )}
      </Section>
      {addressSheet.isOpen && <AddressSheet onCreated={selectAddress} onClose={addressSheet.close} />}
    </>
  );
}
