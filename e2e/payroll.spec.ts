import type { Page } from '@playwright/test';

import type { PayrollRun } from '@/store/api.generated';

import type { ApiClient } from './support/apiClient';
import { getButton, getText } from './support/controls';
import { expect, test } from './support/fixtures';
import { declinePfAndEsi, finaliseDraft } from './support/flows';
import { openApp } from './support/openApp';

async function generateDraft(page: Page, user: ApiClient) {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Payroll' }).click();
  await getButton(page, 'Generate draft').click();
}

async function createFinalisedJune(owner: ApiClient): Promise<PayrollRun> {
  const run = await owner.post<PayrollRun>('/payroll/runs', { month: '2026-06' });
  return owner.post(`/payroll/runs/${run.id}/finalise`);
}

// Members first sign in on payday, so every day of June is paid.
test.beforeEach(({ setClock }) => setClock('2026-07-01T10:00:00+05:30'));

test('acceptance 9: HR finalises in four taps, and the slip shows PF, no ESI and the net', async ({
  page,
  createCompany,
}) => {
  const owner = await createCompany();
  const hr = await owner.addMember({ name: 'Meera Nair', appRole: 'hr', salary: undefined });
  const employee = await owner.addMember({
    salary: { basic: 2_000_000, hra: 1_000_000, pfOptIn: true, monthlyTds: 50_000 },
  });

  await generateDraft(page, hr);
  await finaliseDraft(page);

  await openApp(page, employee);
  await page.getByRole('tab', { name: 'Salary' }).click();
  await getButton(page, /June 2026/).click();
  await expect(getButton(page, /(PF|Provident).*₹1,800/)).toBeVisible();
  await expect(getText(page, '₹27,700').first()).toBeVisible();
  await expect(getText(page, /ESI/)).toHaveCount(0);
});

test('acceptance 10: a gross of ₹18,000 without PF deducts ₹135 of ESI', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await owner.addMember({ salary: { basic: 1_200_000, hra: 600_000 } });

  await generateDraft(page, owner);
  await getButton(page, /Ravi Kumar.*Gross/).click();
  await getButton(page, 'See the full slip').click();

  await expect(getButton(page, /ESI.*₹135/)).toBeVisible();
});

test('acceptance 11: a finalised run cannot be edited or repeated', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await owner.addMember();
  const run = await createFinalisedJune(owner);

  await openApp(page, owner, '/payroll');
  await expect(getText(page, 'Finalised')).toBeVisible();
  await getButton(page, 'Pick another month').click();
  await page.getByLabel('June 2026', { exact: true }).click();

  await expect(page).toHaveURL(new RegExp(run.id));
  await getButton(page, /Ravi Kumar.*Gross/).click();
  await expect(getText(page, 'Open salary slip')).toBeVisible();
  await expect(getButton(page, /^(Finalise|More options|Save)$/)).toHaveCount(0);
  await expect(owner.post('/payroll/runs', { month: '2026-06' })).rejects.toThrow('RUN_EXISTS');
});

test('the owner answers the rules before finalising, and the draft follows them', async ({
  page,
  createCompany,
}) => {
  const owner = await createCompany({ state: 'DL' });
  await owner.addMember();
  await generateDraft(page, owner);

  await getButton(page, 'Finalise').click();
  await declinePfAndEsi(page);

  await expect(getText(page, 'Gross ₹30,000')).toBeVisible();
  await finaliseDraft(page);
});

test('a deduction above the pay blocks finalising until it is lowered', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await owner.addMember();
  await generateDraft(page, owner);

  await getButton(page, /Ravi Kumar.*Gross/).click();
  await getButton(page, 'Add deduction').click();
  await page.getByLabel('Amount').fill('40,000');
  await page.getByLabel('What is it for?').fill('Damage');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Net below ₹0')).toBeVisible();
  await expect(getButton(page, 'Finalise')).toBeDisabled();

  await getButton(page, /Ravi Kumar.*Gross/).click();
  await page.getByLabel('Amount').fill('400');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Ravi Kumar.*₹27,800/)).toBeVisible();
  await expect(getButton(page, 'Finalise')).toBeEnabled();
});

test("an absence marked after finalising is deducted from the next month's draft in one tap", async ({
  page,
  createCompany,
}) => {
  const owner = await createCompany();
  const employee = await owner.addMember();
  await createFinalisedJune(owner);
  await owner.send('PUT', '/attendance/corrections', {
    reason: 'Did not come',
    items: [{ memberId: employee.member.id, date: '2026-06-29', status: 'absent' }],
  });

  await generateDraft(page, owner);
  await expect(getText(page, 'Was paid ₹1,000 too much')).toBeVisible();
  await getButton(page, 'Deduct now: Ravi Kumar').click();

  await expect(getText(page, '−₹1,000 from June')).toBeVisible();
  await expect(getText(page, 'Differences from last month')).toHaveCount(0);
});

test('a recorded advance is recovered by the next run', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await owner.addMember();
  await createFinalisedJune(owner);
  await openApp(page, owner, '/advances');

  await getButton(page, 'Record advance').click();
  await getButton(page, 'Employee: Choose').click();
  await getButton(page, /Ravi Kumar/).click();
  await page.getByLabel('Amount given').fill('10,000');
  await page.getByLabel('Recover each month').fill('4,000');
  await getButton(page, 'Save').click();
  await expect(getText(page, '₹4,000 a month, next in July 2026')).toBeVisible();

  await generateDraft(page, owner);
  await expect(getText(page, '−₹4,000 from June')).toBeVisible();
});
