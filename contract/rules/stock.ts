export interface StockLine {
  productId: string;
  qty: number;
}

interface StockBalance {
  /** On the shelf. */
  quantity: number;
  /** Held for open orders. */
  reserved: number;
}

export function calculateAvailable({ quantity, reserved }: StockBalance): number {
  return Math.max(quantity - reserved, 0);
}

/** How many reserved units are missing from the shelf. Only a stocktake can cause a shortfall. */
export function calculateShortfall({ quantity, reserved }: StockBalance): number {
  return Math.max(reserved - quantity, 0);
}

export function hasCrossedThreshold(
  quantityBefore: number,
  quantityAfter: number,
  lowThreshold: number,
): boolean {
  return quantityBefore > lowThreshold && quantityAfter <= lowThreshold;
}

/** Adds up the lines of each product, keeping the order of first appearance. */
export function mergeStockLines(lines: readonly StockLine[]): StockLine[] {
  const qtyByProductId = new Map<string, number>();
  for (const { productId, qty } of lines) {
    qtyByProductId.set(productId, (qtyByProductId.get(productId) ?? 0) + qty);
  }
  return [...qtyByProductId].map(([productId, qty]) => ({ productId, qty }));
}
