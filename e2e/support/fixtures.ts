import { test as base, expect } from '@playwright/test';

import type { CompanyInput } from '@/store/api.generated';

import { ApiClient, createMobile, OFFICE_COORDINATES } from './apiClient';
import { startTestServer } from './testServer';

interface WorkerFixtures {
  /** Seeds the demo company and freezes the server at DEMO_TIME. Set it for a whole file with `test.use`. */
  hasDemoCompany: boolean;
  serverUrl: string;
}

interface TestFixtures {
  /** Creates a company with a new owner, and returns the owner's client. */
  createCompany: (overrides?: Partial<CompanyInput>) => Promise<ApiClient>;
  /** Freezes the server's business time and sets the browser's clock, until the test ends. */
  setClock: (instant: string) => Promise<void>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  hasDemoCompany: [false, { scope: 'worker', option: true }],

  serverUrl: [
    async ({ hasDemoCompany }, use, { parallelIndex }) => {
      const server = await startTestServer(parallelIndex, hasDemoCompany);
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ serverUrl }, use) => use(serverUrl),
  geolocation: { ...OFFICE_COORDINATES, accuracy: 10 },
  permissions: ['geolocation'],

  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  createCompany: ({ serverUrl }, use) =>
    use(async (overrides) => {
      const owner = await new ApiClient(serverUrl, createMobile()).signIn();
      return owner.createCompany(overrides);
    }),

  setClock: async ({ context, request }, use) => {
    await use(async (instant) => {
      await request.put('/dev/clock', { data: { now: instant }, failOnStatusCode: true });
      await context.clock.setSystemTime(instant);
    });
    await request.delete('/dev/clock', { failOnStatusCode: true });
  },
});

export { expect };
