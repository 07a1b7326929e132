import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCorrectionRequest } from '@/testing/attendanceFixtures';
import { createDashboard, createTeamSummary } from '@/testing/dashboardFixtures';
import { createLeaveApproval, createLeaveRequest } from '@/testing/leaveFixtures';
import { renderAppHook, renderScreen } from '@/testing/render';
import { createPage, createProblem, type Stubs } from '@/testing/stubServer';

import { useApprovalCount } from '../hooks/useApprovalCount';
import ApprovalsScreen from './ApprovalsScreen';

const DECISION = 'POST /leave/request-1/decision';

/** Older than the leave request of the fixtures. */
const CORRECTION = createCorrectionRequest({ memberName: 'Zoya Khan', createdAt: '2026-05-30T04:30:00Z' });

function renderInbox(stubs: Stubs = {}) {
  return renderScreen(ApprovalsScreen, {
    role: 'hr',
    stubs: {
      'GET /leave/approvals': createPage([createLeaveApproval()]),
      'GET /correction-requests': createPage([]),
      [DECISION]: createLeaveRequest({ status: 'approved' }),
      ...stubs,
    },
  });
}

test('a leave card shows the dates, the balance and who else is away', async () => {
  const approval = createLeaveApproval({ awayCount: 5, awayNames: ['Anil', 'Bela', 'Zoya'] });
  renderInbox({ 'GET /leave/approvals': createPage([approval]) });

  expect(await screen.findByText('08/06/2026 – 09/06/2026')).toBeOnTheScreen();
  expect(screen.getByText('Balance now: 9 days')).toBeOnTheScreen();
  expect(screen.getByText('Also away: Anil, Bela, Zoya and 2 more')).toBeOnTheScreen();
});

test('merges the kinds, oldest first', async () => {
  renderInbox({ 'GET /correction-requests': createPage([CORRECTION]) });

  const names = await screen.findAllByText(/^(Ravi Kumar|Zoya Khan)$/);

  expect(names[0]).toHaveTextContent('Zoya Khan');
  expect(names[1]).toHaveTextContent('Ravi Kumar');
});

test('filters by kind', async () => {
  renderInbox({ 'GET /correction-requests': createPage([CORRECTION]) });

  fireEvent.press(await screen.findByRole('radio', { name: 'Leave, 1' }));

  expect(screen.getByText('Ravi Kumar')).toBeOnTheScreen();
  expect(screen.queryByText('Zoya Khan')).toBeNull();
});

test('one tap approves, and the card leaves the inbox', async () => {
  const { server } = renderInbox();
  const approveButton = await screen.findByRole('button', { name: 'Approve' });
  server.setStubs({ 'GET /leave/approvals': createPage([]) });

  fireEvent.press(approveButton);

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(server.getRequests(DECISION)[0]?.body).toEqual({ status: 'approved' });
});

test('a rejection can be sent only with a comment', async () => {
  const { server } = renderInbox();
  fireEvent.press(await screen.findByRole('button', { name: 'Reject' }));
  expect(screen.getByRole('button', { name: 'Reject request' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Comment'), 'Stock count');
  fireEvent.press(screen.getByRole('button', { name: 'Reject request' }));

  await screen.findByText('Ravi Kumar’s request is rejected');
  expect(server.getRequests(DECISION)[0]?.body).toEqual({ status: 'rejected', comment: 'Stock count' });
});

test('a refused approval shows its reason on the card', async () => {
  renderInbox({ [DECISION]: createProblem(422, 'INSUFFICIENT_BALANCE', { params: { available: '1' } }) });

  fireEvent.press(await screen.findByRole('button', { name: 'Approve' }));

  expect(await screen.findByText('Not enough leave balance. Days available: 1.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeEnabled();
});

test('a failed load offers Retry and does not look empty', async () => {
  renderInbox({ 'GET /leave/approvals': createProblem(500, 'INTERNAL') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Nothing is waiting')).toBeNull();
});

test('the tab badge counts every kind', async () => {
  const { result } = renderAppHook(useApprovalCount, {
    role: 'hr',
    stubs: {
      'GET /dashboard': createDashboard({
        team: createTeamSummary({ pending: { leave: 1, corrections: 1, deletions: 0 } }),
      }),
    },
  });

  await waitFor(() => expect(result.current).toBe(2));
});
