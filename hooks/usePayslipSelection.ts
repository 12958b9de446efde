import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Payslip } from '@/contract/routes/payroll';
import { useIsWide } from './useIsWide';

interface PayslipSelection {
  /** The payslip beside the list on a tablet: the first until another is opened. Undefined on a phone. */
  selectedPayslip: Payslip | undefined;
  openPayslip(id: string): void;
}

export function usePayslipSelection(payslips: readonly Payslip[] = []): PayslipSelection {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [openedId, setOpenedId] = useState<string>();
  if (!isWide)
    return { selectedPayslip: undefined, openPayslip: (id) => navigation.navigate('Payslip', { id }) };
  const selectedPayslip = payslips.find(({ id }) => id === openedId) ?? payslips[0];
  return { selectedPayslip, openPayslip: setOpenedId };
}
