import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { LIMITS } from '@/contract/limits';
import { getProductQuantity } from '@/contract/rules/order-totals';
import { mergeStockLines, type StockLine } from '@/contract/rules/stock';
import { accountStorage, addSignOutListener } from '@/lib/account-storage';

interface CartState {
  /** One line per product. Names and prices come from the server. */
  lines: StockLine[];
}

export const useCartStore = create<CartState>()(
  persist((): CartState => ({ lines: [] }), {
    name: 'cart',
    storage: createJSONStorage(() => accountStorage),
  }),
);

export function useCartQuantity(productId: string): number {
  return useCartStore((state) => getProductQuantity(state.lines, productId));
}

/** Adds to the quantities already in the cart, up to the limits of an order. */
export function addToCart(addedLines: readonly StockLine[]): void {
  useCartStore.setState(({ lines }) => ({
    lines: mergeStockLines([...lines, ...addedLines])
      .slice(0, LIMITS.orderLines)
      .map(({ productId, qty }) => ({ productId, qty: Math.min(qty, LIMITS.lineQuantity) })),
  }));
}

/** A `qty` of 0 removes the line. */
export function setCartQuantity(productId: string, qty: number): void {
  useCartStore.setState(({ lines }) => ({
    lines: lines
      .map((line) => (line.productId === productId ? { productId, qty } : line))
      .filter((line) => line.qty > 0),
  }));
}

export function clearCart(): void {
  useCartStore.setState({ lines: [] });
}

addSignOutListener(clearCart);
