import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ACCESS } from '@/contract/access';
import { useAccess } from '@/hooks/useAccess';
import { useDisclosure } from '@/hooks/useDisclosure';

interface RefundButtonProps {
  label: string;
  branchId: string;
  isRefundable: boolean;
  renderSheet(onClose: () => void): ReactElement;
}

/** Shown to a manager of `branchId`. An open sheet outlasts `isRefundable`, so that it can announce its success. */
export function RefundButton({
  label,
  branchId,
  isRefundable,
  renderSheet,
}: RefundButtonProps): ReactElement {
  const { hasAccess } = useAccess();
  const sheet = useDisclosure();
  return (
    <>
      {isRefundable && hasAccess(ACCESS.manager, branchId) && (
        <Button variant="danger" icon={Undo2} label={label} onPress={sheet.open} />
      )}
      {sheet.isOpen && renderSheet(sheet.close)}
    </>
  );
}
