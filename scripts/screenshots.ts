import path from 'node:path';

import { chromium, type Browser, type Page } from '@playwright/test';

import type { Language } from '@/store/api.generated';

import {
  completeSample,
  listSamples,
  openSample,
  waitForLayout,
  waitUntilLoaded,
  waitUntilRendered,
  type Sample,
} from '../e2e/routes/openSample';
import { createEmptyCompany, signInToDemoCompany, type SampleCompany } from '../e2e/routes/sampleCompany';
import { WORKED_DATE } from '../e2e/routes/samples';
import { findChromium } from '../e2e/support/findChromium';
import buildProduct from '../e2e/support/globalSetup';
import { startTestServer } from '../e2e/support/testServer';
import { loadEnvFile, ROOT_DIRECTORY } from './commands';
import { parseScreenshotOptions, type ScreenState } from './screenshotOptions';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** Keeps the database apart from those of Playwright's workers, which count from 0. */
const SERVER_INDEX = 99;
const DATA_REQUESTS = /\/api\/v1\/(?!auth\/(otp|refresh))/;

const options = parseScreenshotOptions();

/** Enlarges text as a phone's text size setting does. Icons and tab labels keep their size there too. */
async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate((factor) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!fontFamily.includes('Mukta') || element.closest('[data-testid=tab]')) continue;
      element.dataset.scaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, scale);
}

/** Saves the page as it is, in each width and colour scheme, unless `state` is filtered out. */
async function saveVariants(page: Page, sample: Sample, state: ScreenState, language: Language) {
  if (!options.states.includes(state)) return;
  for (const width of options.widths) {
    await page.setViewportSize({ width, height: options.height });
    for (const colorScheme of options.colorSchemes) {
      await page.emulateMedia({ colorScheme });
      if (options.textScale !== 1) await scaleText(page, options.textScale);
      await waitForLayout(page);
      const variantName = [state, language, colorScheme, width].join('-');
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${sample.name}.png`) });
    }
  }
}

type Capture = (page: Page, sample: Sample, company: SampleCompany, language: Language) => Promise<void>;

const captureFilledAndOffline: Capture = async (page, sample, company, language) => {
  await openSample(page, sample, company, language);
  await completeSample(page, sample, language);
  await saveVariants(page, sample, 'filled', language);
  await page.context().setOffline(true);
  await saveVariants(page, sample, 'offline', language);
};

const captureEmpty: Capture = async (page, sample, company, language) => {
  await openSample(page, sample, company, language);
  await completeSample(page, sample, language);
  await saveVariants(page, sample, 'empty', language);
};

/** Holds every data request for the loading state, and then fails them all. */
const captureLoadingAndError: Capture = async (page, sample, company, language) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(DATA_REQUESTS, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { code: 'INTERNAL' } });
  });
  await openSample(page, sample, company, language);
  await waitUntilRendered(page);
  await saveVariants(page, sample, 'loading', language);
  failRequests();
  await waitUntilLoaded(page, language);
  await saveVariants(page, sample, 'error', language);
};

async function captureSamples(browser: Browser, serverUrl: string, samples: Sample[]): Promise<void> {
  const emptyCompany = await createEmptyCompany(serverUrl, WORKED_DATE);

  for (const sample of samples) {
    // Signing in for each sample keeps the access tokens from expiring in a long run.
    const demoCompany = await signInToDemoCompany(serverUrl);
    const pageLoads: [ScreenState[], Capture, SampleCompany][] = [
      [['filled', 'offline'], captureFilledAndOffline, demoCompany],
    ];
    if (!sample.interact) pageLoads.push([['loading', 'error'], captureLoadingAndError, demoCompany]);
    if (!sample.loadParams) pageLoads.push([['empty'], captureEmpty, emptyCompany]);

    for (const [states, capture, company] of pageLoads) {
      if (!states.some((state) => options.states.includes(state))) continue;
      for (const language of options.languages) {
        const page = await browser.newPage({
          baseURL: serverUrl,
          viewport: { width: options.widths[0] ?? 390, height: options.height },
          deviceScaleFactor: options.pixelRatio,
          timezoneId: 'Asia/Kolkata',
          reducedMotion: 'reduce',
        });
        await capture(page, sample, company, language).catch((error: Error) => {
          console.error(`${sample.name} (${states.join(', ')}; ${language}): ${error.message}`);
          process.exitCode = 1;
        });
        await page.close();
      }
    }
    console.log(sample.name);
  }
}

async function main(): Promise<void> {
  const samples = listSamples().filter(({ name }) => options.routePattern.test(name));
  if (samples.length === 0) throw new Error(`--route ${options.routePattern.source} matches no sample`);
  loadEnvFile();
  buildProduct();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = await startTestServer(SERVER_INDEX, true);
  try {
    await captureSamples(browser, server.url, samples);
  } finally {
    await browser.close();
    await server.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
