import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Customer } from '@/contract/routes/customers';
import { normalizeMemberCode } from '@/contract/rules/member-code';
import { useCustomers } from '@/hooks/queries/customers';
import { useServeCustomer } from '@/hooks/useServeCustomer';
import { describeError } from '@/lib/api/errors';
import { QrCameraSection } from './QrCameraSection';

interface ScanSheetProps {
  branchId: string;
  /** The caller unmounts the sheet. */
  onSelect(customer: Customer): void;
  onTypeInstead(): void;
  onClose(): void;
}

/** Finds the customer whose member code the camera sees. */
export function ScanSheet({ branchId, onSelect, onTypeInstead, onClose }: ScanSheetProps): ReactElement {
  const { t } = useTranslation();
  const [scannedText, setScannedText] = useState('');
  const memberCode = normalizeMemberCode(scannedText);
  const search = useCustomers(memberCode ? { branchId, q: memberCode } : null);
  const { serveCustomer, error: serveError } = useServeCustomer(branchId, onSelect);

  const matches = search.isPlaceholderData ? undefined : search.data;
  const customer = matches?.length === 1 ? matches[0] : undefined;
  const serveScannedCustomer = useEffectEvent(() => {
    if (customer) serveCustomer(customer);
  });
  useEffect(() => serveScannedCustomer(), [customer?.id]);

  const isUnknownCode = memberCode ? matches !== undefined && !customer : scannedText !== '';
  const error = search.error ?? serveError;
  return (
    <Sheet title={t('desk.scan.title')} onClose={onClose}>
      <QrCameraSection onScan={setScannedText} />
      <Text variant="caption" className="text-center">
        {t('desk.scan.hint')}
      </Text>
      {isUnknownCode && <InlineError message={t('desk.scan.unknownCode')} />}
      {search.isPaused && <InlineError message={t('common.offline.writeDisabled')} />}
      {error && <InlineError message={describeError(error)} />}
      <Button variant="outline" icon={Keyboard} label={t('desk.scan.typeInstead')} onPress={onTypeInstead} />
    </Sheet>
  );
}
