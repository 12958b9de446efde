import { z } from 'zod';
import { MAX_POINT_ADJUSTMENT } from '@/contract/routes/points';
import { toLocalDate } from '@/contract/rules/time';
import { sql } from '@/server/db/sql';
import { addCustomersToBranch } from '../../people/branch-customers';
import { addOpeningBalances, selectHasOpeningBalance } from '../../points/ledger';
import { createIntegerParser, parseDate, parseName, parsePhone } from '../cell-parsers';
import type { Importer } from '../importer';

interface CustomerRow {
  name: string;
  phone: string;
  birthday: string | null;
  points: number;
}

interface KnownCustomer {
  phone: string;
  isAtBranch: boolean;
  hasOpeningBalance: boolean;
}

/** A known phone is only linked to the branch, and opening points apply once per customer. */
export function createCustomerImporter(branchId: string): Importer<CustomerRow, CustomerRow> {
  return {
    kind: 'customers',
    branchId,
    cellParsers: {
      name: parseName,
      phone: parsePhone,
      birthday: parseDate,
      points: createIntegerParser(z.int().min(0).max(MAX_POINT_ADJUSTMENT)),
    },
    defaults: { points: 0 },
    uniqueFields: ['phone'],

    async planChanges(db, rows) {
      const customers = rows.map((row) => row.values);
      const knownCustomers = await db.queryRows<KnownCustomer>(sql`
        select customer.phone, ${selectHasOpeningBalance(sql`customer.id`)} as has_opening_balance,
          ${branchId} in (select branch_id from branch_customers where customer_id = customer.id) as is_at_branch
        from users customer
        where customer.phone = any(${customers.map((customer) => customer.phone)})`);
      const knownByPhone = new Map(knownCustomers.map((customer) => [customer.phone, customer]));
      const today = toLocalDate(db.now);
      return {
        changes: customers.filter(({ phone, points }) => {
          const known = knownByPhone.get(phone);
          return !known?.isAtBranch || (points > 0 && !known.hasOpeningBalance);
        }),
        problems: rows
          .filter(({ values }) => values.birthday && values.birthday > today)
          .map(({ rowNumber }) => ({ row: rowNumber, column: 'birthday', code: 'in_future' })),
      };
    },

    async applyChanges(tx, rows) {
      const customers = await addCustomersToBranch(tx, branchId, rows);
      const balances = customers
        .filter(({ points }) => points > 0)
        .map(({ userId, points }) => ({ customerId: userId, delta: points }));
      await addOpeningBalances(tx, branchId, balances);
    },
  };
}
