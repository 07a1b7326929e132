import type { Page } from '@playwright/test';

import type { LeaveRequestList, LeaveTypeList } from '@/store/api.generated';

import type { ApiClient } from './support/apiClient';
import { expect, test as base } from './support/fixtures';
import { openApp } from './support/openApp';

interface Team {
  owner: ApiClient;
  hr: ApiClient;
  employee: ApiClient;
  casualTypeId: string | undefined;
}

const test = base.extend<{ team: Team }>({
  team: async ({ createCompany, setClock }, use) => {
    await setClock('2026-06-01T10:00:00+05:30');
    const owner = await createCompany();
    const { items } = await owner.get<LeaveTypeList>('/leave/types');
    await use({
      owner,
      hr: await owner.addMember({ name: 'Meera Nair', appRole: 'hr' }),
      employee: await owner.addMember({ name: 'Ravi Kumar' }),
      casualTypeId: items.find(({ name }) => name === 'Casual')?.id,
    });
  },
});

function requestLeave({ employee, casualTypeId }: Team) {
  return employee.post('/leave', { typeId: casualTypeId, from: '2026-06-08', to: '2026-06-08' });
}

async function enterDates(page: Page, from: string, to: string) {
  await page.getByRole('button', { name: 'Apply for leave' }).click();
  await page.getByRole('textbox', { name: 'From', exact: true }).fill(from);
  await page.getByRole('textbox', { name: 'To', exact: true }).fill(to);
}

test('acceptance 7: three days against a balance of two are refused', async ({ page, team }) => {
  const { owner, employee, casualTypeId } = team;
  await owner.post('/leave/adjustments', {
    memberId: employee.member.id,
    typeId: casualTypeId,
    kind: 'opening',
    days: 2,
    reason: 'From the register',
  });
  await openApp(page, employee, '/leave');

  await enterDates(page, '08/06/2026', '10/06/2026');

  await expect(page.getByRole('alert')).toContainText('Counts as 3 days');
  await expect(page.getByRole('alert')).toContainText('Not enough leave balance. Days available: 2.');
  await expect(page.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('acceptance 8: an approved day lowers the balance and shows as on leave', async ({ page, team }) => {
  await openApp(page, team.employee, '/leave');
  await enterDates(page, '08/06/2026', '08/06/2026');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('button', { name: 'Casual: 12 of 12 left' })).toContainText('1 pending');

  await openApp(page, team.hr, '/approvals');
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();

  await openApp(page, team.employee, '/leave');
  await expect(page.getByRole('button', { name: 'Casual: 11 of 12 left' })).toBeVisible();
  await page.getByRole('tab', { name: 'Attendance' }).click();
  await expect(page.getByRole('button', { name: /08\/06\/2026.*On leave/ })).toBeVisible();
});

test('a long swipe approves, and a short one does not', async ({ page, team }) => {
  await requestLeave(team);
  await openApp(page, team.hr, '/approvals');
  const card = page.getByRole('group', { name: 'Ravi Kumar, Leave' });
  const getStatus = async () => (await team.employee.get<LeaveRequestList>('/leave')).items[0]?.status;
  const swipeCard = (distance: number) =>
    card.dragTo(card, {
      sourcePosition: { x: 20, y: 80 },
      targetPosition: { x: 20 + distance, y: 80 },
      steps: 12,
      force: true,
    });

  await swipeCard(70);
  await expect(card.getByRole('button', { name: 'Approve' })).toBeEnabled();
  expect(await getStatus()).toBe('pending');

  await swipeCard(260);
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await getStatus()).toBe('approved');
});

test('an open Leave tab shows a rejection and its comment without a reload', async ({ page, team }) => {
  await requestLeave(team);
  await openApp(page, team.employee, '/leave');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  const { items } = await team.employee.get<LeaveRequestList>('/leave');
  await team.hr.post(`/leave/${items[0]?.id}/decision`, { status: 'rejected', comment: 'Stock count' });

  await expect(page.getByText('Reply: Stock count')).toBeVisible();
});
