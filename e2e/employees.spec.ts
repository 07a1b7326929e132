import type { Page } from '@playwright/test';

import type { Member, MemberList } from '@/store/api.generated';

import { createMobile } from './support/apiClient';
import { clickButton, getButton } from './support/controls';
import { downloadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

async function chooseFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose file');
  await (
    await fileChooser
  ).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}

test('a new company imports 25 employees, and nobody twice', async ({ page, createCompany }) => {
  const rows = Array.from(
    { length: 25 },
    (_, index) => `Worker ${index + 1},${createMobile()},03/04/2026,"₹18,000"`,
  );
  const lines = ['Verma Stores staff', '', 'Emp Name,Mobile No.,DOJ,Salary', ...rows];
  const owner = await createCompany();
  await openApp(page, owner, '/employees');

  await clickButton(page, 'Import from Excel');
  await chooseFile(page, lines);
  await expect(page.getByText('4 of 4 columns matched')).toBeVisible();
  await clickButton(page, 'Add 25 employees');
  await clickButton(page, /Add and send invites/);
  await expect(page.getByText('25 employees added')).toBeVisible();
  await clickButton(page, 'Done');

  await expect(page.getByRole('radio', { name: /Invited.*25/ })).toBeVisible();
  const { items } = await owner.get<MemberList>('/members?status=invited');
  expect(items[0]).toMatchObject({
    doj: '2026-04-03',
    salary: { basic: 900_000, hra: 360_000, special: 540_000 },
  });

  await clickButton(page, 'Import or export');
  await clickButton(page, /Import from Excel/);
  await chooseFile(page, lines);
  await expect(page.getByRole('radio', { name: /Cannot be added.*25/ })).toBeVisible();
});

test('an unknown column can be matched, and an invalid cell is named', async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/employees/import');
  await chooseFile(page, [
    'Name,Mobile,With us from,Bank account',
    `किरण शर्मा,${createMobile()},15/06/2025,001234567890`,
    `Neil,${createMobile()},01/12/2024,1.23E+11`,
  ]);
  await clickButton(page, /With us from/);
  await page.getByRole('radio', { name: 'Date of joining' }).click();
  await clickButton(page, 'Continue');

  await expect(page.getByText('D3 · Bank account: “1.23E+11”')).toBeVisible();
  await clickButton(page, 'Add 1 employee');
  await clickButton(page, /Add without invites/);
  await expect(page.getByText('1 employee added')).toBeVisible();
});

test('the first step adds an employee with a salary', async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/employees');
  await clickButton(page, 'Add employee');
  await page.getByLabel('Name', { exact: true }).fill('Meena Iyer');
  await page.getByRole('textbox', { name: 'Mobile' }).fill(createMobile());
  await page.getByLabel('Monthly salary').fill('30,000');
  await expect(page.getByText('Take-home pay')).toBeVisible();
  await clickButton(page, 'Save');

  await clickButton(page, /Meena Iyer/);
  await expect(page.getByText('Invited, but not signed in yet')).toBeVisible();
  await clickButton(page, /₹30,000 a month/);
  await expect(page.getByText('₹15,000')).toBeVisible();
});

test('two edits of one employee do not overwrite each other', async ({ page, createCompany }) => {
  const owner = await createCompany();
  const { id } = (await owner.addMember()).member;
  await openApp(page, owner, `/employees/edit?memberId=${id}&step=work`);
  await page.getByLabel('Designation').fill('Cashier');
  await owner.send('PATCH', `/members/${id}`, { department: 'Store' });
  await clickButton(page, 'Save');

  await expect(page.getByText(/Department: Store/)).toBeVisible();
  await clickButton(page, 'Save my changes');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await owner.get<Member>(`/members/${id}`)).toMatchObject({
    designation: 'Cashier',
    department: 'Store',
  });
});

test('an employee leaves and rejoins', async ({ page, createCompany, setClock }) => {
  await setClock('2026-06-09T09:30:00+05:30');
  const owner = await createCompany();
  await openApp(page, owner, `/employees/${(await owner.addMember()).member.id}`);
  await clickButton(page, /^Deactivate/);
  await page.getByRole('textbox', { name: 'Last working day' }).fill('31/05/2026');
  await clickButton(page, 'Deactivate');
  await expect(page.getByText('Left on 31/05/2026')).toBeVisible();

  await clickButton(page, 'Reactivate');
  await page.getByRole('textbox', { name: 'Rejoining date' }).fill('08/06/2026');
  await getButton(page, 'Reactivate').last().click();
  await expect(page.getByText(/Since 08\/06\/2026/)).toBeVisible();
});

test('the export keeps a name that starts with = as text', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await owner.addMember({ name: '=1+1' });
  await openApp(page, owner, '/employees');
  await clickButton(page, 'Import or export');
  const { text } = await downloadFile(page, 'Download as CSV');

  expect(text).toContain("'=1+1");
});
