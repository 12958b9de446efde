import { useNavigation } from '@react-navigation/native';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { IsInSheetContext } from '@/components/ui/sheet';
import type { CustomerProfile } from '@/contract/routes/customers';
import { useCustomer } from '@/hooks/queries/customers';
import { joinDetails } from '@/lib/format';

const SHOWN_NOTE_COUNT = 3;

export function CustomerSummaryRow({
  customer,
  onPress,
}: {
  customer: CustomerProfile;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { name, avatarUrl, tier, pointsBalance, visitCount } = customer;
  return (
    <ListRow
      leading={<Avatar name={name} url={avatarUrl} />}
      title={name}
      subtitle={joinDetails(
        t(`points.tiers.${tier}`),
        t('common.points', { count: pointsBalance }),
        t('customers.visitCount', { count: visitCount }),
      )}
      onPress={onPress}
    />
  );
}

/** Who is being served, with the branch's latest notes. Outside a sheet it opens the profile. */
export function CustomerHeaderSection({ customerId }: { customerId: string }): ReactElement {
  const navigation = useNavigation();
  const isInSheet = useContext(IsInSheetContext);
  const openProfile = (): void => navigation.navigate('Customer', { id: customerId });
  return (
    <QueryView query={useCustomer({ id: customerId })}>
      {(customer) => (
        <View className="gap-2">
          <CustomerSummaryRow customer={customer} onPress={isInSheet ? undefined : openProfile} />
          {customer.notes.slice(0, SHOWN_NOTE_COUNT).map((note) => (
            <Notice key={note.id} icon={StickyNote} message={note.text} />
          ))}
        </View>
      )}
    </QueryView>
  );
}
