import { expect, type Page } from '@playwright/test';

import { ROUTE_DEFINITIONS } from '@/app/navigation/routeDefinitions';
import en from '@/shared/i18n/locales/en';
import hi from '@/shared/i18n/locales/hi';
import type { Language } from '@/store/api.generated';
import type { Settings } from '@/store/settingsSlice';

import { openApp } from '../support/openApp';
import { DEMO_TIME } from '../support/testServer';
import type { SampleCompany } from './sampleCompany';
import { ROUTE_SAMPLES, type RouteSample } from './samples';

export interface Sample extends RouteSample {
  /** The route's name and the variant, such as `Home-owner`. */
  name: string;
  pathPattern: string;
}

const TEXTS = { en, hi };
const LOAD_TIMEOUT_MS = 30_000;

/** Returns the samples of every route in the route table. Throws when a route has none. */
export function listSamples(): Sample[] {
  return ROUTE_DEFINITIONS.flatMap(({ name, path }) => {
    const samples = ROUTE_SAMPLES[name];
    if (!samples?.length) throw new Error(`route ${name} has no sample in e2e/routes/samples.ts`);
    return samples.map((sample) => ({
      ...sample,
      name: sample.variant ? `${name}-${sample.variant}` : name,
      pathPattern: path,
    }));
  });
}

/** Puts the sample's params into its path pattern, and those that the pattern lacks into the query string. */
async function buildUrl(sample: Sample, company: SampleCompany): Promise<string> {
  const query = new URLSearchParams({ ...sample.params, ...(await sample.loadParams?.(company)) });
  const path = sample.pathPattern.replace(/:(\w+)/g, (_match, name: string) => {
    const value = query.get(name);
    if (value === null) throw new Error(`sample ${sample.name} lacks the param ${name}`);
    query.delete(name);
    return value;
  });
  return query.size > 0 ? `/${path}?${query}` : `/${path}`;
}

/** Opens the sample's URL at DEMO_TIME. The app follows the page's emulated colour scheme. */
export async function openSample(page: Page, sample: Sample, company: SampleCompany, language: Language) {
  const url = await buildUrl(sample, company);
  const settings: Settings = { language, appearance: 'system' };
  await page.clock.setSystemTime(DEMO_TIME);
  if (sample.role) return openApp(page, company[sample.role], url, settings);

  await page.addInitScript((json) => localStorage.setItem('settings', json), JSON.stringify(settings));
  await page.goto(url);
}

/** Waits until the screen shows no skeleton or spinner, and runs the sample's interaction. */
export async function completeSample(page: Page, sample: Sample, language: Language): Promise<void> {
  await waitUntilLoaded(page, language);
  if (sample.interact) {
    await sample.interact(page, TEXTS[language]);
    await waitUntilLoaded(page, language);
  }
  await expect(page).toHaveURL(new RegExp(`/${sample.pathPattern.replace(/:\w+/g, '[^/]+')}(\\?|$)`));
}

export async function waitUntilLoaded(page: Page, language: Language): Promise<void> {
  await waitUntilRendered(page);
  const loadingIndicators = page.getByRole('progressbar', { name: TEXTS[language].common.states.loading });
  await expect(loadingIndicators).toHaveCount(0, { timeout: LOAD_TIMEOUT_MS });
  await waitForLayout(page);
}

/** Waits until the screen's own module has rendered, which may be as a skeleton. */
export async function waitUntilRendered(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor({ timeout: LOAD_TIMEOUT_MS });
}

/** Waits for fonts and CSS animations, and for the frames in which React Native's `onLayout` takes effect. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
}
