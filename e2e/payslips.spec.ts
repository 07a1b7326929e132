import type { PayrollRun } from '@/store/api.generated';

import type { ApiClient } from './support/apiClient';
import { downloadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

async function finaliseJune(owner: ApiClient): Promise<PayrollRun> {
  const run = await owner.post<PayrollRun>('/payroll/runs', { month: '2026-06' });
  return owner.post(`/payroll/runs/${run.id}/finalise`);
}

test.beforeEach(({ setClock }) => setClock('2026-07-01T08:00:00+05:30'));

test('an employee opens a slip, reads how PF was worked out and downloads it', async ({
  page,
  createCompany,
}) => {
  const owner = await createCompany();
  const employee = await owner.addMember();
  await finaliseJune(owner);
  await openApp(page, employee, '/salary');

  await page.getByRole('button', { name: /June 2026/ }).click();
  await page.getByRole('button', { name: 'Provident fund (PF): ₹1,800' }).click();
  await expect(page.getByText(/12% of ₹15,000/)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).last().click();

  const pdf = await downloadFile(page, 'Download');
  expect(pdf.name).toBe('salary-slip-2026-06-ravi-kumar.pdf');
  expect(pdf.text).toMatch(/^%PDF-/);
});

test('an absence on the Salary tab opens a correction request', async ({ page, createCompany, setClock }) => {
  const employee = await (await createCompany()).addMember();
  await setClock('2026-07-03T08:00:00+05:30');
  await openApp(page, employee, '/salary');

  await page.getByRole('button', { name: /02\/07\/2026/ }).click();

  await expect(page).toHaveURL(/2026-07-02\/correction-request/);
});

test('the owner downloads the bank file and sees whom it leaves out', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await owner.addMember({ bankAccount: '000123456789', ifsc: 'HDFC0001234', uan: '100000000001' });
  await owner.addMember({ name: 'Meena Iyer', paymentMode: 'cash', uan: '100000000002' });
  const run = await finaliseJune(owner);
  await openApp(page, owner, `/payroll/runs/${run.id}`);

  await page.getByRole('radio', { name: 'Files' }).click();
  const bankFile = await downloadFile(page, 'Download: Bank transfer file');
  expect(bankFile.text).toContain('NEFT,Ravi Kumar,000123456789,HDFC0001234,28200.00');
  expect(bankFile.text).not.toContain('Meena');

  await page.getByRole('button', { name: '1 person left out' }).click();
  await expect(page.getByText('Paid by UPI or in cash (1)')).toBeVisible();
});
