import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useBranchName } from '@/hooks/useBranchName';
import { BranchSwitcher } from './BranchSwitcher';

/** The `subtitle` of a screen that a link can fix to one branch: that branch's name, otherwise the switcher. */
export function BranchSubtitle({ fixedBranchId }: { fixedBranchId: string | undefined }): ReactElement {
  const branchName = useBranchName(fixedBranchId);
  if (!fixedBranchId) return <BranchSwitcher allowsAll />;
  return (
    <Text variant="label" tone="link">
      {branchName}
    </Text>
  );
}
