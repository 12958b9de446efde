export function PromotionsSection(): null {
  return null;
}
