import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { LeaveTypeList } from '@/store/api.generated';

import { ShopFloor } from './real-month/shopFloor';
import { ApiClient, createMobile } from './support/apiClient';
import { chooseOption, clickButton, fillFields, getButton, getText, openTab } from './support/controls';
import { downloadFile, readSheetRows } from './support/files';
import { expect, test } from './support/fixtures';
import { finaliseDraft, setUpCompany } from './support/flows';
import { signInThroughScreens } from './support/signInThroughScreens';

// The README in this directory works out the expected figures.
const DATA_DIRECTORY = path.join(__dirname, 'real-month');

const sortLines = (text: string) => text.trim().split(/\r?\n/).sort();
const readExpectedLines = (fileName: string) =>
  sortLines(readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8'));

/** Returns the columns named by `titles` as sorted CSV lines, with the header. */
function formatColumns(rows: string[][], titles: string[]): string[] {
  const indexes = titles.map((title) => rows[0]?.indexOf(title) ?? -1);
  return rows.map((row) => indexes.map((index) => row[index] ?? '').join(',')).sort();
}

async function completeChecklist(page: Page) {
  await clickButton(page, /^Working hours/);
  await clickButton(page, 'Add shift');
  await fillFields(page, { 'Shift name': 'Night', 'Starts at': '22:00', 'Ends at': '6:00' });
  await chooseOption(page, 'Ends at', 'AM');
  await clickButton(page, 'Save');
  await expect(getText(page, '10:00 PM – 6:00 AM')).toBeVisible();
  await clickButton(page, 'Back');

  await clickButton(page, /^Add your staff/);
  await clickButton(page, 'Import from Excel');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose file'),
  ]);
  await fileChooser.setFiles(path.join(DATA_DIRECTORY, 'staff.csv'));
  await expect(getText(page, '5 people have no mobile number')).toBeVisible();
  await clickButton(page, 'I will mark their attendance');
  await clickButton(page, 'Add 24 employees');
  await clickButton(page, /^Add and send invites/);
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');

  await clickButton(page, 'Skip: Leave allowance');

  await clickButton(page, /^Add holidays/);
  await clickButton(page, 'Add holiday');
  await fillFields(page, { 'Holiday name': 'Dasara', Date: '20/10/2026' });
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Delete Dasara')).toBeVisible();
  await clickButton(page, 'Back');

  await clickButton(page, /^Your payroll rules/);
  for (const question of [/for PF/, /for ESI/, /for professional tax/])
    await chooseOption(page, question, 'Yes');
  await clickButton(page, 'Next');
  await expect(page.getByRole('radio', { name: /Labour Codes/ })).toBeChecked();
  await clickButton(page, 'Save my rules');
}

async function openEmployee(page: Page, name: string) {
  await openTab(page, 'Team');
  await page.getByRole('radio', { name: 'Employees' }).click();
  await page.getByRole('searchbox').fill(name);
  await clickButton(page, new RegExp(name));
}

async function addJoiner(page: Page) {
  await clickButton(page, 'Add employee');
  await fillFields(page, { Name: 'Vikram Singh', Mobile: createMobile(), 'Monthly salary': '20,000' });
  await clickButton(page, 'More details');
  await clickButton(page, 'Next');
  await clickButton(page, 'Next');
  await fillFields(page, {
    'Bank account': '004120000025',
    IFSC: 'cnrb0000412',
    UAN: '1012 0000 0025',
    'ESI number': '5300000025',
  });
  await clickButton(page, 'Save');
  await expect(getText(page, 'Vikram Singh added and invited')).toBeVisible();
}

async function requestLeave(employee: ApiClient, typeName: string, from: string, to: string) {
  const { items } = await employee.get<LeaveTypeList>('/leave/types');
  await employee.post('/leave', { typeId: items.find(({ name }) => name === typeName)?.id, from, to });
}

async function expectFiles(page: Page) {
  const bankFile = await downloadFile(page, 'Download: Bank transfer file');
  expect(sortLines(bankFile.text)).toEqual(readExpectedLines('expected-bank.csv'));

  const pfReturn = await downloadFile(page, 'Download: PF return (ECR)');
  expect(sortLines(pfReturn.text)).toEqual(readExpectedLines('expected-ecr.txt'));

  const esiRows = readSheetRows((await downloadFile(page, 'Download: ESI sheet')).bytes);
  expect(formatColumns(esiRows, esiRows[0] ?? [])).toEqual(readExpectedLines('expected-esi.csv'));

  const registerRows = readSheetRows((await downloadFile(page, 'Download: Salary register')).bytes);
  const [registerHeader = ''] = readFileSync(
    path.join(DATA_DIRECTORY, 'expected-register.csv'),
    'utf8',
  ).split('\n');
  expect(formatColumns(registerRows, registerHeader.split(','))).toEqual(
    readExpectedLines('expected-register.csv'),
  );

  // A ZIP stores the names of its entries uncompressed.
  const slipArchive = await downloadFile(page, 'Download: All salary slips');
  expect(new Set(slipArchive.text.match(/salary-slip-2026-10-.+?\.pdf/g)).size).toBe(25);
}

test('a shop of 25 signs up on the 12th, pays the month and downloads its filings', async ({
  page,
  serverUrl,
  setClock,
}) => {
  test.slow();
  const owner = new ApiClient(serverUrl, createMobile());
  const shopFloor = new ShopFloor(serverUrl, setClock);

  async function launchApp(instant: string) {
    await setClock(instant);
    await page.goto('/');
  }

  await test.step('12/10: the owner signs up and follows the checklist', async () => {
    await launchApp('2026-10-12T11:00:00+05:30');
    await signInThroughScreens(page, owner.mobile);
    await setUpCompany(page, {
      ownerName: 'Ganesh Bhat',
      name: 'Sri Ganesh Sweets',
      stateName: 'Karnataka',
      payrollDay: 2,
    });
    await completeChecklist(page);
    await expect(getText(page, '24 employees')).toBeVisible();
    await expect(getText(page, 'Set up your company')).toBeHidden();
    await shopFloor.signInInvited(await owner.signIn());
  });

  await test.step('14/10: the owner marks the five without smartphones, and gives an advance', async () => {
    await shopFloor.work(13, 14);
    await launchApp('2026-10-15T08:00:00+05:30');
    await clickButton(page, 'Mark the team');
    await clickButton(page, 'Previous day');
    await chooseOption(page, 'Ramu Lal', 'Absent');
    await clickButton(page, 'Set all “Not marked” to present');
    await clickButton(page, 'Save for 5 people');
    await expect(getText(page, 'Attendance saved for 5 people')).toBeVisible();

    await openTab(page, 'More');
    await clickButton(page, 'Advances');
    await clickButton(page, 'Record advance');
    await clickButton(page, 'Employee: Choose');
    await clickButton(page, /Deepa Nair/);
    await fillFields(page, { 'Amount given': '10,000', 'Recover each month': '2,500' });
    await clickButton(page, 'Save');
    await expect(getText(page, '₹2,500 a month, next in October 2026')).toBeVisible();
  });

  await test.step('19/10: one employee has left, one joins, and two ask for leave', async () => {
    await shopFloor.work(15, 17);
    await requestLeave(shopFloor.getClient('Imran Khan'), 'Unpaid', '2026-10-19', '2026-10-21');
    await requestLeave(shopFloor.getClient('Geeta Rao'), 'Casual', '2026-10-22', '2026-10-22');
    await launchApp('2026-10-19T09:00:00+05:30');
    await addJoiner(page);
    await shopFloor.signInInvited(owner);

    await clickButton(page, '2 leave requests');
    for (const name of ['Imran Khan', 'Geeta Rao']) {
      await page.getByRole('group', { name }).getByRole('button', { name: 'Approve' }).click();
    }
    await expect(getText(page, 'Nothing is waiting')).toBeVisible();

    await openEmployee(page, 'Tarun Das');
    await clickButton(page, /^Deactivate/);
    await fillFields(page, { 'Last working day': '17/10/2026' });
    await clickButton(page, 'Deactivate');
    await expect(getText(page, 'Left on 17/10/2026')).toBeVisible();
    shopFloor.remove('Tarun Das');
  });

  await test.step('the owner buys a plan before the trial ends on 26/10', async () => {
    await shopFloor.work(19, 24);
    // Only the phone apps have a store; the development server accepts any receipt.
    await owner.post('/billing/receipt', { planId: 'annual', receipt: owner.mobile });
    await shopFloor.work(26, 31);
  });

  await test.step('02/11: the owner finalises October', async () => {
    await launchApp('2026-11-02T09:00:00+05:30');
    await clickButton(page, /^October 2026 payroll/);
    await clickButton(page, 'Generate draft');
    await clickButton(page, 'Deduct PF for these 2');
    await expect(getText(page, '₹4,81,869')).toBeVisible();
    await finaliseDraft(page);

    await expect(getButton(page, /^Salaries.*₹4,81,869/)).toBeVisible();
    await expect(getButton(page, /^PF.*15\/11\/2026.*₹83,137/)).toBeVisible();
    await expect(getButton(page, /^ESI.*15\/11\/2026.*₹10,446/)).toBeVisible();
    await expect(getText(page, '₹5,84,577')).toBeVisible();
  });

  await test.step('the owner downloads the files and marks everyone as paid', async () => {
    await page.getByRole('radio', { name: 'Files' }).click();
    await expectFiles(page);

    await clickButton(page, 'Mark all as paid');
    await clickButton(page, 'Mark as paid');
    await page.getByRole('radio', { name: 'What to pay' }).click();
    await expect(getText(page, 'All marked paid')).toBeVisible();
  });
});
