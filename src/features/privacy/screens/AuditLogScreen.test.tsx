import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { AuditEntry } from '@/store/api';
import { createAuditEntry } from '@/testing/privacyFixtures';
import { renderScreen } from '@/testing/render';
import { MEMBER_ID } from '@/testing/sessionFixtures';
import { createPage, createProblem } from '@/testing/stubServer';

import AuditLogScreen from './AuditLogScreen';

const LIST = 'GET /audit-entries';

function renderLog(entries: AuditEntry[] = [createAuditEntry()]) {
  const { server } = renderScreen(AuditLogScreen, { role: 'owner', stubs: { [LIST]: createPage(entries) } });
  return { getLastParams: () => server.getRequests(LIST).at(-1)?.params };
}

test('an entry shows who, what, when, and the changed values only', async () => {
  renderLog();

  expect(await screen.findByText('Salary set')).toBeOnTheScreen();
  expect(screen.getByText(/^By Meera Nair · 10:00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Basic: was ₹1,00,000, now ₹1,20,000')).toBeOnTheScreen();
  expect(screen.queryByText('HRA')).not.toBeOnTheScreen();
});

test('an opened entry also shows the unchanged values', async () => {
  renderLog();

  await userEvent.press(await screen.findByText('Salary set'));

  expect(screen.getByLabelText('HRA: ₹5,000')).toBeOnTheScreen();
});

test('a sensitive field is reported as changed', async () => {
  renderLog([createAuditEntry({ changes: [{ field: 'bankAccount', before: '•••', after: '•••' }] })]);

  expect(await screen.findByLabelText('Bank account: Changed (not shown)')).toBeOnTheScreen();
});

test('filters by category', async () => {
  const { getLastParams } = renderLog();

  await userEvent.press(await screen.findByRole('radio', { name: 'Leave' }));

  await waitFor(() => expect(getLastParams()).toMatchObject({ category: 'leave' }));
});

test('filters by the member of an entry', async () => {
  const { getLastParams } = renderLog();
  await userEvent.press(await screen.findByText('Salary set'));

  await userEvent.press(screen.getByRole('button', { name: 'All changes about Ravi Kumar' }));

  await waitFor(() => expect(getLastParams()).toMatchObject({ memberId: MEMBER_ID }));
});

test('filters by date, until the filter is cleared', async () => {
  const { getLastParams } = renderLog([]);
  await userEvent.press(screen.getByRole('button', { name: 'Filter by person or date' }));
  await userEvent.paste(screen.getByLabelText('From'), '02/06/2026');
  await userEvent.press(screen.getByRole('button', { name: 'Show changes' }));
  await waitFor(() => expect(getLastParams()).toMatchObject({ from: '2026-06-02' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(screen.queryByText('From: 02/06/2026')).not.toBeOnTheScreen();
});

test('a failed request offers Retry', async () => {
  renderScreen(AuditLogScreen, { role: 'owner', stubs: { [LIST]: createProblem(500, 'INTERNAL') } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
