import type { Order } from '@/contract/routes/orders';
import type { MoveSource } from '../stock/ledger';

export function toPointSource(order: Order): Record<'customerId' | 'branchId' | 'refId' | 'note', string> {
  return { customerId: order.customerId, branchId: order.branchId, refId: order.id, note: order.code };
}

export function toMoveSource(order: Order, byUserId: string | null): MoveSource {
  return { branchId: order.branchId, refId: order.id, note: order.code, byUserId };
}
