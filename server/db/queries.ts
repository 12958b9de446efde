import type pg from 'pg';
import { ApiError } from '@/contract/api-error';
import { typeParsers } from './pool';
import type { Sql } from './sql';

// Bounds each connection's memory when a statement's text varies with its input.
const MAX_PREPARED_STATEMENTS = 1000;

const statementNames = new Map<string, string>();
const fieldNames = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `senlam_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function getFieldName(column: string): string {
  let fieldName = fieldNames.get(column);
  if (fieldName === undefined) {
    fieldName = column.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase());
    fieldNames.set(column, fieldName);
  }
  return fieldName;
}

/** Runs prepared statements and returns rows with camelCase fields. */
export class Db {
  private isClosed = false;

  constructor(
    private readonly connection: pg.Pool | pg.PoolClient,
    /** The injected clock's time. Business rules use it, never SQL's `now()`. */
    readonly now: Date,
  ) {}

  /** Stops work that outlives its transaction from writing through the released connection. */
  close(): void {
    this.isClosed = true;
  }

  private runQuery({ text, values }: Sql): Promise<pg.QueryArrayResult<unknown[]>> {
    if (this.isClosed) throw new Error('query issued after its transaction ended');
    return this.connection.query({
      name: getStatementName(text),
      text,
      values,
      rowMode: 'array',
      types: typeParsers,
    });
  }

  async queryRows<Row>(query: Sql): Promise<Row[]> {
    const result = await this.runQuery(query);
    const fields = result.fields.map((field) => getFieldName(field.name));
    return result.rows.map((values) => {
      const row: Record<string, unknown> = {};
      fields.forEach((field, index) => (row[field] = values[index]));
      return row as Row;
    });
  }

  async findRow<Row>(query: Sql): Promise<Row | undefined> {
    return (await this.queryRows<Row>(query))[0];
  }

  /** Refuses with `not_found` when the query returns no row. */
  async queryRow<Row>(query: Sql): Promise<Row> {
    const row = await this.findRow<Row>(query);
    if (row === undefined) throw new ApiError('not_found');
    return row;
  }

  /** Returns the number of rows that the statement affected. */
  async execute(query: Sql): Promise<number> {
    return (await this.runQuery(query)).rowCount ?? 0;
  }
}
