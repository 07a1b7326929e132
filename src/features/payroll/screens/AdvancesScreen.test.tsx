import { fireEvent, screen } from '@testing-library/react-native';

import type { Advance } from '@/store/api';
import type { TestOptions } from '@/testing/createTestStore';
import { createAdvance } from '@/testing/payrollFixtures';
import { renderScreen } from '@/testing/render';
import { MEMBER_ID } from '@/testing/sessionFixtures';
import { createPage } from '@/testing/stubServer';

import AdvancesScreen from './AdvancesScreen';

async function openAdvance(overrides: Partial<Advance> = {}, options: TestOptions = {}) {
  const { server } = renderScreen(AdvancesScreen, {
    ...options,
    stubs: {
      'GET /advances': { ...createPage([createAdvance(overrides)]), totalBalance: 600_000 },
      'PATCH /advances/:id': createAdvance(),
      'DELETE /advances/:id': null,
    },
  });
  fireEvent.press(await screen.findByText('Ravi Kumar'));
  return server;
}

async function getUpdate(server: Awaited<ReturnType<typeof openAdvance>>) {
  await screen.findByText('Advance updated');
  return server.getRequests('PATCH /advances/:id')[0]?.body;
}

test('skips the next instalment', async () => {
  const server = await openAdvance({ skippedMonths: ['2026-05'] });

  fireEvent.press(screen.getByText('Skip June 2026'));

  expect(await getUpdate(server)).toEqual({ skippedMonths: ['2026-05', '2026-06'] });
});

test('resumes a skipped instalment', async () => {
  const server = await openAdvance({ skippedMonths: ['2026-06'] });

  fireEvent.press(screen.getByText('Recover in June 2026 after all'));

  expect(await getUpdate(server)).toEqual({ skippedMonths: [] });
});

test('changes the instalment, saying how long the rest takes', async () => {
  const server = await openAdvance();

  fireEvent.press(screen.getByText('Change instalment'));
  fireEvent.changeText(screen.getByLabelText('Recover each month'), '4,000');
  expect(screen.getByText('Recovered in 2 months')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await getUpdate(server)).toEqual({ instalment: 400_000 });
});

test('closes an advance after naming what is no longer recovered', async () => {
  const server = await openAdvance();

  fireEvent.press(screen.getByText('Close advance'));
  await screen.findByText('₹6,000 will no longer be recovered from the salary of Ravi Kumar.');
  fireEvent.press(screen.getByRole('button', { name: 'Close advance' }));

  expect(await getUpdate(server)).toEqual({ closed: true });
});

test('deletes an advance with no recovery after confirmation', async () => {
  const server = await openAdvance({ recovered: 0 });

  fireEvent.press(screen.getByText('Delete advance'));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete advance' }));

  await screen.findByText('Advance deleted');
  expect(server.getRequests('DELETE /advances/:id')).toHaveLength(1);
});

test('HR cannot change their own advance', async () => {
  await openAdvance({ memberId: MEMBER_ID }, { role: 'hr' });

  expect(screen.getByText('Only the owner can change your own pay.')).toBeOnTheScreen();
  expect(screen.queryByText('Close advance')).toBeNull();
});

test('explains an empty list and offers the form', async () => {
  const { navigate } = renderScreen(AdvancesScreen, {
    params: { memberId: 'ravi' },
    stubs: { 'GET /advances': { ...createPage([]), totalBalance: 0 } },
  });

  await screen.findByText('No advances');
  fireEvent.press(screen.getByRole('button', { name: 'Record advance' }));

  expect(navigate).toHaveBeenCalledWith('AdvanceForm', { memberId: 'ravi' });
});
