import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

/** The `subtitle` of a screen whose parameters fix its branch. */
export function BranchName({ branchId }: { branchId: string }): ReactElement {
  const { branches } = useSelectedBranch();
  return (
    <Text variant="label" tone="link">
      {branches.find((branch) => branch.id === branchId)?.name}
    </Text>
  );
}
