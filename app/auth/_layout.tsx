import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useAdapters } from '@/lib/adapters';
import { createQueryClient } from '@/lib/query/query-client';
import { SignInScreen } from './sign-in';

export function AuthLayout(): ReactElement {
  const { crashReporter } = useAdapters();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  return (
    <QueryClientProvider client={queryClient}>
      <SignInScreen />
    </QueryClientProvider>
  );
}
