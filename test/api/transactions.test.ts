import { expect, test } from 'vitest';
import { sql } from '@/server/db/sql';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

const insertHoliday = sql`insert into holidays (date, name) values ('2027-09-02', 'Quốc khánh')`;

test.each([
  ['as the last step', async () => {}],
  ['before a refusal', () => Promise.reject(new Error('refused'))],
  ['before a query', (tx) => tx.queryRow(sql`select 1`)],
])('a sent statement that fails %s rolls back with its own error', async (_description, runNextStep) => {
  const transaction = server.database.runTransaction((tx) => {
    tx.send(insertHoliday);
    tx.send(insertHoliday);
    return runNextStep(tx);
  });
  await expect(transaction).rejects.toThrow('duplicate key');
  expect(await server.database.getReader().queryRows(sql`select 1 from holidays`)).toEqual([]);
});

test('a failed query keeps its own error when a statement was sent behind it', async () => {
  const transaction = server.database.runTransaction((tx) => {
    const division = tx.queryRow(sql`select 1 / 0`);
    tx.send(insertHoliday);
    return division;
  });
  await expect(transaction).rejects.toThrow('division by zero');
});

test('a statement whose first use was in a failed transaction runs in the next', async () => {
  const selectAnswer = sql`select 42 as answer`;
  const failedTransaction = server.database.runTransaction((tx) => {
    tx.send(sql`select 1 / 0`);
    return tx.queryRow(selectAnswer);
  });
  await expect(failedTransaction).rejects.toThrow('division by zero');
  expect(await server.database.runTransaction((tx) => tx.queryRow(selectAnswer))).toEqual({ answer: 42 });
});
