import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { splitSearchWords } from '@/contract/rules/text';

export { empty, sql, type Sql };

/** The quoted snake_case column of a camelCase field. */
export function toColumn(field: string): Sql {
  if (!/^[a-z][a-zA-Z\d]*$/.test(field)) throw new Error(`field is not a camelCase identifier: ${field}`);
  return raw(`"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`);
}

function getDefinedEntries(fields: object): [string, unknown][] {
  return Object.entries(fields).filter(([, value]) => value !== undefined);
}

/** `(a, b) values ($1, $2)`. Undefined fields take the column default. */
export function toInsertValues(fields: object): Sql {
  const entries = getDefinedEntries(fields);
  return sql`(${join(entries.map(([field]) => toColumn(field)))}) values (${join(entries.map(([, value]) => value))})`;
}

/** `a = $1, b = $2`. Undefined fields stay unchanged; at least one must be defined. */
export function toAssignments(fields: object): Sql {
  return join(getDefinedEntries(fields).map(([field, value]) => sql`${toColumn(field)} = ${value}`));
}

/** `column = value`, or `true` when the filter is not set. */
export function matchOptional(column: Sql, value: unknown): Sql {
  return value === undefined || value === null ? sql`true` : sql`${column} = ${value}`;
}

/** `column = any(ids)`. The subquery hides the array's length, which would make PostgreSQL plan every call anew. */
export function matchAnyId(column: Sql, ids: readonly string[]): Sql {
  return sql`${column} = any((select ${ids}::uuid[])::uuid[])`;
}

/** True when the folded `column` contains every word of `query`. `%` and `_` are ordinary characters. */
export function matchSearch(column: Sql, query = ''): Sql {
  const patterns = splitSearchWords(query).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return join([sql`true`, ...patterns.map((pattern) => sql`${column} like ${pattern}`)], ' and ');
}
