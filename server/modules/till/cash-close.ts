import { createFieldError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { CashClose, TillDay } from '@/contract/routes/till';
import { sumBy } from '@/contract/rules/money';
import {
  type AmountsByMethod,
  calculateExpectedAmounts,
  mapTenderMethods,
  sumTenderMethods,
  type TenderMethod,
} from '@/contract/rules/till';
import { formatDate, toLocalDate } from '@/contract/rules/time';
import type { Db, Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';
import { recordAudit } from '../audit/audit-log';

const CASH_CLOSE_COLUMNS = sql`
  id, date, opening_cash_vnd, expected_vnd, counted_vnd, note, closed_at,
  (select name from users where id = by_user_id) as closed_by_name`;

interface MovementTotal {
  source: 'bill' | 'order' | 'refund';
  method: TenderMethod;
  amountVnd: number;
  movementCount: number;
}

type MovementSummary = Pick<TillDay, 'billsVnd' | 'cashOrdersVnd' | 'refundsVnd'> & {
  netVnd: AmountsByMethod;
  movementCount: number;
};

async function summarizeMovements(db: Db, branchId: string, date: string): Promise<MovementSummary> {
  const totals = await db.queryRows<MovementTotal>(sql`
    select source, method, sum(amount_vnd) as amount_vnd, count(*) as movement_count
    from till_movements where branch_id = ${branchId} and date = ${date}
    group by source, method`);
  const sumMatching = (isMatch: (total: MovementTotal) => boolean): number =>
    sumBy(totals.filter(isMatch), (total) => total.amountVnd);

  return {
    billsVnd: sumMatching(({ source }) => source === 'bill'),
    cashOrdersVnd: sumMatching(({ source }) => source === 'order'),
    refundsVnd: Math.abs(sumMatching(({ source }) => source === 'refund')),
    netVnd: mapTenderMethods((method) => sumMatching((total) => total.method === method)),
    movementCount: sumBy(totals, (total) => total.movementCount),
  };
}

export async function getTillDay(db: Db, branchId: string, date: string): Promise<TillDay> {
  const { movementCount, ...amounts } = await summarizeMovements(db, branchId, date);
  const closes = await db.queryRows<CashClose>(sql`
    select ${CASH_CLOSE_COLUMNS} from cash_closes where branch_id = ${branchId} and date = ${date} order by id desc`);
  const lastClose = await db.findRow<{ date: string; openingCashVnd: number; movementCount: number }>(sql`
    select date, opening_cash_vnd, movement_count from cash_closes
    where branch_id = ${branchId} and date <= ${date} order by date desc, id desc limit 1`);

  return {
    branchId,
    date,
    ...amounts,
    lastOpeningCashVnd: lastClose?.openingCashVnd ?? 0,
    isClosed: lastClose?.date === date && lastClose.movementCount === movementCount,
    closes,
  };
}

/** Applies no scope. A payment that commits after the summary is read leaves the day unclosed. */
export async function closeTillDay(
  tx: Transaction,
  input: ParsedInput<'createCashClose'>,
  byUserId: string,
): Promise<CashClose> {
  const { branchId, date, openingCashVnd, countedVnd } = input;
  if (date > toLocalDate(tx.now)) throw createFieldError('date', 'in_future');

  const { netVnd, movementCount } = await summarizeMovements(tx, branchId, date);
  const expectedVnd = calculateExpectedAmounts(netVnd, openingCashVnd);
  const note = input.note || null;
  const cashClose = await tx.queryRow<CashClose>(sql`
    insert into cash_closes ${toInsertValues({ ...input, note, expectedVnd, movementCount, byUserId, closedAt: tx.now })}
    returning ${CASH_CLOSE_COLUMNS}`);

  recordAudit(tx, {
    action: 'cash_closed',
    byUserId,
    branchId,
    subjectName: formatDate(date),
    refId: cashClose.id,
    before: sumTenderMethods(expectedVnd),
    after: sumTenderMethods(countedVnd),
    note,
  });
  tx.markStale(['bills'], { branchId });
  return cashClose;
}
