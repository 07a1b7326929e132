import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestOptions } from '@/testing/createTestStore';
import { createLeaveBalanceList, createLeaveRequest } from '@/testing/leaveFixtures';
import { renderScreen } from '@/testing/render';
import { createPage, createProblem } from '@/testing/stubServer';

import MyLeaveScreen from './MyLeaveScreen';

function renderMyLeave({ stubs, ...options }: TestOptions = {}) {
  return renderScreen(MyLeaveScreen, {
    role: 'employee',
    stubs: {
      'GET /leave/balances': createLeaveBalanceList(),
      'GET /leave': createPage([createLeaveRequest()]),
      ...stubs,
    },
    ...options,
  });
}

async function confirmCancellation() {
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel leave' }));
  await screen.findByText('Cancel this leave?');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Yes, cancel it' })));
}

test('shows a ring for each type with its pending days', async () => {
  renderMyLeave();

  expect(await screen.findByRole('button', { name: 'Casual: 9 of 12 left' })).toHaveTextContent(/2 pending/);
  expect(screen.getByRole('button', { name: 'Unpaid: 1 taken, no limit' })).toBeOnTheScreen();
});

test('a ring opens its statement', async () => {
  const { navigate } = renderMyLeave();

  fireEvent.press(await screen.findByRole('button', { name: /^Casual/ }));

  expect(navigate).toHaveBeenCalledWith('LeaveStatement', { typeId: 'casual' });
});

test('names a leave year from April by both of its years', async () => {
  const period = { year: 2026, from: '2026-04-01', to: '2027-03-31' };
  renderMyLeave({ stubs: { 'GET /leave/balances': { ...createLeaveBalanceList(), period } } });

  expect(await screen.findByText('Leave year 2026–27')).toBeOnTheScreen();
});

test('shows the comment of a rejected request, which cannot be cancelled', async () => {
  const request = createLeaveRequest({ status: 'rejected', comment: 'Stock count', canCancel: false });
  renderMyLeave({ stubs: { 'GET /leave': createPage([request]) } });

  expect(await screen.findByText('Reply: Stock count')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel leave' })).toBeNull();
});

test('cancels a request after confirmation and shows its new status', async () => {
  const cancelled = createLeaveRequest({ status: 'cancelled', canCancel: false });
  const { server } = renderMyLeave({ stubs: { 'POST /leave/request-1/cancellation': cancelled } });
  await screen.findByText('Pending');
  server.setStubs({ 'GET /leave': createPage([cancelled]) });

  await confirmCancellation();

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('says why a cancellation was refused', async () => {
  renderMyLeave({ stubs: { 'POST /leave/:id/cancellation': createProblem(409, 'LEAVE_NOT_CANCELLABLE') } });

  await confirmCancellation();

  expect(await screen.findByText(/can no longer be cancelled/)).toBeOnTheScreen();
});

test('offers to apply when there are no requests', async () => {
  const { navigate } = renderMyLeave({ stubs: { 'GET /leave': createPage([]) } });
  await screen.findByText('No leave yet');

  fireEvent.press(screen.getByRole('button', { name: 'Apply for leave' }));

  expect(navigate).toHaveBeenCalledWith('LeaveApply');
});

test('a failed load offers Retry and does not look empty', async () => {
  renderMyLeave({ stubs: { 'GET /leave': createProblem(500, 'INTERNAL') } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No leave yet')).toBeNull();
});

test('translates the default type names into Hindi', async () => {
  renderMyLeave({ language: 'hi' });

  expect(await screen.findByText('कैज़ुअल · 2 दिन')).toBeOnTheScreen();
});
