import type { Page } from '@playwright/test';

import type { AttendanceLog } from '@/store/api.generated';

import { OFFICE_COORDINATES, type ApiClient } from './support/apiClient';
import { clickButton, getText } from './support/controls';
import { expect, test as base } from './support/fixtures';
import { openApp } from './support/openApp';

const TUESDAY = '2026-06-09';
const TWO_KILOMETRES_NORTH = {
  ...OFFICE_COORDINATES,
  latitude: OFFICE_COORDINATES.latitude + 0.018,
  accuracy: 10,
};

const toTuesdayInstant = (timeOfDay: string) => `${TUESDAY}T${timeOfDay}:00+05:30`;

/** An owner, and an employee who first signed in on Monday. The clock is at 09:28 on Tuesday. */
const test = base.extend<{ team: { owner: ApiClient; employee: ApiClient } }>({
  team: async ({ createCompany, setClock }, use) => {
    await setClock('2026-06-08T08:00:00+05:30');
    const owner = await createCompany();
    const employee = await owner.addMember();
    await setClock(toTuesdayInstant('09:28'));
    await use({ owner, employee });
  },
});

async function punchInOffline(page: Page) {
  await expect(page.getByRole('button', { name: 'Punch in' })).toBeVisible();
  await page.context().setOffline(true);
  await clickButton(page, 'Punch in');
  await expect(getText(page, 'Queued')).toBeVisible();
}

test('acceptance 3: a punch inside the radius shows In, and the log has it unflagged', async ({
  page,
  team,
}) => {
  await openApp(page, team.employee);

  await clickButton(page, 'Punch in');
  await expect(page.getByTestId('punch-card').getByText('In', { exact: true })).toBeVisible();
  await clickButton(page, /Today’s log/);

  const entry = page.getByRole('listitem').filter({ hasText: 'Punched in' });
  await expect(entry).toContainText('9:28 AM');
  await expect(entry).toContainText('At Main shop');
  await expect(page.getByText('Flagged')).toHaveCount(0);
});

test('acceptance 4: a punch 2 km away is flagged for HR, who accepts it', async ({ page, context, team }) => {
  await context.setGeolocation(TWO_KILOMETRES_NORTH);
  await openApp(page, team.employee);
  await clickButton(page, 'Punch in');
  await expect(getText(page, '2 km from Main shop')).toBeVisible();

  await openApp(page, team.owner, '/team');
  const row = page.getByRole('button', { name: /Ravi Kumar/ });
  await expect(row).toContainText('Flagged');
  await row.click();
  await clickButton(page, 'Accept as it is');
  await expect(getText(page, 'Checked and accepted')).toBeVisible();
  await clickButton(page, 'Back');

  await expect(row).not.toContainText('Flagged');
});

test('acceptance 5: a second punch in from an offline replay is refused', async ({ page, context, team }) => {
  await openApp(page, team.employee);
  await punchInOffline(page);
  await team.employee.punch('in', toTuesdayInstant('09:28'));

  await context.setOffline(false);

  await expect(getText(page, 'Already punched in')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Punch out' })).toBeVisible();
});

test('acceptance 6: a punch at 09:45 makes the day late', async ({ page, team, setClock }) => {
  await setClock(toTuesdayInstant('09:45'));
  await openApp(page, team.employee);

  await clickButton(page, 'Punch in');
  await expect(getText(page, 'Late')).toBeVisible();
  await page.getByRole('tab', { name: 'Attendance' }).click();

  await expect(page.getByRole('button', { name: 'Tue, 09/06/2026, Late' })).toBeVisible();
});

test('acceptance 12: an offline punch is queued, then syncs with its original time', async ({
  page,
  context,
  team,
  setClock,
}) => {
  await openApp(page, team.employee);
  await punchInOffline(page);
  await setClock(toTuesdayInstant('09:35'));

  await context.setOffline(false);
  await expect(getText(page, 'Queued')).toBeHidden();
  await clickButton(page, /Today’s log/);

  await expect(page.getByRole('listitem').filter({ hasText: 'Punched in' })).toContainText('9:28 AM');
});

test('the app starts from its cache while the server is unreachable, and punches', async ({ page, team }) => {
  await openApp(page, team.employee);
  await expect(page.getByRole('button', { name: 'Punch in' })).toBeVisible();
  await page.route('**/api/v1/**', (route) => route.abort());

  await page.reload();
  await clickButton(page, 'Punch in');
  await expect(getText(page, 'Queued')).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await expect(getText(page, 'At Main shop')).toBeVisible();
  expect(
    (await team.employee.get<AttendanceLog>(`/attendance/day?date=${TUESDAY}`)).day.punches,
  ).toHaveLength(1);
});

/** Resolves once the app is open at `path` and its live connection is ready. */
async function openLiveApp(page: Page, user: ApiClient, path: string) {
  const isConnected = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framereceived', resolve)),
  );
  await openApp(page, user, path);
  await isConnected;
}

test('a punch reaches an open team list without a refresh', async ({ page, team }) => {
  await openLiveApp(page, team.owner, '/team');
  const row = page.getByRole('button', { name: /Ravi Kumar/ });
  await expect(row).toContainText('Not yet in');

  await team.employee.punch('in', toTuesdayInstant('09:28'));

  await expect(row).toContainText('Present');
});

test('a punch reaches the owner’s Home without a refresh', async ({ page, team }) => {
  await openLiveApp(page, team.owner, '/');
  await expect(page.getByRole('button', { name: /^Not yet in\D*1/ })).toBeVisible();

  await team.employee.punch('in', toTuesdayInstant('09:28'));

  await expect(page.getByRole('button', { name: /^Present\D*1/ })).toBeVisible();
});

test('a forgotten punch-out is corrected through a request', async ({ page, team, setClock }) => {
  await team.employee.punch('in', toTuesdayInstant('09:28'));
  await setClock('2026-06-10T09:00:00+05:30');
  await openApp(page, team.employee);
  await expect(getText(page, 'You did not punch out on Tue, 09/06/2026.')).toBeVisible();
  await clickButton(page, 'Ask for a correction');
  await page.getByLabel('Reason').fill('My phone was off');
  await clickButton(page, 'Send request');
  await expect(getText(page, 'Request sent for approval')).toBeVisible();

  await openApp(page, team.owner, '/approvals');
  await clickButton(page, 'Approve');
  await expect(getText(page, 'My phone was off')).toBeHidden();

  await openApp(page, team.employee, `/attendance/${TUESDAY}`);
  await expect(getText(page, 'Corrected by Asha Verma')).toBeVisible();
  await expect(page.getByLabel('Out time: 6:30 PM')).toBeVisible();
});

test('the owner marks staff without a smartphone, then downloads the muster roll', async ({ page, team }) => {
  await team.owner.post('/members', { name: 'Gopal Das', doj: '2026-01-01', attendanceMode: 'manual' });
  await openApp(page, team.owner, '/team');

  await clickButton(page, 'Mark the team');
  await clickButton(page, 'Set all “Not marked” to present');
  await clickButton(page, 'Save for 1 person');
  await expect(page.getByRole('button', { name: /Gopal Das/ })).toContainText('Present');

  await clickButton(page, 'Muster roll');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Download');
  expect((await download).suggestedFilename()).toBe('muster-roll-2026-06.xlsx');
});
