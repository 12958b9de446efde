import pg from 'pg';

const { builtins } = pg.types;

/** `2027-03-02 02:00:00.5+00` as `2027-03-02T02:00:00.500Z`. Every connection is set to UTC. */
function parseUtcTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Parses columns into their wire form. Applied per query, since graphile-worker shares the pool. */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);
typeParsers.setTypeParser(builtins.DATE, (text: string) => text);
typeParsers.setTypeParser(builtins.TIME, (text: string) => text.slice(0, 5));
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, parseUtcTimestamp);
