import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findOverflowingTexts } from './routes/findOverflowingTexts';
import { completeSample, listSamples, openSample, waitForLayout } from './routes/openSample';
import { signInToDemoCompany } from './routes/sampleCompany';
import { expect, test } from './support/fixtures';

test.describe.configure({ mode: 'parallel' });
test.use({
  hasDemoCompany: true,
  viewport: { width: 320, height: 1400 },
  isMobile: false,
  colorScheme: 'light',
});

/** Returns axe's serious and critical violations. */
async function findViolations(page: Page): Promise<string[]> {
  await waitForLayout(page);
  // The app has no frames, and legacy mode saves opening a second page for each analysis.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

for (const sample of listSamples()) {
  test(`${sample.name} is accessible, fits 320 wide in Hindi and logs no error`, async ({
    page,
    serverUrl,
  }) => {
    const consoleErrors: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') consoleErrors.push(`${message.text()} ${message.location().url}`);
    });
    await openSample(page, sample, await signInToDemoCompany(serverUrl), 'hi');
    await completeSample(page, sample, 'hi');

    expect.soft(await findOverflowingTexts(page), 'overflow').toEqual([]);
    expect.soft(await findViolations(page), 'light and narrow').toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.setViewportSize({ width: 1280, height: 800 });
    expect.soft(await findViolations(page), 'dark and wide').toEqual([]);
    expect(consoleErrors).toEqual([]);
  });
}
