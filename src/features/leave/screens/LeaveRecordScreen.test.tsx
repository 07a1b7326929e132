import { fireEvent, screen } from '@testing-library/react-native';

import { createLeaveBalanceList, createLeaveRequest } from '@/testing/leaveFixtures';
import { renderScreen } from '@/testing/render';
import { createMember } from '@/testing/sessionFixtures';
import { createPage } from '@/testing/stubServer';

import LeaveRecordScreen from './LeaveRecordScreen';

function renderForm() {
  return renderScreen(LeaveRecordScreen, {
    role: 'hr',
    params: { date: '2026-06-08' },
    stubs: {
      'GET /members': createPage([createMember({ id: 'ravi', name: 'Ravi Kumar' })]),
      'GET /leave/balances': createLeaveBalanceList(),
      'GET /leave/preview': { days: 1, excludedDays: 0 },
      'POST /leave': createLeaveRequest(),
    },
  });
}

test('records leave for the chosen member on the given date', async () => {
  const { server } = renderForm();
  fireEvent.press(screen.getByRole('button', { name: 'Employee: Choose' }));
  fireEvent.press(await screen.findByText('Ravi Kumar'));
  await screen.findByText('Counts as 1 day');

  fireEvent.press(screen.getByRole('button', { name: 'Record leave' }));

  expect(await screen.findByText('Leave recorded')).toBeOnTheScreen();
  expect(server.getRequests('POST /leave')[0]?.body).toMatchObject({ memberId: 'ravi', from: '2026-06-08' });
});

test('requires a member', async () => {
  renderForm();

  fireEvent.press(screen.getByRole('button', { name: 'Record leave' }));

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});
