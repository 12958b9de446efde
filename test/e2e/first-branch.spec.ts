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
  const page = await openApp(null, { locale: 'vi-VN' });
  await fillField(page, 'Số điện thoại', phone);
  await pressButton(page, 'Gửi mã');
  await expect(findText(page, 'Mã đã gửi đến')).toBeVisible();
  await fillField(page, 'Mã xác thực', server.getLastCode(phone));
  return page;
}

async function submitForm(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
  await pressButton(page, 'Lưu');
}

async function completeChecklist(page) {
  await pressButton(page, /^Thêm chi nhánh/);
  await submitForm(page, { Tên: 'Senlam Huế', 'Tỉnh, thành phố': 'Huế', 'Địa chỉ': '5 Lê Lợi' });
  await saveScreenshot(page, 'owners-checklist');

  await pressButton(page, /^Thêm dịch vụ/);
  await pressButton(page, /^Nhóm/);
  await chooseOption(page, 'Trị mụn');
  await submitForm(page, { Tên: 'Điều trị mụn', 'Thời lượng (phút)': '60', Giá: '450000' });

  await pressButton(page, /^Thêm kỹ thuật viên/);
  await submitForm(page, {
    'Số điện thoại': THERAPIST_PHONE,
    'Họ và tên': 'Lê Bảo Trâm',
    'Chức danh': 'Kỹ thuật viên',
    'Lương cơ bản': '8000000',
  });
}

async function grantInvestorRole(page) {
  await pressButton(page, 'Vai trò');
  await pressButton(page, 'Cấp vai trò');
  await chooseOption(page, /^Nhà đầu tư/);
  await pressButton(page, /^Chi nhánh:/);
  await chooseOption(page, /Senlam Huế/);
  await submitForm(page, { 'Số điện thoại': INVESTOR_PHONE, 'Họ và tên': 'Hoàng Gia Huy' });
  await expect(findText(page, 'Nhà đầu tư · Senlam Huế')).toBeVisible();
  await pressButton(page, 'Quay lại');
}

async function signUpAndBook(page) {
  await fillField(page, 'Họ và tên', 'Nguyễn Thu Hà');
  await pressButton(page, 'Tiếp tục');
  await openTab(page, 'Đặt lịch');
  await pressButton(page, /Senlam Huế/);
  await pressButton(page, /Điều trị mụn/);
  await chooseOption(page, '10:00');
  await pressButton(page, /^Xác nhận/);
}

test("an empty chain reaches its first income, on an investor's open screen", async ({ openApp, server }) => {
  await runAdminGrant(server);
  const adminPage = await signIn({ openApp, server }, ADMIN_PHONE);
  await completeChecklist(adminPage);
  await grantInvestorRole(adminPage);

  const investorPage = await signIn({ openApp, server }, INVESTOR_PHONE);
  await expect(findText(investorPage, 'Tháng này chưa có thu chi')).toBeVisible();

  await signUpAndBook(await signIn({ openApp, server }, CUSTOMER_PHONE));
  await pressButton(adminPage, /^Lịch hôm nay 1/);
  for (const action of ['Xác nhận', 'Bắt đầu', 'Hoàn thành']) await pressButton(adminPage, action);

  await expect(findText(investorPage, '+450.000 ₫')).toBeVisible();
});
