import type { Page } from '@playwright/test';

import type { Session } from '@/store/api.generated';

import { clickButton, fillFields, getText, openTab } from './support/controls';
import { downloadFile } from './support/files';
import { expect, test as base } from './support/fixtures';
import { declinePfAndEsi, finaliseDraft, setUpCompany } from './support/flows';
import { startMailServer, type MailServer } from './support/mailServer';
import { startProductionServer } from './support/productionServer';
import { signInThroughScreens } from './support/signInThroughScreens';

const BUILD_TIMEOUT = 600_000;

const test = base.extend<object, { mailServer: MailServer }>({
  mailServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    async ({}, use) => {
      const mailServer = await startMailServer();
      await use(mailServer);
      await mailServer.stop();
    },
    { scope: 'worker' },
  ],

  serverUrl: [
    async ({ mailServer }, use) => {
      const server = await startProductionServer(mailServer.url);
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT },
  ],
});

/** Returns a list that receives each violation of the content security policy. */
async function collectPolicyViolations(page: Page): Promise<string[]> {
  const violations: string[] = [];
  await page.exposeFunction('recordViolation', (violation: string) => violations.push(violation));
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => recordViolation(`${event.violatedDirective} ${event.blockedURI}`))",
  );
  return violations;
}

test('an owner signs in by e-mail and reaches a finalised slip under the content policy', async ({
  page,
  mailServer,
}) => {
  const email = 'asha@verma.example';
  const violations = await collectPolicyViolations(page);
  const response = await page.goto('/');
  expect(response?.headers()['content-security-policy']).toContain("default-src 'self'");

  await signInThroughScreens(page, email, { readCode: () => mailServer.readLatestCode(email) });
  await setUpCompany(page, {
    ownerName: 'Asha Verma',
    name: 'Verma Stores',
    stateName: 'Delhi',
    payrollDay: 1,
  });
  // The clock is real here. Someone who does not punch is paid in full, whichever month is due.
  await clickButton(page, 'Add employee');
  await page.getByRole('switch', { name: /Mark attendance for them/ }).click();
  await fillFields(page, { Name: 'Gopal Das', 'Date of joining': '01/01/2020', 'Monthly salary': '30,000' });
  await clickButton(page, 'Save');
  await clickButton(page, /^Your payroll rules/);
  await declinePfAndEsi(page);
  await openTab(page, 'Payroll');
  await clickButton(page, 'Generate draft');
  await finaliseDraft(page);
  await clickButton(page, /Gopal Das.*Gross/);
  await clickButton(page, 'Open salary slip');
  await expect(page).toHaveURL(/payslips/);
  await page.reload();

  await expect(getText(page, /Thirty Thousand/i)).toBeVisible();
  expect((await downloadFile(page, 'Download')).text).toMatch(/^%PDF-/);
  expect(violations).toEqual([]);
});

test('the development routes do not exist', async ({ request }) => {
  const messages = await request.get('/dev/messages?to=asha@verma.example');
  const clock = await request.put('/dev/clock', { data: { now: '2026-06-01T00:00:00Z' } });

  expect([messages.status(), clock.status()]).toEqual([404, 404]);
});

test('a made-up receipt is refused', async ({ request, mailServer }) => {
  const email = 'suresh@gupta.example';
  const post = (path: string, data: object, session?: Session) =>
    request.post(`/api/v1${path}`, {
      data,
      headers: session && { Authorization: `Bearer ${session.accessToken}` },
    });
  await post('/auth/otp/request', { email });
  const user = (await (
    await post('/auth/otp/verify', { email, code: mailServer.readLatestCode(email) })
  ).json()) as Session;
  const office = { name: 'Shop', lat: 28.65, lng: 77.23, radiusM: 100 };
  const company = { name: 'Gupta Sweets', state: 'DL', payrollDay: 1, ownerName: 'Suresh Gupta', office };
  const owner = (await (await post('/companies', company, user)).json()) as Session;

  const refusal = await post('/billing/receipt', { planId: 'annual', receipt: 'made-up' }, owner);

  expect(await refusal.json()).toMatchObject({ status: 422, code: 'INVALID_RECEIPT' });
  const stored = await request.get('/api/v1/company', {
    headers: { Authorization: `Bearer ${owner.accessToken}` },
  });
  expect(await stored.json()).toMatchObject({ planStatus: 'trial' });
});
