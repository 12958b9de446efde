import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { chooseOption, fillField, findText, openTab, pressButton, saveScreenshot } from './support/actions';
import { expect, test } from './support/fixtures';

const ADMIN_PHONE = '+84900000001';
const THERAPIST_PHONE = '+84900000002';
const INVESTOR_PHONE = '+84900000003';
const CUSTOMER_PHONE = '+84900000004';

function runAdminGrant(server) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/admin.ts', 'grant', ADMIN_PHONE, 'Lý Quốc Bảo'],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    },
  );
}

async function signIn({ openApp, server }, phone) {
  const page = await openApp(null);
  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
  await expect(findText(page, 'Enter your code')).toBeVisible();
  await fillField(page, 'One-time code', server.getLastCode(phone));
  return page;
}

async function submitForm(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
  await pressButton(page, 'Save');
}

async function completeChecklist(page) {
  await pressButton(page, /^Add a branch/);
  await submitForm(page, { Name: 'Senlam Huế', City: 'Huế', Address: '5 Lê Lợi' });
  await saveScreenshot(page, 'owners-checklist');

  await pressButton(page, /^Add a service/);
  await pressButton(page, /^Category/);
  await chooseOption(page, 'Acne treatment');
  await submitForm(page, { Name: 'Điều trị mụn', 'Duration in minutes': '60', Price: '450000' });

  await pressButton(page, /^Add a therapist/);
  await submitForm(page, {
    'Phone number': THERAPIST_PHONE,
    'Full name': 'Lê Bảo Trâm',
    Title: 'Kỹ thuật viên',
    'Base salary': '8000000',
  });
}

async function grantInvestorRole(page) {
  await pressButton(page, 'Roles');
  await pressButton(page, 'Grant role');
  await chooseOption(page, /^Investor/);
  await pressButton(page, /^Branch:/);
  await chooseOption(page, /Senlam Huế/);
  await submitForm(page, { 'Phone number': INVESTOR_PHONE, 'Full name': 'Hoàng Gia Huy' });
  await expect(findText(page, 'Investor · Senlam Huế')).toBeVisible();
  await pressButton(page, 'Back');
}

async function signUpAndBook(page) {
  await fillField(page, 'Full name', 'Nguyễn Thu Hà');
  await pressButton(page, 'Continue');
  await openTab(page, 'Book');
  await pressButton(page, /Senlam Huế/);
  await pressButton(page, /Điều trị mụn/);
  await chooseOption(page, '10:00');
  await pressButton(page, /^Confirm/);
}

test("an empty chain reaches its first income, on an investor's open screen", async ({ openApp, server }) => {
  test.slow();
  await runAdminGrant(server);
  const adminPage = await signIn({ openApp, server }, ADMIN_PHONE);
  await completeChecklist(adminPage);
  await grantInvestorRole(adminPage);

  const investorPage = await signIn({ openApp, server }, INVESTOR_PHONE);
  await expect(findText(investorPage, 'No income or expense this month')).toBeVisible();

  await signUpAndBook(await signIn({ openApp, server }, CUSTOMER_PHONE));
  await pressButton(adminPage, /^Bookings today 1/);
  for (const action of ['Confirm', 'Start', 'Complete']) await pressButton(adminPage, action);

  await expect(findText(investorPage, '+450.000 ₫')).toBeVisible();
});
