import { afterAll, expect, test } from 'vitest';
import { createStaffedBranch } from '@/test/support/branch';
import { createPublishedPayslip } from '@/test/support/payroll';
import { startSmtpServer } from '@/test/support/smtp-server';
import { setUpServer } from '@/test/support/suite-server';

const smtp = await startSmtpServer();
const server = setUpServer(() => ({ adapters: { mail: smtp.mail } }));
afterAll(() => smtp.stop());

test('publishing e-mails a notice without amounts', async () => {
  const spa = await createStaffedBranch(server);
  const email = 'tram@example.com';
  await spa.therapist.call('requestEmailCode', { email });
  await spa.therapist.call('confirmEmail', { email, code: smtp.getLastCode(email) });

  await createPublishedPayslip(spa);
  await server.runJobs();

  const notice = smtp.listMessages(email).at(-1);
  expect(notice.headers).toContain('Your payslip for 03/2027 is ready');
  expect(notice.body).not.toMatch(/\d/);
});
