import { expect, type Page } from '@playwright/test';

import { readLatestCode } from '../../dev/readLatestCode';

/** Goes through Welcome, which must be open, and Code. */
export async function signInThroughScreens(
  page: Page,
  mobile: string,
  buttonName: 'Send code' | 'Create company' = 'Send code',
): Promise<void> {
  await page.getByLabel('Mobile number or e-mail').fill(mobile);
  await page.getByRole('button', { name: buttonName }).click();
  const codeInput = page.getByLabel('6-digit code');
  await expect(codeInput).toBeFocused();
  await codeInput.fill(await readLatestCode(new URL(page.url()).origin, mobile));
}
