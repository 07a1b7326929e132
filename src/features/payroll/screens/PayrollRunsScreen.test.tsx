import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PayrollDue } from '@/store/api';
import type { TestOptions } from '@/testing/createTestStore';
import { createPayrollRules, createPayrollRun } from '@/testing/payrollFixtures';
import { renderScreen } from '@/testing/render';
import { createPage, createProblem, type Stubs } from '@/testing/stubServer';

import PayrollRunsScreen from './PayrollRunsScreen';

const DUE: PayrollDue = { month: '2026-07', payday: '2026-08-01', daysLeft: 3, runId: null };

function renderRuns(stubs: Stubs = {}, options: TestOptions = {}) {
  return renderScreen(PayrollRunsScreen, {
    ...options,
    stubs: {
      'GET /payroll/runs': createPage([createPayrollRun({ status: 'finalised', paidCount: 1 })]),
      'GET /payroll/due': DUE,
      'GET /payroll/rules': createPayrollRules(),
      'POST /payroll/runs': createPayrollRun({ id: 'run-2' }),
      ...stubs,
    },
  });
}

test('one tap generates the month that is due and opens it', async () => {
  const { server, navigate } = renderRuns();

  fireEvent.press(await screen.findByRole('button', { name: 'Generate draft' }));

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('PayrollRun', { runId: 'run-2' }));
  expect(server.getRequests('POST /payroll/runs')[0]?.body).toEqual({ month: '2026-07' });
});

test('opens the draft that the due month already has', async () => {
  const { navigate } = renderRuns({ 'GET /payroll/due': { ...DUE, runId: 'run-9', daysLeft: -2 } });

  fireEvent.press(await screen.findByRole('button', { name: 'Review draft' }));

  expect(screen.getByText('2 days late')).toBeOnTheScreen();
  expect(navigate).toHaveBeenCalledWith('PayrollRun', { runId: 'run-9' });
});

test('picking a month that has a run opens that run', async () => {
  const { server, navigate } = renderRuns();
  await screen.findByText('Paid');

  fireEvent.press(await screen.findByRole('button', { name: 'Pick another month' }));
  fireEvent.press(screen.getByLabelText('June 2026'));

  expect(navigate).toHaveBeenCalledWith('PayrollRun', { runId: 'run-1' });
  expect(server.getRequests('POST /payroll/runs')).toEqual([]);
});

test('says why a draft was refused', async () => {
  renderRuns({ 'POST /payroll/runs': createProblem(409, 'RUN_EXISTS') });

  fireEvent.press(await screen.findByRole('button', { name: 'Generate draft' }));

  expect(await screen.findByText('This month already has a payroll.')).toBeOnTheScreen();
});

test('asks the owner for unanswered rules', async () => {
  const { navigate } = renderRuns({ 'GET /payroll/rules': createPayrollRules({ answered: false }) });

  fireEvent.press(await screen.findByRole('button', { name: 'Answer now' }));

  expect(navigate).toHaveBeenCalledWith('PayrollRules');
});

test('HR is not offered the payroll rates', async () => {
  renderRuns({}, { role: 'hr' });
  await screen.findByText('Paid');

  expect(screen.queryByText('Payroll rates')).toBeNull();
});

test('explains an empty list, in Hindi', async () => {
  renderRuns({ 'GET /payroll/runs': createPage([]) }, { language: 'hi' });

  expect(await screen.findByText('अभी कोई वेतन नहीं बना')).toBeOnTheScreen();
});

test('a failed list is an error and not an empty state', async () => {
  renderRuns({ 'GET /payroll/runs': createProblem(500, 'INTERNAL') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No payroll yet')).toBeNull();
});
