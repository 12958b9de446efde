import { toInstant } from '@/contract/rules/time';
import { TODAY, TOMORROW } from './test-data';
import type { TestServer } from './test-server';

/** A branch open 09:00–21:00 with one signed-in person per role, and a 60-minute service at 450,000 ₫. */
export async function createStaffedBranch(
  server: TestServer,
  { therapistCount = 2, name = 'Senlam Bến Thành', city = 'TP. Hồ Chí Minh' } = {},
) {
  const admin = await server.createUser({ name: 'Lý Quốc Bảo', isAdmin: true });
  const branch = await admin.call('createBranch', {
    name,
    city,
    addressText: '12 Lê Lợi, Quận 1',
    phone: '028 3822 0001',
    openTime: '09:00',
    closeTime: '21:00',
  });
  const branchId = branch.id;

  const createService = (fields = {}) =>
    admin.call('createService', {
      name: 'Điều trị mụn',
      category: 'acne',
      durationMin: 60,
      priceVnd: 450_000,
      leading: true,
      ...fields,
    });

  const createProduct = (fields = {}) =>
    admin.call('createProduct', { name: 'Gel rửa mặt', category: 'Làm sạch', priceVnd: 200_000, ...fields });

  async function hireEmployee(fields = {}) {
    const user = await server.createUser({ name: fields.name });
    await admin.call('createEmployee', {
      phone: user.phone,
      name: user.name,
      branchId,
      job: 'therapist',
      title: 'Kỹ thuật viên',
      baseSalaryVnd: 8_000_000,
      hireDate: '2025-01-06',
      serviceCommissionPct: 10,
      ...fields,
    });
    return user;
  }

  async function createOwner(role, ownerName) {
    const user = await server.createUser({ name: ownerName });
    await admin.call('createRoleAssignment', { phone: user.phone, role, branchId });
    return user;
  }

  const service = await createService();
  const therapists = [];
  for (let index = 0; index < therapistCount; index += 1) {
    therapists.push(
      await hireEmployee({ name: ['Lê Bảo Trâm', 'Phan Hồng Ngọc'][index] ?? `Kỹ thuật viên ${index + 1}` }),
    );
  }
  const receptionist = await hireEmployee({ name: 'Vũ Thanh Lan', job: 'receptionist', title: 'Lễ tân' });
  const partner = await createOwner('partner', 'Trần Minh Anh');
  const investor = await createOwner('investor', 'Hoàng Gia Huy');
  const customer = await server.createUser();

  /** The input of `createAppointment`: tomorrow at 10:00 with any therapist, unless overridden. */
  const buildBooking = ({ date = TOMORROW, time = '10:00', ...fields } = {}) => ({
    branchId,
    serviceId: service.id,
    startAt: toInstant(date, time).toISOString(),
    ...fields,
  });

  /** Takes an appointment whose day has come to `completed`. */
  async function completeAppointment(id) {
    await receptionist.call('setAppointmentStatus', { id, status: 'confirmed' });
    await receptionist.call('setAppointmentStatus', { id, status: 'in_service' });
    return receptionist.call('setAppointmentStatus', { id, status: 'completed' });
  }

  /** Books `visitor` for today, unless overridden, and completes the visit. */
  async function completeVisit(visitor = customer, fields = {}) {
    const { id } = await visitor.call('createAppointment', buildBooking({ date: TODAY, ...fields }));
    return completeAppointment(id);
  }

  return {
    server,
    branch,
    branchId,
    service,
    admin,
    partner,
    investor,
    receptionist,
    therapists,
    therapist: therapists[0],
    customer,
    createService,
    createProduct,
    hireEmployee,
    buildBooking,
    completeAppointment,
    completeVisit,
  };
}

export type StaffedBranch = Awaited<ReturnType<typeof createStaffedBranch>>;
