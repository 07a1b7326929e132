import { expect, type Page } from '@playwright/test';

import { chooseOption, clickButton, fillFields, getText } from './controls';

interface CompanyDetails {
  ownerName: string;
  name: string;
  stateName: string;
  payrollDay: number;
}

/** Goes through Company setup, which must be open, with the office at the browser's location. */
export async function setUpCompany(page: Page, { ownerName, name, stateName, payrollDay }: CompanyDetails) {
  await fillFields(page, { 'Your name': ownerName, 'Company name': name, 'Payroll day': String(payrollDay) });
  await clickButton(page, 'State: Choose');
  await page.getByRole('radio', { name: stateName }).click();
  await clickButton(page, 'Next');
  await clickButton(page, 'Use my current location');
  await expect(page.getByLabel('Coordinates')).not.toBeEmpty();
  await clickButton(page, 'Start free trial');
  await expect(getText(page, `${name} is ready`)).toBeVisible();
}

/** Answers "Your payroll rules", which must be open, in a state without professional tax. */
export async function declinePfAndEsi(page: Page) {
  await chooseOption(page, /for PF/, 'No');
  await chooseOption(page, /for ESI/, 'No');
  await clickButton(page, 'Save my rules');
}

/** Finalises the open draft. */
export async function finaliseDraft(page: Page) {
  await clickButton(page, 'Finalise');
  await clickButton(page, 'Finalise and publish slips');
  await expect(getText(page, /^Finalised · /)).toBeVisible();
}
