import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { signInThroughScreens } from './support/signInThroughScreens';

test('a sign-in survives a reload, with no token in storage', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await page.goto('/');
  await signInThroughScreens(page, owner.mobile);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  const refreshResponse = page.waitForResponse('**/auth/refresh');
  await page.reload();

  expect((await refreshResponse).ok()).toBe(true);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.cookie)).not.toMatch(/token|eyJ/i);
});

test('a lost refresh cookie returns to sign-in', async ({ page, context, createCompany }) => {
  await openApp(page, await createCompany());
  await page.waitForLoadState('networkidle');
  await context.clearCookies();
  await page.reload();

  await expect(page.getByText('You have been signed out')).toBeVisible();
});

test('a member of two companies chooses one', async ({ page, createCompany }) => {
  const owner = await createCompany();
  const otherOwner = await createCompany({ name: 'Gupta Traders' });
  await otherOwner.addMember({ mobile: owner.mobile });
  await page.goto('/');
  await signInThroughScreens(page, owner.mobile);
  await page.getByRole('button', { name: /Gupta Traders/ }).click();

  await expect(page.getByRole('tab', { name: 'Leave' })).toBeVisible();
});

test('Create company opens Company setup for a user who already has one', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await page.goto('/');
  await signInThroughScreens(page, owner.mobile, { buttonName: 'Create company' });

  await expect(page.getByLabel(/company name|business name/i)).toBeVisible();
});
