import { addDays, addMinutes } from '@/contract/rules/time';
import type { SampleBranch, SampleChain } from '../chain';
import { getCyclicItem } from '../collections';
import type { SampleUser } from '../sample-api';
import type { Timeline } from '../timeline';
import { bookVisit, payBill, scheduleService } from './visits';

const VISIT_INTERVAL_DAYS = 27;
const TREATMENT_NOTES = [
  'Buổi đầu dùng mức thấp. Da hơi đỏ, dịu sau 10 phút.',
  'Da đáp ứng tốt, đã tăng một mức. Dặn khách chống nắng kỹ.',
  'Cải thiện rõ, không kích ứng. Buổi sau giữ nguyên mức.',
];

interface CourseSale {
  customer: SampleUser;
  plan: { id: string; serviceId: string };
  sellingBranch: SampleBranch;
  servingBranch: SampleBranch;
  daysAgo: number;
}

/** Sells the course, and serves a visit at every interval since. */
function scheduleCourse(timeline: Timeline, today: string, sale: CourseSale): void {
  const { customer, plan, sellingBranch, servingBranch } = sale;

  async function bookCourseVisit(courseId: string | undefined, daysAgo: number, text: string): Promise<void> {
    const visit = await bookVisit(customer, servingBranch, {
      serviceId: plan.serviceId,
      courseId,
      date: addDays(today, -daysAgo),
    });
    const therapist = servingBranch.therapists.find(({ id }) => id === visit.therapistId);
    scheduleService(timeline, servingBranch, visit);
    timeline.scheduleAt(addMinutes(visit.endAt, 2), async () =>
      therapist?.call('saveTreatmentNote', { id: visit.id, text, recordsConsent: true }),
    );
  }

  timeline.scheduleDaysAgo(sale.daysAgo, '17:40', async () => {
    const bill = await payBill(sellingBranch, 'terminal', {
      customerId: customer.id,
      coursePlanIds: [plan.id],
    });
    for (const [index, text] of TREATMENT_NOTES.entries()) {
      const daysAgo = sale.daysAgo - 2 - index * VISIT_INTERVAL_DAYS;
      if (daysAgo > 1)
        timeline.scheduleDaysAgo(daysAgo + 1, '19:00', () =>
          bookCourseVisit(bill.lines[0]?.refId, daysAgo, text),
        );
    }
  });
}

export function scheduleCourseActivity(timeline: Timeline, chain: SampleChain): void {
  const { today, branches, mainBranch, coursePlans } = chain;
  const sales: CourseSale[] = [
    {
      customer: chain.logins.customer,
      plan: coursePlans.underarms,
      sellingBranch: mainBranch,
      servingBranch: mainBranch,
      daysAgo: 76,
    },
    // Served by another branch than the seller, which gives their statements a balance between branches.
    {
      customer: getCyclicItem(mainBranch.appCustomers, 1),
      plan: coursePlans.whitening,
      sellingBranch: mainBranch,
      servingBranch: getCyclicItem(branches, 1),
      daysAgo: 66,
    },
    {
      customer: getCyclicItem(mainBranch.appCustomers, 3),
      plan: coursePlans.underarms,
      sellingBranch: mainBranch,
      servingBranch: mainBranch,
      daysAgo: 4,
    },
    ...branches.map((branch) => ({
      customer: getCyclicItem(branch.appCustomers, 0),
      plan: coursePlans.acne,
      sellingBranch: branch,
      servingBranch: branch,
      daysAgo: 38,
    })),
  ];
  for (const sale of sales) scheduleCourse(timeline, today, sale);
}
