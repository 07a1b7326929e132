import type { Page } from '@playwright/test';

import type { Session } from '@/store/api.generated';
import { sessionReceived, sessionSlice } from '@/store/sessionSlice';
import type { Settings } from '@/store/settingsSlice';

import type { ApiClient } from './apiClient';

/** Opens `path` signed in as `user`, without going through the sign-in screens. */
export async function openApp(page: Page, user: ApiClient, path = '/', overrides: Partial<Settings> = {}) {
  // The page's request context shares its cookies, so the refresh cookie reaches the browser.
  const response = await page.request.post('/api/v1/auth/otp/verify', {
    headers: { 'X-Session-Transport': 'cookie' },
    data: { mobile: user.mobile, code: await user.requestCode() },
    failOnStatusCode: true,
  });
  const session = sessionSlice.reducer(undefined, sessionReceived((await response.json()) as Session));
  const settings: Settings = { language: 'en', appearance: 'light', ...overrides };

  // Any page of the origin gives access to its storage; this one does not start the app.
  await page.goto('/healthz');
  await page.evaluate(
    (slices) => {
      localStorage.removeItem('home');
      Object.entries(slices).forEach(([name, state]) => localStorage.setItem(name, JSON.stringify(state)));
    },
    { session, settings },
  );
  await page.goto(path);
}
