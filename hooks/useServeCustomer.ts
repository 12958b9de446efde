import type { Customer } from '@/contract/routes/customers';
import { useCreateCustomer } from './queries/customers';

/** Calls `onReady` with a search result, first adding someone from elsewhere in the chain to the branch's list. */
export function useServeCustomer(
  branchId: string,
  onReady: (customer: Customer) => void,
): { serveCustomer(customer: Customer): void; error: Error | null } {
  const createCustomer = useCreateCustomer();
  return {
    error: createCustomer.error,
    serveCustomer(customer) {
      if (customer.isListed) onReady(customer);
      else
        createCustomer.mutate(
          { branchId, phone: customer.phone, name: customer.name },
          { onSuccess: (added) => onReady(added) },
        );
    },
  };
}
