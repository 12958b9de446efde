import type { RouteInput } from '@/contract/routes';
import type { Appointment } from '@/contract/routes/appointments';
import type { BillDiscount } from '@/contract/routes/bills';
import { sumBy } from '@/contract/rules/money';

/** A product or a course plan that the desk has put on the bill. */
export interface DraftItem {
  kind: 'product' | 'course';
  id: string;
  name: string;
  unitPriceVnd: number;
  qty: number;
}

/** A bill before payment. It holds every unpaid visit of the customer but `excludedVisitIds`. */
export interface BillDraft {
  excludedVisitIds: string[];
  items: DraftItem[];
  discount?: BillDiscount;
  usePoints: boolean;
  sellerId?: string;
}

export interface BillDraftProps {
  draft: BillDraft;
  onDraftChange(draft: BillDraft): void;
}

export const EMPTY_BILL_DRAFT: BillDraft = { excludedVisitIds: [], items: [], usePoints: false };

export function hasDraftInput(draft: BillDraft): boolean {
  return draft.items.length > 0 || draft.discount !== undefined;
}

/** A `qty` of 0 removes the item. */
export function setItemQuantity(draft: BillDraft, itemId: string, qty: number): BillDraft {
  const items = draft.items.map((item) => (item.id === itemId ? { ...item, qty } : item));
  return { ...draft, items: items.filter((item) => item.qty > 0) };
}

export function addItem(draft: BillDraft, newItem: Omit<DraftItem, 'qty'>): BillDraft {
  const existingItem = draft.items.find((item) => item.id === newItem.id);
  if (existingItem) return setItemQuantity(draft, existingItem.id, existingItem.qty + 1);
  return { ...draft, items: [...draft.items, { ...newItem, qty: 1 }] };
}

export function toggleVisit(draft: BillDraft, visitId: string): BillDraft {
  const otherIds = draft.excludedVisitIds.filter((id) => id !== visitId);
  const wasExcluded = draft.excludedVisitIds.includes(visitId);
  return { ...draft, excludedVisitIds: wasExcluded ? otherIds : [...otherIds, visitId] };
}

function listIncludedVisits(draft: BillDraft, unpaidVisits: readonly Appointment[]): Appointment[] {
  return unpaidVisits.filter(({ id }) => !draft.excludedVisitIds.includes(id));
}

export function getDraftSubtotal(draft: BillDraft, unpaidVisits: readonly Appointment[]): number {
  const visitsVnd = sumBy(listIncludedVisits(draft, unpaidVisits), (visit) => visit.priceVnd);
  return visitsVnd + sumBy(draft.items, (item) => item.qty * item.unitPriceVnd);
}

/** The draft as the API takes it, or null when there is nothing to pay for. */
export function toBillContents(
  draft: BillDraft,
  unpaidVisits: readonly Appointment[],
  parties: { branchId: string; customerId: string },
): RouteInput<'quoteBill'> | null {
  const { items, discount, usePoints } = draft;
  const appointmentIds = listIncludedVisits(draft, unpaidVisits).map(({ id }) => id);
  if (appointmentIds.length === 0 && items.length === 0) return null;

  const products = items.filter(({ kind }) => kind === 'product');
  const coursePlans = items.filter(({ kind }) => kind === 'course');
  return {
    ...parties,
    appointmentIds,
    lines: products.map(({ id, qty }) => ({ productId: id, qty })),
    coursePlanIds: coursePlans.flatMap(({ id, qty }) => Array.from({ length: qty }, () => id)),
    discount,
    usePoints,
  };
}
