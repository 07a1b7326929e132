import { fireEvent, screen } from '@testing-library/react-native';

import { createLeaveBalanceList, createLeaveRequest } from '@/testing/leaveFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { MEMBER_ID } from '@/testing/sessionFixtures';
import { createProblem, type Stubs } from '@/testing/stubServer';

import LeaveApplyScreen from './LeaveApplyScreen';

async function renderForm(stubs: Stubs = {}) {
  const context = renderScreen(LeaveApplyScreen, {
    role: 'employee',
    stubs: {
      'GET /leave/balances': createLeaveBalanceList(),
      'GET /leave/preview': { days: 3, excludedDays: 1 },
      'POST /leave': createLeaveRequest(),
      ...stubs,
    },
  });
  await screen.findByText(/Counts as/);
  return context;
}

function enterDate(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressSend() {
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

test('preselects the first type and shows its available days', async () => {
  await renderForm();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Casual7days available/);
});

test('shows the server’s count of the chosen dates', async () => {
  const { server } = await renderForm();
  server.setStubs({ 'GET /leave/preview': { days: 5, excludedDays: 1 } });

  enterDate('From', '05/06/2026');
  enterDate('To', '10/06/2026');

  expect(await screen.findByText('Counts as 5 days')).toBeOnTheScreen();
  expect(screen.getByText(/1 day off in between is not counted/)).toBeOnTheScreen();
  expect(server.getRequests('GET /leave/preview').at(-1)?.params).toMatchObject({
    from: '2026-06-05',
    to: '2026-06-10',
  });
});

test('sends the request and goes back', async () => {
  const { server } = await renderForm();
  enterDate('From', '08/06/2026');
  fireEvent.changeText(screen.getByLabelText(/^Reason/), 'Wedding');

  pressSend();

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  expect(server.getRequests('POST /leave')[0]?.body).toEqual({
    memberId: MEMBER_ID,
    typeId: 'casual',
    from: '2026-06-08',
    to: '2026-06-08',
    halfDay: false,
    reason: 'Wedding',
  });
});

test('a half day is sent as one date, whatever last date was entered before', async () => {
  const { server } = await renderForm();
  enterDate('From', '08/06/2026');
  enterDate('To', '10/06/2026');

  fireEvent(screen.getByLabelText('Half day'), 'valueChange', true);
  pressSend();

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('POST /leave')[0]?.body).toMatchObject({
    from: '2026-06-08',
    to: '2026-06-08',
    halfDay: true,
  });
});

test('a request above the balance is refused before it is sent', async () => {
  const refusal = { code: 'INSUFFICIENT_BALANCE', params: { available: '2' } };
  await renderForm({ 'GET /leave/preview': { days: 3, excludedDays: 0, refusal } });

  expect(screen.getByText('Not enough leave balance. Days available: 2.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('warns that unpaid leave cuts salary', async () => {
  await renderForm();

  fireEvent.press(screen.getByRole('radio', { name: /Unpaid/ }));

  expect(await screen.findByText(/Salary is cut for this leave/)).toBeOnTheScreen();
});

test('refuses a last date before the first', async () => {
  const { server } = await renderForm();
  enterDate('From', '08/06/2026');
  enterDate('To', '07/06/2026');

  pressSend();

  expect(await screen.findByText('Cannot be before the first day')).toBeOnTheScreen();
  expect(server.getRequests('POST /leave')).toEqual([]);
});

test('keeps the input when the server refuses', async () => {
  await renderForm({ 'POST /leave': createProblem(409, 'LEAVE_OVERLAP') });
  fireEvent.changeText(screen.getByLabelText(/^Reason/), 'Wedding');

  pressSend();

  expect(await screen.findByText(/already a leave request/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Reason/)).toHaveDisplayValue('Wedding');
});
