import { sql } from '@/server/db/sql';
import type { ServerModule } from '@/server/module';
import { payrollHandlers } from './handlers';

export const payrollModule = {
  handlers: payrollHandlers,
  ledgerChecks: [
    {
      name: 'payroll expenses',
      selectMismatches: sql`
        select p.id as payslip_id, p.status, p.net_vnd, ledger.ledger_vnd
        from payslips p,
          lateral (select coalesce(sum(amount_vnd), 0) as ledger_vnd from finance_entries where source_id = p.id) ledger
        where ledger.ledger_vnd <> case when p.status = 'published' then p.net_vnd else 0 end`,
    },
    {
      name: 'payslip commissions',
      selectMismatches: sql`
        select p.id as payslip_id, line.line_vnd, ledger.ledger_vnd
        from payslips p,
          lateral (
            select coalesce(sum("amountVnd"), 0) as line_vnd
            from jsonb_to_recordset(p.lines) as (source text, "amountVnd" bigint) where source = 'commission') line,
          lateral (
            select coalesce(sum(c.amount_vnd), 0) as ledger_vnd
            from commission_entries c where c.payslip_id = p.id) ledger
        where p.is_calculated and line.line_vnd <> ledger.ledger_vnd`,
    },
  ],
} satisfies ServerModule;
