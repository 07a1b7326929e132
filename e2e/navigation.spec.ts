import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test('the browser’s Back and Forward move between tabs', async ({ page, createCompany }) => {
  await openApp(page, await createCompany());
  await page.getByRole('tab', { name: 'Approvals' }).click();
  await expect(page).toHaveURL('/approvals');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page).toHaveURL('/more');

  await page.goBack();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Approvals');
  await page.goForward();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('More');
});

test('a URL opens its screen above the first screen of its tab', async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/leave/types');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL('/more');
});

test('a URL for another role opens Home', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await openApp(page, await owner.addMember(), '/approvals');

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL('/');
});

test('the tab bar is hidden while a form is open', async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/announcements');
  await page.getByRole('button', { name: 'New announcement' }).click();
  await expect(page.getByLabel('Title')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab')).toHaveCount(5);
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false });

  test('the tabs become a sidebar', async ({ page, createCompany }) => {
    await openApp(page, await createCompany());

    await expect(page.getByRole('navigation').getByRole('tab')).toHaveCount(5);
  });
});

test('a list keeps its scroll position below another screen', async ({ page, createCompany }) => {
  const owner = await createCompany();
  for (let index = 10; index < 40; index++) await owner.addMember({ name: `Worker ${index}` });
  await openApp(page, owner, '/employees');
  await page.getByRole('button', { name: 'Worker 10' }).hover();
  await page.mouse.wheel(0, 1500);
  const row = page.getByRole('button', { name: 'Worker 30' });
  await row.click();
  await expect(page).toHaveURL(/\/employees\/.+/);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(row).toBeInViewport();
});
