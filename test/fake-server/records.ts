import { randomUUID } from 'node:crypto';
import { ApiError } from '@/contract/api-error';
import type { Page, PageInput } from '@/contract/schemas';
import type { Scope } from '@/server/http/scope';

export function insertRecord<Item extends { id: string }>(
  records: Item[],
  fields: NoInfer<Omit<Item, 'id'>>,
): Item {
  const record = { ...fields, id: randomUUID() } as Item;
  records.push(record);
  return record;
}

/** A record that fails `isVisible` is refused like a missing one. */
export function getRecord<Item extends { id: string }>(
  records: Item[],
  id: string,
  isVisible: (record: Item) => boolean = () => true,
): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (!record || !isVisible(record)) throw new ApiError('not_found');
  return record;
}

/** A criterion that is undefined matches every record. */
export function filterRecords<Item extends object>(
  records: Item[],
  criteria: NoInfer<Partial<Item>>,
): Item[] {
  const fields = Object.keys(criteria) as (keyof Item)[];
  return records.filter((record) =>
    fields.every((field) => criteria[field] === undefined || criteria[field] === record[field]),
  );
}

/** The records of `branchId`, which must be the caller's, or of all the caller's branches when it is omitted. */
export function filterByScope<Item extends { branchId: string }>(
  records: Item[],
  scope: Scope,
  branchId?: string,
): Item[] {
  if (!branchId) return records.filter((record) => scope.hasBranch(record.branchId));
  scope.requireBranch(branchId);
  return records.filter((record) => record.branchId === branchId);
}

export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** The cursor is the id of the page's first record. */
export function toPage<Item extends { id: string }>(
  records: Item[],
  { cursor, limit }: PageInput,
): Page<Item> {
  const startIndex = cursor ? records.findIndex((record) => record.id === cursor) : 0;
  const endIndex = startIndex + limit;
  return { items: records.slice(startIndex, endIndex), nextCursor: records[endIndex]?.id ?? null };
}
