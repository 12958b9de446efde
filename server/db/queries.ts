import type pg from 'pg';
import { ApiError } from '@/contract/api-error';
import type { Sql } from './sql';
import { typeParsers } from './type-parsers';

// Bounds each connection's memory when a statement's text varies with its input.
const MAX_PREPARED_STATEMENTS = 1000;

interface RowShape {
  columnNames: string[];
  fields: string[];
  /** V8 turns an object that gains many computed keys one by one into a slow dictionary; a copy of this stays fast. */
  emptyRow: Record<string, unknown>;
}

/** What is reused between runs of one SQL text. */
interface Statement {
  config: pg.QueryArrayConfig;
  /** Of the latest result. */
  rowShape?: RowShape;
}

const preparedStatements = new Map<string, Statement>();

function getStatement(text: string): Statement {
  const preparedStatement = preparedStatements.get(text);
  if (preparedStatement) return preparedStatement;

  const { size } = preparedStatements;
  const name = size < MAX_PREPARED_STATEMENTS ? `senlam_${size}` : undefined;
  // On each query pg copies a config's own properties through their descriptors, which is slow, and keeps its prototype.
  const statement = { config: Object.create({ name, text, rowMode: 'array', types: typeParsers }) };
  if (name) preparedStatements.set(text, statement);
  return statement;
}

/** Reuses `previous` unless the columns differ, as those of `select *` can after another process has migrated. */
function resolveRowShape(columns: pg.FieldDef[], previous: RowShape | undefined): RowShape {
  const columnNames = columns.map(({ name }) => name);
  const isSameName = (name: string, index: number): boolean => name === columnNames[index];
  if (previous?.columnNames.length === columnNames.length && previous.columnNames.every(isSameName))
    return previous;

  const fields = columnNames.map((name) =>
    name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()),
  );
  return { columnNames, fields, emptyRow: Object.fromEntries(fields.map((field) => [field, null])) };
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

  private runStatement({ config }: Statement, values: unknown[]): Promise<pg.QueryArrayResult<unknown[]>> {
    if (this.isClosed) throw new Error('query issued after its transaction ended');
    return this.connection.query(config, values);
  }

  async queryRows<Row>(query: Sql): Promise<Row[]> {
    const statement = getStatement(query.text);
    const result = await this.runStatement(statement, query.values);
    statement.rowShape = resolveRowShape(result.fields, statement.rowShape);
    const { fields, emptyRow } = statement.rowShape;
    return result.rows.map((values) => {
      const row: Record<string, unknown> = { ...emptyRow };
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
    return (await this.runStatement(getStatement(query.text), query.values)).rowCount ?? 0;
  }
}
