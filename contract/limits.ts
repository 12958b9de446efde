export const LIMITS = {
  jsonBytes: 100_000,
  imageBytes: 15_000_000,
  imagePixels: 60_000_000,
  importBytes: 20_000_000,
  importRows: 100_000,
  nameLength: 120,
  addressLength: 300,
  noteLength: 2_000,
  newsBodyLength: 20_000,
  orderLines: 50,
  lineQuantity: 999,
  pageSize: 200,
  /** Unread notifications are counted up to this. */
  unreadCount: 100,
  longPollMs: 25_000,
  /** A full order of the dearest product stays below Number.MAX_SAFE_INTEGER. */
  priceVnd: 1_000_000_000,
  amountVnd: 1_000_000_000_000,
} as const;
