import type { Page } from '@playwright/test';

import { createMobile } from './support/apiClient';
import { clickButton, fillFields, getButton, getText, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { declinePfAndEsi, finaliseDraft, setUpCompany } from './support/flows';
import { signInThroughScreens } from './support/signInThroughScreens';

async function switchUser(page: Page, mobile: string) {
  await openTab(page, 'More');
  await clickButton(page, 'Sign out');
  await signInThroughScreens(page, mobile);
}

test('from the first sign-in to a salary slip', async ({ page, setClock }) => {
  test.slow();
  const ownerMobile = createMobile();
  const employeeMobile = createMobile();

  await test.step('the owner signs in and creates a company', async () => {
    await setClock('2026-06-29T09:00:00+05:30');
    await page.goto('/');
    await clickButton(page, 'Create company');
    await signInThroughScreens(page, ownerMobile);
    await setUpCompany(page, {
      ownerName: 'Asha Verma',
      name: 'Verma Stores',
      stateName: 'Delhi',
      payrollDay: 1,
    });
    await expect(getText(page, '0 employees')).toBeVisible();
    await expect(getText(page, 'Free trial ends in 14 days')).toBeVisible();
  });

  await test.step('the owner adds an employee', async () => {
    await clickButton(page, 'Add employee');
    await fillFields(page, {
      Name: 'Ravi Kumar',
      Mobile: employeeMobile,
      'Date of joining': '01/04/2026',
      'Monthly salary': '30,000',
    });
    await clickButton(page, 'Save');
    await expect(getText(page, 'Ravi Kumar added and invited')).toBeVisible();
    await expect(getText(page, '1 employee')).toBeVisible();
  });

  await test.step('the employee signs in, and punches in and out', async () => {
    await setClock('2026-06-29T09:28:00+05:30');
    await switchUser(page, employeeMobile);
    await clickButton(page, 'Punch in');
    await expect(getText(page, '9:28 AM')).toBeVisible();

    await setClock('2026-06-29T18:35:00+05:30');
    await clickButton(page, 'Punch out');
    await expect(getText(page, '6:35 PM')).toBeVisible();
  });

  await test.step('the employee applies for a day of unpaid leave', async () => {
    await clickButton(page, 'Apply for leave');
    await page.getByRole('radio', { name: /Unpaid/ }).click();
    await fillFields(page, { From: '30/06/2026', To: '30/06/2026', Reason: 'Going to my village' });
    await clickButton(page, 'Send request');
    await openTab(page, 'Leave');
    await expect(getText(page, 'Pending')).toBeVisible();
  });

  await test.step('the owner approves it', async () => {
    await switchUser(page, ownerMobile);
    await clickButton(page, '1 leave request');
    await expect(getText(page, /Going to my village/)).toBeVisible();
    await clickButton(page, 'Approve');
    await expect(getText(page, 'Nothing is waiting')).toBeVisible();
  });

  await test.step('the owner generates and finalises payroll', async () => {
    await setClock('2026-07-01T10:00:00+05:30');
    await openTab(page, 'Payroll');
    await clickButton(page, 'Generate draft');
    await clickButton(page, 'Finalise');
    await declinePfAndEsi(page);
    await expect(getButton(page, /Ravi Kumar.*29 of 30 days.*₹29,000/)).toBeVisible();
    await finaliseDraft(page);
  });

  await test.step('the employee opens the slip', async () => {
    await switchUser(page, employeeMobile);
    await openTab(page, 'Salary');
    await clickButton(page, /June 2026/);
    await expect(getText(page, 'Salary slip')).toBeVisible();
    await expect(getText(page, '₹29,000').first()).toBeVisible();
    await expect(getText(page, /Twenty.Nine Thousand/i)).toBeVisible();
  });
});
