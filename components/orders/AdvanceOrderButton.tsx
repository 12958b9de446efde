import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { WriteButton } from '@/components/ui/write-button';
import type { Order } from '@/contract/routes/orders';
import { checkOrderTransition, listRemainingSteps } from '@/contract/rules/order-status';
import { useSetOrderStatus } from '@/hooks/queries/orders';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinDetails } from '@/lib/format';
import { showSuccess } from '@/lib/toast';

/** The desk's next step on an open order. `done` posts money and points, so it asks first. */
export function AdvanceOrderButton({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const setStatus = useSetOrderStatus();
  const [status] = listRemainingSteps(order);
  if (!status) return null;

  const label = t(`shop.actions.${status}`);
  const announceStatus = (): void => {
    dialog.close();
    showSuccess(joinDetails(order.code, t(`shop.statuses.${status}`)));
  };
  const advanceOrder = (): void => setStatus.mutate({ id: order.id, status }, { onSuccess: announceStatus });

  if (status !== 'done') {
    const isRefused = checkOrderTransition(order, status, 'desk') !== null;
    return <WriteButton label={label} isDisabled={isRefused} mutation={setStatus} onPress={advanceOrder} />;
  }
  return (
    <>
      <WriteButton variant="success" label={label} onPress={dialog.open} />
      {dialog.isOpen && (
        <ConfirmDialog
          variant="success"
          title={t('shop.order.completeTitle', { code: order.code })}
          description={t(`shop.order.completeDescription.${order.payMethod}`, { totalVnd: order.totalVnd })}
          confirmLabel={t('common.confirm')}
          mutation={setStatus}
          onConfirm={advanceOrder}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
