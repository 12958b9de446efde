import { createCourse, createCoursePlan } from '@/test/support/courses';
import type { RouteSamples } from './route-sample';

async function buildBranchMonth(spa) {
  await createCourse(spa);
  return { branchId: spa.branchId, month: '2027-03' };
}

async function completeCourseVisit(spa) {
  const courseId = await createCourse(spa);
  const { id } = await spa.completeVisit(spa.customer, { courseId, therapistId: spa.therapist.id });
  return { id };
}

export default {
  listCoursePlans: { caller: 'customer', outsiders: 'shared' },
  createCoursePlan: {
    caller: 'admin',
    outsiders: 'shared',
    buildInput: ({ service }) => ({
      name: 'Triệt lông 10 buổi',
      serviceId: service.id,
      sessions: 10,
      priceVnd: 3_500_000,
      validMonths: 12,
    }),
  },
  updateCoursePlan: {
    caller: 'admin',
    outsiders: 'shared',
    buildInput: async (spa) => ({ id: (await createCoursePlan(spa)).id, active: false }),
  },
  listMyCourses: {
    caller: 'customer',
    outsiders: 'own_data',
    async buildInput(spa) {
      await createCourse(spa);
      return {};
    },
  },
  listCustomerCourses: {
    caller: 'receptionist',
    outsiders: 'shared',
    async buildInput(spa) {
      await createCourse(spa);
      return { id: spa.customer.id };
    },
  },
  listBranchCourses: { caller: 'partner', outsiders: 'refused', buildInput: buildBranchMonth },
  getCourse: {
    caller: 'receptionist',
    outsiders: 'shared',
    buildInput: async (spa) => ({ id: await createCourse(spa) }),
  },
  getCourseTotals: { caller: 'investor', outsiders: 'refused', buildInput: buildBranchMonth },
  extendCourse: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async (spa) => ({
      id: await createCourse(spa),
      expiresOn: '2027-12-31',
      reason: 'Khách đi công tác',
    }),
  },
  getTreatmentNotes: { caller: 'therapist', outsiders: 'refused', buildInput: completeCourseVisit },
  saveTreatmentNote: {
    caller: 'therapist',
    outsiders: 'refused',
    buildInput: async (spa) => ({
      ...(await completeCourseVisit(spa)),
      text: 'Da hơi đỏ',
      recordsConsent: true,
    }),
  },
  getTreatmentConsent: { caller: 'customer', outsiders: 'own_data' },
  setTreatmentConsent: { caller: 'customer', outsiders: 'own_data', buildInput: () => ({ isGiven: true }) },
} satisfies RouteSamples;
