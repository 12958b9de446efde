/** A member code as typed or scanned, in its stored form; null when `text` cannot be one. */
export function normalizeMemberCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return /^[A-Z\d]{8}$/.test(code) ? code : null;
}
