import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { splitSearchWords } from '@/contract/rules/text';

export { empty, join, sql, type Sql };

const columnNames = new Map<string, string>();

function getColumnName(field: string): string {
  let columnName = columnNames.get(field);
  if (columnName === undefined) {
    if (!/^[a-z][a-zA-Z\d]*$/.test(field)) throw new Error(`field is not a camelCase identifier: ${field}`);
    columnName = field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    columnNames.set(field, columnName);
  }
  return columnName;
}

/** The quoted snake_case column of a camelCase field. */
export function toColumn(field: string): Sql {
  return raw(`"${getColumnName(field)}"`);
}

function getDefinedEntries(fields: object): [string, unknown][] {
  return Object.entries(fields).filter(([, value]) => value !== undefined);
}

/** `(a, b) values ($1, $2)`. Undefined fields take the column default. */
export function toInsertValues(fields: object): Sql {
  const entries = getDefinedEntries(fields);
  return sql`(${join(entries.map(([field]) => toColumn(field)))}) values (${join(entries.map(([, value]) => value))})`;
}

/** An INSERT whose text does not depend on the number of `rows`. A field that no row defines takes the column default. */
export function insertRows(table: Sql, rows: readonly object[]): Sql {
  const fields = new Set<string>();
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const [field, value] of getDefinedEntries(row)) {
      fields.add(field);
      record[getColumnName(field)] = value;
    }
    return record;
  });
  const columns = join([...fields].map(toColumn));
  return sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}

/** `a = $1, b = $2`. Undefined fields stay unchanged; at least one must be defined. */
export function toAssignments(fields: object): Sql {
  return join(getDefinedEntries(fields).map(([field, value]) => sql`${toColumn(field)} = ${value}`));
}

/** `column = value`, or `true` when the filter is not set. */
export function matchOptional(column: Sql, value: unknown): Sql {
  return value === undefined || value === null ? sql`true` : sql`${column} = ${value}`;
}

/** True when the folded `column` contains every word of `query`. `%` and `_` are ordinary characters. */
export function matchSearch(column: Sql, query = ''): Sql {
  const patterns = splitSearchWords(query).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return join([sql`true`, ...patterns.map((pattern) => sql`${column} like ${pattern}`)], ' and ');
}
