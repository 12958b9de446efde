import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { MutationDialog } from '@/components/ui/mutation-dialog';
import type { Order } from '@/contract/routes/orders';
import { checkOrderTransition, type OrderActor } from '@/contract/rules/order-status';
import { useSetOrderStatus } from '@/hooks/queries/orders';
import { useDisclosure } from '@/hooks/useDisclosure';

/** Renders nothing when `actor` cannot cancel the order. */
export function CancelOrderButton({
  order,
  actor,
}: {
  order: Order;
  actor: OrderActor;
}): ReactElement | null {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const setStatus = useSetOrderStatus();
  if (checkOrderTransition(order, 'cancelled', actor)) return null;

  return (
    <>
      <Button variant="danger" label={t('shop.order.cancel')} onPress={dialog.open} />
      {dialog.isOpen && (
        <MutationDialog
          title={t('shop.order.cancelTitle', { code: order.code })}
          description={t(
            order.status === 'shipped'
              ? 'shop.order.cancelShippedDescription'
              : 'shop.order.cancelDescription',
          )}
          confirmLabel={t('shop.order.cancel')}
          cancelLabel={t('shop.order.keep')}
          mutation={setStatus}
          input={{ id: order.id, status: 'cancelled' }}
          successMessage={t('shop.events.cancelled')}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
