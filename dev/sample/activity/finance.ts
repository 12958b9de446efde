import { getMonthBounds, shiftMonth, toInstant } from '@/contract/rules/time';
import type { SampleBranch, SampleChain } from '../chain';
import { getCyclicItem } from '../collections';
import type { Timeline } from '../timeline';

/** January first: air conditioning costs most in the hot months. */
const UTILITIES_VND_PER_THERAPIST = [
  1_210_000, 1_140_000, 1_380_000, 1_690_000, 1_820_000, 1_740_000, 1_560_000, 1_470_000, 1_390_000,
  1_330_000, 1_270_000, 1_250_000,
];
const MARKETING_VND_PER_THERAPIST = [1_500_000, 800_000, 1_100_000];

function scheduleExpenses(timeline: Timeline, branch: SampleBranch, month: string): void {
  const { id: branchId, partner, rentVnd, therapistCount } = branch;
  const monthIndex = Number(month.slice(5)) - 1;
  const expenses = [
    {
      day: '03',
      category: 'marketing',
      note: 'Quảng cáo mạng xã hội',
      amountVnd: getCyclicItem(MARKETING_VND_PER_THERAPIST, monthIndex) * therapistCount,
    },
    {
      day: '08',
      category: 'utilities',
      note: 'Điện, nước, internet',
      amountVnd: getCyclicItem(UTILITIES_VND_PER_THERAPIST, monthIndex) * therapistCount,
    },
    { day: '15', category: 'rent', note: 'Thuê mặt bằng', amountVnd: rentVnd },
    {
      day: '20',
      category: 'insurance_and_tax',
      note: 'Bảo hiểm xã hội và thuế',
      amountVnd: 2_600_000 * therapistCount,
    },
  ] as const;
  for (const { day, ...expense } of expenses) {
    const date = `${month}-${day}`;
    timeline.scheduleAt(toInstant(date, '10:00'), () =>
      partner.call('createFinanceEntry', { ...expense, branchId, date, kind: 'expense' }),
    );
  }
}

async function publishPayroll(
  chain: SampleChain,
  { id: branchId, partner }: SampleBranch,
  month: string,
): Promise<void> {
  const drafts = await partner.call('runPayroll', { branchId, month });
  const id = drafts.items.find(({ employeeId }) => employeeId === chain.logins.therapist.id)?.id;
  if (id) {
    await partner.call('addPayslipLine', { id, kind: 'allowance', label: 'Ăn trưa', amountVnd: 730_000 });
    await partner.call('addPayslipLine', {
      id,
      kind: 'deduction',
      label: 'Bảo hiểm bắt buộc',
      amountVnd: 840_000,
    });
  }
  await partner.call('publishPayroll', { branchId, month });
}

/** Every month's expenses and payroll. The last month is still open, and one branch owes the royalty before it. */
export function scheduleFinanceActivity(timeline: Timeline, chain: SampleChain): void {
  const currentMonth = chain.today.slice(0, 7);
  const lastClosedMonth = shiftMonth(currentMonth, -2);

  for (const branch of chain.branches) {
    for (let month = chain.openingDate.slice(0, 7); month <= currentMonth; month = shiftMonth(month, 1)) {
      scheduleExpenses(timeline, branch, month);
      timeline.scheduleAt(toInstant(getMonthBounds(month).lastDate, '21:30'), () =>
        publishPayroll(chain, branch, month),
      );
      if (month > lastClosedMonth) continue;

      timeline.scheduleAt(toInstant(`${shiftMonth(month, 1)}-06`, '16:00'), async () => {
        const { id } = await branch.partner.call('closeMonth', { branchId: branch.id, month });
        const isOwed = month === lastClosedMonth && branch === chain.branches.at(-1);
        if (!isOwed) await chain.logins.admin.call('setRoyaltyReceived', { id, isReceived: true });
      });
    }
  }
}
