import { screen, userEvent } from '@testing-library/react-native';

import type { MonthSoFar, UnpaidDate } from '@/store/api';
import { renderScreen } from '@/testing/render';
import { createPage, createProblem, type Stubs } from '@/testing/stubServer';

import MySalaryScreen from './MySalaryScreen';

const juneSlip = { id: 'slip-1', month: '2026-06', payableDays: 30, net: 2_770_000, paidOn: '2026-07-01' };

const createAbsence = (day: number): UnpaidDate => ({ date: `2026-07-0${day}`, reason: 'absent', days: 1 });

function renderSalary(unpaidDates: UnpaidDate[] = [], stubs: Stubs = {}) {
  const month: MonthSoFar = { month: '2026-07', paidDays: 9, unpaidDays: unpaidDates.length, unpaidDates };
  return renderScreen(MySalaryScreen, {
    role: 'employee',
    stubs: { 'GET /payroll/month-so-far': month, 'GET /payslips': createPage([juneSlip]), ...stubs },
  });
}

test('counts the paid and unpaid days so far', async () => {
  renderSalary([createAbsence(2)]);

  expect(await screen.findByLabelText('Paid days: 9')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unpaid days: 1')).toBeOnTheScreen();
});

test('opens a correction request for an unpaid date', async () => {
  const { navigate } = renderSalary([createAbsence(2)]);

  await userEvent.press(await screen.findByText('Thu, 02/07/2026'));

  expect(navigate).toHaveBeenCalledWith('CorrectionRequest', { date: '2026-07-02' });
});

test('reveals the unpaid dates beyond the first three', async () => {
  renderSalary([1, 2, 3, 4].map(createAbsence));

  await userEvent.press(await screen.findByRole('button', { name: 'Show 1 more date' }));

  expect(screen.getByText('Sat, 04/07/2026')).toBeOnTheScreen();
});

test('opens a slip', async () => {
  const { navigate } = renderSalary();

  await userEvent.press(await screen.findByText('June 2026'));

  expect(navigate).toHaveBeenCalledWith('Payslip', { payslipId: 'slip-1' });
});

test('marks a slip that was paid', async () => {
  renderSalary();

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

test('says when the first slip will appear', async () => {
  renderSalary([], { 'GET /payslips': createPage([]) });

  expect(await screen.findByText('No salary slips yet')).toBeOnTheScreen();
});

test('shows an error, not an empty list, when the slips cannot be loaded', async () => {
  renderSalary([], { 'GET /payslips': createProblem(500, 'INTERNAL') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No salary slips yet')).not.toBeOnTheScreen();
});
