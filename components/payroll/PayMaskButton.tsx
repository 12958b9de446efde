import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { togglePayMask, usePayMaskStore } from '@/stores/usePayMaskStore';

export function maskAmount(amountText: string, isMasked: boolean): string {
  return isMasked ? '••••••' : amountText;
}

export function PayMaskButton(): ReactElement {
  const { t } = useTranslation();
  const isMasked = usePayMaskStore((state) => state.isMasked);
  return (
    <IconButton
      icon={isMasked ? Eye : EyeOff}
      label={t(isMasked ? 'payroll.showAmounts' : 'payroll.hideAmounts')}
      onPress={togglePayMask}
    />
  );
}
