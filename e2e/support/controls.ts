import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Leaves out the screens below the top one, which stay in the document. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function chooseOption(page: Page, groupName: string | RegExp, name: string | RegExp): Promise<void> {
  return page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name }).click();
}

/** Fills the text fields whose labels start with the keys of `values`. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name: new RegExp(`^${label}`) }).fill(value);
  }
}
