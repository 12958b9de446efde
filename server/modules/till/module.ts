import type { tillRoutes } from '@/contract/routes/till';
import type { Handlers } from '@/server/http/handler';
import type { ServerModule } from '@/server/module';
import { billHandlers } from './bill-handlers';
import { closeTillDay, getTillDay } from './cash-close';
import { tillLedgerChecks } from './ledger-checks';
import { refundHandlers } from './refund-handlers';
import { getTillSettings, setBankAccount } from './settings';

const handlers: Handlers<typeof tillRoutes> = {
  ...billHandlers,
  ...refundHandlers,

  getTillSettings({ db, scope, input }) {
    scope.requireBranch(input.branchId);
    return getTillSettings(db, input.branchId);
  },

  setBankAccount({ tx, scope, input }) {
    scope.requireBranch(input.branchId);
    return setBankAccount(tx, input, scope.userId);
  },

  getTillDay({ db, scope, input }) {
    scope.requireBranch(input.branchId);
    return getTillDay(db, input.branchId, input.date);
  },

  createCashClose({ tx, scope, input }) {
    scope.requireBranch(input.branchId);
    return closeTillDay(tx, input, scope.userId);
  },
};

export const tillModule = { handlers, ledgerChecks: tillLedgerChecks } satisfies ServerModule;
