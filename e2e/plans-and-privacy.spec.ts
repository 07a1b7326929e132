import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

test.beforeEach(({ setClock }) => setClock('2026-06-01T10:00:00+05:30'));

test('a purchase lifts the read-only notice without a reload', async ({ page, createCompany, setClock }) => {
  const owner = await createCompany();
  await setClock('2026-07-01T10:00:00+05:30');
  await openApp(page, owner);
  await pressButton(page, 'Read-only: no plan');
  await expect(page.getByText(owner.member.companyId)).toBeVisible();

  await owner.post('/billing/receipt', { planId: 'annual', receipt: owner.member.companyId });

  await expect(page.getByText('365 days left')).toBeVisible();
});

test('the owner erases an employee’s data, and the log records it', async ({ page, createCompany }) => {
  const owner = await createCompany();
  const employee = await owner.addMember({ name: 'Ravi Kumar' });
  await employee.post('/deletion-requests', { reason: 'Moving to Pune' });
  await openApp(page, owner);

  await pressButton(page, '1 data deletion request');
  await pressButton(page, 'Erase data');
  await pressButton(page, 'Erase for good');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  await expect(employee.get('/dashboard')).rejects.toThrow('401');
  await page.goto('/activity');
  await expect(page.getByRole('button', { name: 'Personal data erased' })).toContainText('Ravi Kumar');
});

test('an employee of an expired company requests deletion', async ({ page, createCompany, setClock }) => {
  const employee = await (await createCompany()).addMember();
  await setClock('2026-07-01T10:00:00+05:30');
  await openApp(page, employee, '/delete-my-data');

  await pressButton(page, 'Request deletion');
  await pressButton(page, 'Send request');

  await expect(page.getByText('Waiting for the owner')).toBeVisible();
});

test('the owner of an expired company exports it and deletes it', async ({
  page,
  createCompany,
  setClock,
}) => {
  const owner = await createCompany({ name: 'Sharma Traders' });
  await setClock('2026-07-01T10:00:00+05:30');
  await openApp(page, owner, '/delete-company');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Download all data');
  expect((await download).suggestedFilename()).toBe('kaamkaaj-2026-07-01.zip');
  await page.getByRole('textbox', { name: 'Company name' }).fill('sharma traders');
  await pressButton(page, 'Delete everything');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(owner.get('/dashboard')).rejects.toThrow('401');
});
