import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { listInbox } from '@/test/support/notifications';
import {
  buildPayslip,
  createDraftPayslip,
  createPublishedPayslip,
  listPostings,
} from '@/test/support/payroll';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
});
afterEach(async () => expect(await server.findLedgerMismatches()).toEqual([]));

const addLine = (id, kind, amountVnd) =>
  spa.partner.send('addPayslipLine', { id, kind, label: 'Khoản khác', amountVnd });

describe('entering a payslip', () => {
  test('two drafts for one employee and month give one payslip', async () => {
    const replies = await Promise.all([1, 2].map(() => spa.partner.send('createPayslip', buildPayslip(spa))));
    expect(countOutcomes(replies)).toEqual({ 201: 1, payslip_exists: 1 });
  });

  test('each total is the sum of its lines', async () => {
    const lines = [
      { kind: 'base', label: 'Lương tháng', amountVnd: 8_000_000 },
      { kind: 'deduction', label: 'Bảo hiểm', amountVnd: 840_000 },
      { kind: 'deduction', label: 'Tạm ứng', amountVnd: 1_000_000 },
    ];
    const payslip = await spa.partner.call('createPayslip', {
      employeeId: spa.therapist.id,
      month: '2027-03',
      lines,
    });
    expect(payslip).toMatchObject({ baseVnd: 8_000_000, deductionVnd: 1_840_000, netVnd: 6_160_000, lines });
  });

  test('amounts together with lines are refused', async () => {
    const lines = [{ kind: 'base', label: 'Lương tháng', amountVnd: 8_000_000 }];
    expect((await spa.partner.send('createPayslip', buildPayslip(spa, { lines }))).status).toBe(400);
  });

  test('a negative net pay is refused', async () => {
    const reply = await spa.partner.send('createPayslip', buildPayslip(spa, { deductionVnd: 10_000_001 }));
    expect(reply.body.code).toBe('negative_net_pay');
  });
});

describe('editing a draft', () => {
  test('lines added together are all kept', async () => {
    const { id } = await createDraftPayslip(spa);
    await Promise.all([addLine(id, 'allowance', 100_000), addLine(id, 'allowance', 200_000)]);
    expect((await spa.partner.call('getPayslip', { id })).allowanceVnd).toBe(800_000);
  });

  test('a deduction larger than the net pay is refused', async () => {
    const { id } = await createDraftPayslip(spa);
    expect((await addLine(id, 'deduction', 9_160_001)).body.code).toBe('negative_net_pay');
  });

  test('deleting a line updates the totals', async () => {
    const { id, lines } = await createDraftPayslip(spa);
    const lineId = lines.find((line) => line.kind === 'deduction').id;
    expect(await spa.partner.call('deletePayslipLine', { id, lineId })).toMatchObject({
      deductionVnd: 0,
      netVnd: 10_000_000,
    });
  });
});

describe('publishing', () => {
  test('a draft is hidden from its employee, even by id', async () => {
    const { id } = await createDraftPayslip(spa);
    expect((await spa.therapist.call('listMyPayslips')).items).toEqual([]);
    expect((await spa.therapist.send('getPayslip', { id })).status).toBe(404);
  });

  test('the employee reads the net pay once it is published', async () => {
    const { id } = await createPublishedPayslip(spa);
    expect((await spa.therapist.call('getPayslip', { id })).netVnd).toBe(9_160_000);
  });

  test("a receptionist cannot read a colleague's payslip", async () => {
    const { id } = await createPublishedPayslip(spa);
    expect((await spa.receptionist.send('getPayslip', { id })).status).toBe(404);
  });

  test('publishing twice gives one notification and one expense', async () => {
    const { id } = await createDraftPayslip(spa);
    await Promise.all([1, 2].map(() => spa.partner.call('publishPayslip', { id })));
    expect(await listInbox(spa.therapist)).toMatchObject([{ kind: 'payslip', refId: id }]);
    expect(await listPostings(spa, 'payroll')).toEqual([['2027-03-01', 9_160_000]]);
  });

  test("the expense falls in the payslip's month", async () => {
    await createPublishedPayslip(spa, { month: '2027-02' });
    expect(await listPostings(spa, 'payroll')).toEqual([['2027-02-28', 9_160_000]]);
  });

  test('a published payslip takes no new line', async () => {
    const { id } = await createPublishedPayslip(spa);
    expect((await addLine(id, 'allowance', 100_000)).body.code).toBe('payslip_published');
  });
});

describe('correcting a published payslip', () => {
  let id;
  beforeEach(async () => {
    ({ id } = await createPublishedPayslip(spa));
    await server.setTime(toInstant('2027-04-05'));
    await spa.partner.call('reopenPayslip', { id, reason: 'Thiếu tăng ca' });
  });

  test('hides it from the employee', async () => {
    expect((await spa.therapist.send('getPayslip', { id })).status).toBe(404);
  });

  test('notifies the employee', async () => {
    const [notification] = await listInbox(spa.therapist);
    expect(notification.title).toBe('Your payslip for 03/2027 is being corrected');
  });

  test('reverses its expense once', async () => {
    await spa.partner.call('reopenPayslip', { id, reason: 'Thiếu tăng ca' });
    expect(await listPostings(spa, 'payroll')).toEqual([
      ['2027-03-01', -9_160_000],
      ['2027-03-01', 9_160_000],
    ]);
  });

  test('publishing it again posts the corrected net pay', async () => {
    await addLine(id, 'allowance', 340_000);
    await spa.partner.call('publishPayslip', { id });
    expect((await listPostings(spa, 'payroll'))[0]).toEqual(['2027-03-31', 9_500_000]);
  });

  test('its draft cannot be deleted', async () => {
    expect((await spa.partner.send('deletePayslip', { id })).body.code).toBe('invalid_transition');
  });
});
