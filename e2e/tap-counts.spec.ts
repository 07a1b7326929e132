import type { Page } from '@playwright/test';

import type { LeaveTypeList } from '@/store/api.generated';

import { clickButton, getButton, getText, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { finaliseDraft } from './support/flows';
import { openApp } from './support/openApp';

/** Returns a function that reads how many taps the app has received. Call it before the app opens. */
async function countTaps(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction('recordTap', () => (tapCount += 1));
  await page.addInitScript("addEventListener('pointerdown', () => recordTap(), true)");
  return () => tapCount;
}

test.beforeEach(({ setClock }) => setClock('2026-07-01T09:25:00+05:30'));

test('a punch takes one tap from launch, without scrolling', async ({ page, createCompany }) => {
  const getTapCount = await countTaps(page);
  await openApp(page, await (await createCompany()).addMember());
  await expect(getButton(page, 'Punch in')).toBeInViewport({ ratio: 1 });

  await clickButton(page, 'Punch in');

  await expect(getText(page, '9:25 AM')).toBeVisible();
  expect(getTapCount()).toBe(1);
});

test('approving leave takes at most two taps from launch', async ({ page, createCompany }) => {
  const owner = await createCompany();
  const employee = await owner.addMember();
  const { items } = await employee.get<LeaveTypeList>('/leave/types');
  await employee.post('/leave', { typeId: items[0]?.id, from: '2026-07-06', to: '2026-07-06' });
  const getTapCount = await countTaps(page);
  await openApp(page, owner);

  await openTab(page, 'Approvals');
  await clickButton(page, 'Approve');

  await expect(getText(page, 'Nothing is waiting')).toBeVisible();
  expect(await employee.get('/leave')).toMatchObject({ items: [{ status: 'approved' }] });
  expect(getTapCount()).toBeLessThanOrEqual(2);
});

test('a routine payroll takes at most six taps from launch to the bank file', async ({
  page,
  createCompany,
}) => {
  const owner = await createCompany();
  await owner.addMember({ bankAccount: '000123456789', ifsc: 'HDFC0001234', uan: '100000000001' });
  await owner.post('/payroll/settings', { effectiveMonth: '2026-06', pfRegistered: true });
  const getTapCount = await countTaps(page);
  await openApp(page, owner);

  await openTab(page, 'Payroll');
  await clickButton(page, 'Generate draft');
  await finaliseDraft(page);
  await page.getByRole('radio', { name: 'Files' }).click();
  await clickButton(page, 'Download: Bank transfer file');

  await expect(getText(page, /^Saved .*\.csv$/)).toBeVisible();
  expect(getTapCount()).toBeLessThanOrEqual(6);
});
