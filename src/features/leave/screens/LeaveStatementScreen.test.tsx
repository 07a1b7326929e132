import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LeaveStatement } from '@/store/api';
import type { TestOptions } from '@/testing/createTestStore';
import { createLeaveBalance, LEAVE_PERIOD } from '@/testing/leaveFixtures';
import { renderScreen } from '@/testing/render';
import { createMember, MEMBER_ID } from '@/testing/sessionFixtures';

import LeaveStatementScreen from './LeaveStatementScreen';

const STATEMENT: LeaveStatement = {
  period: LEAVE_PERIOD,
  summary: createLeaveBalance(),
  lines: [
    { kind: 'quota', date: '2026-01-01', days: 12, balance: 12, reason: '' },
    { kind: 'leave', date: '2026-03-02', to: '2026-03-04', days: -3, balance: 9, reason: 'Village visit' },
  ],
};

async function renderStatement(role: TestOptions['role'], memberId = MEMBER_ID) {
  const context = renderScreen(LeaveStatementScreen, {
    role,
    params: { typeId: 'casual', memberId },
    stubs: {
      'GET /leave/statement': STATEMENT,
      'GET /members/ravi': createMember({ name: 'Ravi Kumar' }),
      'POST /leave/adjustments': STATEMENT,
    },
  });
  await screen.findByText('9 days left');
  return context;
}

function submitAdjustment(action: string, dayCount: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Change balance' }));
  fireEvent.press(screen.getByRole('radio', { name: action }));
  fireEvent.changeText(screen.getByLabelText('Days'), dayCount);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'From the register');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('lists each credit and debit', async () => {
  await renderStatement('employee');

  expect(screen.getByText('+12')).toBeOnTheScreen();
  expect(screen.getByText('−3')).toBeOnTheScreen();
  expect(screen.getByText('02/03/2026 – 04/03/2026')).toBeOnTheScreen();
});

test('loads the previous year', async () => {
  const { server } = await renderStatement('employee');

  fireEvent.press(screen.getByRole('button', { name: 'Previous year' }));

  await waitFor(() => expect(server.getRequests('GET /leave/statement').at(-1)?.params.year).toBe(2025));
});

test.each(['employee', 'hr'] as const)('%s cannot change their own balance', async (role) => {
  await renderStatement(role);

  expect(screen.queryByRole('button', { name: 'Change balance' })).toBeNull();
});

test.each([
  ['Add days', { kind: 'adjustment', days: 1.5 }],
  ['Remove days', { kind: 'adjustment', days: -1.5 }],
  ['Set opening balance', { kind: 'opening', days: 1.5 }],
])('"%s" sends its kind and sign', async (action, expected) => {
  const { server } = await renderStatement('hr', 'ravi');

  submitAdjustment(action, '1.5');

  await screen.findByText('Balance updated');
  expect(server.getRequests('POST /leave/adjustments')[0]?.body).toEqual({
    memberId: 'ravi',
    typeId: 'casual',
    year: 2026,
    reason: 'From the register',
    ...expected,
  });
});

test('refuses a fraction other than a half', async () => {
  await renderStatement('hr', 'ravi');

  submitAdjustment('Add days', '1.3');

  expect(await screen.findByText(/Use whole or half days/)).toBeOnTheScreen();
});
