import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createMobile } from './support/apiClient';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { signInThroughScreens } from './support/signInThroughScreens';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('a new user sets up a company with an office at their location', async ({ page }) => {
  await page.goto('/');
  await signInThroughScreens(page, createMobile());
  await page.getByLabel('Your name').fill('Suresh Gupta');
  await page.getByLabel('Company name').fill('Gupta Sweets');
  await clickButton(page, 'State: Choose');
  await page.getByRole('radio', { name: 'Karnataka' }).click();
  await clickButton(page, 'Next');
  await clickButton(page, 'Use my current location');
  await expect(page.getByLabel('Coordinates')).toHaveValue('12.971600, 77.594600');
  await clickButton(page, 'Start free trial');

  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, 'Offices');
  await expect(page.getByText('Main office')).toBeVisible();
});

test('a night shift can be added and deleted', async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/settings/shifts');
  await clickButton(page, 'Add shift');
  await page.getByLabel('Shift name').fill('Watchman');
  await page.getByRole('textbox', { name: 'Starts at' }).fill('22:00');
  await page.getByRole('radiogroup', { name: 'Ends at' }).getByRole('radio', { name: 'AM' }).click();
  await clickButton(page, 'Save');
  await expect(page.getByText('10:00 PM – 6:30 AM')).toBeVisible();

  await clickButton(page, 'Delete Watchman');
  await clickButton(page, 'Delete');
  await expect(page.getByText('10:00 PM – 6:30 AM')).toBeHidden();
});

test('a shift in use names its members and stays', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await owner.addMember({ name: 'Ravi Kumar' });
  await openApp(page, owner, '/settings/shifts');
  await clickButton(page, 'Delete General');
  await clickButton(page, 'Delete');

  await expect(page.getByRole('alert')).toContainText('Ravi Kumar');
  await expect(page.getByText('9:30 AM – 6:30 PM')).toBeVisible();
});

test('the national holidays are added in one tap', async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/holidays');
  await clickButton(page, 'Add all');

  await expect(page.getByRole('button', { name: /^Delete / })).toHaveCount(3);
  await expect(page.getByText('National holidays')).toBeHidden();
});

test('a date picked from the calendar fills its field', async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/holidays');
  await clickButton(page, 'Add holiday');
  await page.getByRole('textbox', { name: 'Date' }).fill('01/11/2026');
  await clickButton(page, 'Open calendar');
  await page.getByTestId('react-native-paper-dates-day-2026-10-8').click();

  await expect(page.getByRole('textbox', { name: 'Date' })).toHaveValue('08/11/2026');
});

test('a renamed company shows its new name', async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/more');
  await clickButton(page, 'Company');
  await page.getByLabel('Company name').fill('Verma & Sons');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: /My companies/ })).toContainText('Verma & Sons');
});

test("the browser's Back asks before discarding a form", async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/settings/offices');
  await clickButton(page, 'Add office');
  await page.getByLabel('Office name').fill('Godown');
  await page.goBack();
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Office name')).toHaveValue('Godown');
});

test('the chosen language survives a reload', async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/more');
  await page.getByText('हिन्दी में चलाएँ').click();
  await page.reload();

  await expect(page.getByRole('button', { name: 'साइन आउट करें' })).toBeVisible();
});

const overlays = [
  { name: 'a form with errors', path: '/settings/offices/edit', buttons: ['Save'], text: 'This is required' },
  { name: 'an option sheet', path: '/companies/new', buttons: ['State: Choose'], text: 'Assam' },
  { name: 'a confirmation', path: '/settings/shifts', buttons: ['Delete General'], text: 'Delete General?' },
  {
    name: 'the calendar',
    path: '/settings/shifts',
    buttons: ['General 9:30 AM – 6:30 PM Off: Sun 10 min grace', 'Open calendar'],
    text: '28',
  },
];

for (const { name, path, buttons, text } of overlays) {
  test(`${name} has no serious accessibility violation`, async ({ page, createCompany }) => {
    await openApp(page, await createCompany(), path);
    for (const button of buttons) await clickButton(page, button);
    await expect(page.getByText(text, { exact: true }).first()).toBeAttached();

    await expect.poll(() => listSeriousViolations(page)).toEqual([]);
  });
}
