import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ValueRow } from '@/components/ui/list-row';
import { ACCESS } from '@/contract/access';
import type { CustomerProfile } from '@/contract/routes/customers';
import { formatDate } from '@/contract/rules/time';
import { useAccess } from '@/hooks/useAccess';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatPhone } from '@/lib/format';
import { AdjustPointsSheet } from './AdjustPointsSheet';
import { ChangePhoneSheet } from './ChangePhoneSheet';
import { CustomerSummaryRow } from './CustomerHeaderSection';

export function CustomerProfileCard({ customer }: { customer: CustomerProfile }): ReactElement {
  const { t } = useTranslation();
  const { hasAccess } = useAccess();
  const pointsSheet = useDisclosure();
  const phoneSheet = useDisclosure();
  return (
    <>
      <RowGroup>
        <CustomerSummaryRow customer={customer} />
        <ValueRow label={t('account.signIn.phone')} value={formatPhone(customer.phone)} />
        {customer.birthday ? (
          <ValueRow label={t('account.birthday')} value={formatDate(customer.birthday)} />
        ) : null}
        <ValueRow label={t('booking.memberCode')} value={customer.memberCode} />
      </RowGroup>
      {hasAccess(ACCESS.manager) && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="outline"
            label={t('customers.adjustPoints')}
            onPress={pointsSheet.open}
            className="grow"
          />
          {customer.canChangePhone && (
            <Button
              variant="outline"
              label={t('customers.changePhone')}
              onPress={phoneSheet.open}
              className="grow"
            />
          )}
        </View>
      )}
      {pointsSheet.isOpen && <AdjustPointsSheet customerId={customer.id} onClose={pointsSheet.close} />}
      {phoneSheet.isOpen && <ChangePhoneSheet customer={customer} onClose={phoneSheet.close} />}
    </>
  );
}
