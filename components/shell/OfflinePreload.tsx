import { useMyAddresses } from '@/hooks/queries/addresses';
import { useMySchedule } from '@/hooks/queries/appointments';
import { useBranches } from '@/hooks/queries/catalog';
import { useMyPayslips } from '@/hooks/queries/payslips';
import { useMyPointEntries } from '@/hooks/queries/points';
import { useProducts } from '@/hooks/queries/products';
import { useToday } from '@/hooks/useNow';

// These load what a role's other tabs show, so that a tab never opened online still works offline.

export function CustomerOfflinePreload(): null {
  useBranches({});
  useProducts({});
  useMyPointEntries({});
  // Checkout needs the addresses before it can make its own two requests.
  useMyAddresses({});
  return null;
}

export function EmployeeOfflinePreload(): null {
  const today = useToday();
  useMySchedule({ from: today, to: today });
  useMyPayslips({});
  return null;
}
