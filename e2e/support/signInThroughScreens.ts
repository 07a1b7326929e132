import { expect, type Page } from '@playwright/test';

import { readLatestCode } from '../../dev/readLatestCode';

interface SignInOptions {
  buttonName?: 'Send code' | 'Create company';
  /** Defaults to the newest code that the development server holds for the address. */
  readCode?: () => Promise<string> | string;
}

/** Goes through Welcome, which must be open, and Code. `address` is a mobile number or an e-mail address. */
export async function signInThroughScreens(
  page: Page,
  address: string,
  {
    buttonName = 'Send code',
    readCode = () => readLatestCode(new URL(page.url()).origin, address),
  }: SignInOptions = {},
): Promise<void> {
  await page.getByLabel('Mobile number or e-mail').fill(address);
  await page.getByRole('button', { name: buttonName }).click();
  const codeInput = page.getByLabel('6-digit code');
  await expect(codeInput).toBeFocused();
  await codeInput.fill(await readCode());
}
