import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Announcement, BirthdayList, FeedbackList } from '@/store/api.generated';

import { OFFICE_COORDINATES } from './support/apiClient';
import { getText } from './support/controls';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

function waitForLiveConnection(page: Page): Promise<unknown> {
  return new Promise((resolve) => page.on('websocket', (socket) => socket.on('framereceived', resolve)));
}

test('an owner posts, edits and deletes an announcement', async ({ page, createCompany }) => {
  await openApp(page, await createCompany(), '/announcements');

  await page.getByRole('button', { name: 'New announcement' }).click();
  await page.getByLabel('Title').fill('Diwali bonus');
  await page.getByLabel('Message').fill('It is paid on Friday.');
  await page.getByRole('button', { name: 'Post to everyone' }).click();
  await page.getByRole('button', { name: /Diwali bonus/ }).click();

  await page.getByRole('button', { name: 'Edit, pin or delete' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByLabel('Message').fill('It is paid on Monday.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getText(page, /· Edited/)).toBeVisible();

  await page.getByRole('button', { name: 'Edit, pin or delete' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getText(page, 'Delete this announcement?')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getText(page, 'No announcements yet')).toBeVisible();
});

test('a new announcement reaches an open inbox, and a tap opens it', async ({ page, createCompany }) => {
  const owner = await createCompany();
  const isConnected = waitForLiveConnection(page);
  await openApp(page, await owner.addMember(), '/notifications');
  await expect(getText(page, 'No notifications yet')).toBeVisible();
  await isConnected;

  const { id } = await owner.post<Announcement>('/announcements', {
    title: 'Diwali bonus',
    body: 'It is paid on Friday.',
  });
  await page.getByRole('button', { name: /New announcement from Asha Verma/ }).click();

  await expect(getText(page, 'It is paid on Friday.')).toBeVisible();
  await expect.poll(async () => (await owner.get<Announcement>(`/announcements/${id}`)).readCount).toBe(1);
});

test('anonymous feedback reaches the owner without a name', async ({ page, createCompany }) => {
  const owner = await createCompany();
  await openApp(page, await owner.addMember(), '/send-feedback');

  await page.getByRole('radio', { name: '2 out of 5, Not good' }).click();
  await page.getByLabel('Tell us more').fill('The fan is broken.');
  await getText(page, 'Send without my name').click();
  await page.getByRole('button', { name: 'Send anonymously' }).click();

  await expect(getText(page, 'Thank you. Your feedback was sent.')).toBeVisible();
  const { items } = await owner.get<FeedbackList>('/feedback');
  expect(items).toMatchObject([{ rating: 2, text: 'The fan is broken.', anonymous: true }]);
  expect(JSON.stringify(items)).not.toContain('Ravi');
});

test('an owner marks feedback as reviewed', async ({ page, createCompany }) => {
  const owner = await createCompany();
  const employee = await owner.addMember();
  await employee.post('/feedback', { rating: 5, text: 'Thanks for the tea.' });
  await openApp(page, owner, '/feedback');

  await page.getByRole('button', { name: 'Mark reviewed' }).click();

  await expect(getText(page, 'You have reviewed everything')).toBeVisible();
});

test('a colleague sends a birthday wish in one tap', async ({ page, createCompany, setClock }) => {
  await setClock('2026-06-09T10:00:00+05:30');
  const owner = await createCompany();
  const celebrant = await owner.addMember({ dob: '1995-06-09' });
  await openApp(page, owner, '/birthdays');

  await page.getByRole('button', { name: 'Wish Ravi Kumar a happy birthday' }).click();

  await expect(getText(page, 'Wished')).toBeVisible();
  expect((await celebrant.get<BirthdayList>('/birthdays')).items[0]?.wisherNames).toEqual(['Asha Verma']);
});

test('a punch changes the open team list', async ({ page, createCompany, setClock }) => {
  const now = '2026-06-09T09:30:00+05:30';
  await setClock(now);
  const owner = await createCompany();
  const employee = await owner.addMember();
  const isConnected = waitForLiveConnection(page);
  await openApp(page, owner, '/team');
  const row = page.getByRole('button', { name: /Ravi Kumar/ });
  await expect(row).not.toContainText('Present');
  await isConnected;

  const { latitude: lat, longitude: lng } = OFFICE_COORDINATES;
  await employee.post('/punches', { id: randomUUID(), type: 'in', deviceAt: now, lat, lng, accuracyM: 10 });

  await expect(row).toContainText('Present');
});
