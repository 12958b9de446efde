import { ACCESS } from '@/contract/access';
import type { Transaction } from '@/server/db/database';
import { getBranch } from '../catalog/branches';
import { sendNotification } from '../notifications/send-notification';
import { listBranchUserIds } from '../people/roles';
import { getStockLevel } from './queries';

/** Tells the branch's managers that a product on sale has fallen to its threshold. */
export async function notifyLowStock(tx: Transaction, branchId: string, productId: string): Promise<void> {
  const { name, quantity, isLow } = await getStockLevel(tx, branchId, productId);
  if (!isLow) return;
  const branch = await getBranch(tx, branchId);
  sendNotification(tx, {
    userIds: await listBranchUserIds(tx, branchId, ACCESS.manager),
    kind: 'stock',
    refId: productId,
    branchId,
    texts: {
      vi: { title: 'Sắp hết hàng', body: `${name} · còn ${quantity} · ${branch.name}` },
      en: { title: 'Low stock', body: `${name} · ${quantity} left · ${branch.name}` },
    },
  });
}
