import { screen, userEvent } from '@testing-library/react-native';

import type { TeamSummary } from '@/store/api';
import { createAnnouncement } from '@/testing/communityFixtures';
import { createDashboard, createTeamSummary } from '@/testing/dashboardFixtures';
import { renderScreen } from '@/testing/render';
import { createProblem } from '@/testing/stubServer';

import HomeScreen from './HomeScreen';

const DISMISSAL = 'POST /company/dismissed-setup-steps';

function renderOwnerHome(overrides: Partial<TeamSummary> = {}) {
  const dashboard = createDashboard({ team: createTeamSummary(overrides) });
  return renderScreen(HomeScreen, { role: 'owner', stubs: { 'GET /dashboard': dashboard, [DISMISSAL]: {} } });
}

test('an employee sees announcements and no team figures', async () => {
  const announcements = [createAnnouncement({ title: 'Stock-taking on Saturday' })];
  renderScreen(HomeScreen, {
    role: 'employee',
    stubs: { 'GET /dashboard': createDashboard({ announcements }) },
  });

  expect(await screen.findByText('Stock-taking on Saturday')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for you')).not.toBeOnTheScreen();
});

test('a failed request offers Retry', async () => {
  renderScreen(HomeScreen, { stubs: { 'GET /dashboard': createProblem(500, 'INTERNAL') } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a count opens the team list with that status', async () => {
  const { navigate } = renderOwnerHome();

  await userEvent.press(await screen.findByRole('button', { name: 'Late: 2' }));

  expect(navigate).toHaveBeenCalledWith('TeamAttendance', { date: '2026-06-09', status: 'late' });
});

test('pending leave opens Approvals', async () => {
  const { navigate } = renderOwnerHome({ pending: { ...createTeamSummary().pending, leave: 3 } });

  await userEvent.press(await screen.findByText('3 leave requests'));

  expect(navigate).toHaveBeenCalledWith('Approvals');
});

test('a prepared draft opens from the payroll row', async () => {
  const { navigate } = renderOwnerHome({ payrollDue: { ...createTeamSummary().payrollDue, runId: 'run-1' } });

  await userEvent.press(await screen.findByText('June 2026 payroll'));

  expect(navigate).toHaveBeenCalledWith('PayrollRun', { runId: 'run-1' });
});

test('a setup step opens its screen', async () => {
  const { navigate } = renderOwnerHome({ setupChecklist: [{ step: 'holidays', done: false }] });

  await userEvent.press(await screen.findByText('Add holidays'));

  expect(navigate).toHaveBeenCalledWith('Holidays');
});

test('the checklist counts a finished step and lists only the others', async () => {
  renderOwnerHome({
    setupChecklist: [
      { step: 'staff', done: true },
      { step: 'holidays', done: false },
    ],
  });

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  expect(screen.queryByText('Add your staff')).not.toBeOnTheScreen();
});

test('a setup step can be skipped', async () => {
  const { server } = renderOwnerHome({ setupChecklist: [{ step: 'holidays', done: false }] });

  await userEvent.press(await screen.findByRole('button', { name: 'Skip: Add holidays' }));

  expect(server.getRequests(DISMISSAL)).toMatchObject([{ body: { step: 'holidays' } }]);
});

test('the team summary is in Hindi', async () => {
  const dashboard = createDashboard({ team: createTeamSummary() });
  renderScreen(HomeScreen, { role: 'hr', language: 'hi', stubs: { 'GET /dashboard': dashboard } });

  expect(await screen.findByText('10 कर्मचारी')).toBeOnTheScreen();
});
