import { fireEvent, screen } from '@testing-library/react-native';

import type { Payslip } from '@/store/api';
import { createRunSlip } from '@/testing/payrollFixtures';
import { renderScreen } from '@/testing/render';

import PayrollRowScreen from './PayrollRowScreen';

async function renderRow(overrides: Partial<Payslip> = {}) {
  const { server } = renderScreen(PayrollRowScreen, {
    params: { payslipId: 'slip-1' },
    stubs: {
      'GET /payslips/:id': createRunSlip(overrides),
      'PATCH /payslips/:id': createRunSlip({ net: 2_920_000 }),
    },
  });
  await screen.findByText('Ravi Kumar');
  return server;
}

async function saveRow(server: Awaited<ReturnType<typeof renderRow>>) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Saved. Net pay is now ₹29,200.');
  return server.getRequests('PATCH /payslips/:id')[0]?.body;
}

test('adds a labelled bonus', async () => {
  const server = await renderRow();

  fireEvent.press(screen.getByRole('button', { name: 'Add bonus' }));
  fireEvent.changeText(screen.getByLabelText('Amount'), '₹1,500');
  fireEvent.changeText(screen.getByLabelText('What is it for?'), 'Diwali');

  expect(await saveRow(server)).toEqual({
    additions: [{ kind: 'bonus', label: 'Diwali', amount: 150_000 }],
    otherDeductions: [],
    reset: ['payableDays', 'tds'],
  });
});

test('a deduction needs an amount and a label', async () => {
  const server = await renderRow();

  fireEvent.press(screen.getByRole('button', { name: 'Add deduction' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findAllByText('This is required')).toHaveLength(2);
  expect(server.getRequests('PATCH /payslips/:id')).toEqual([]);
});

test('sends back manual lines but no calculated ones', async () => {
  const server = await renderRow({
    additions: [{ kind: 'previousMonth', label: '', amount: 100_000 }],
    otherDeductions: [
      { kind: 'professionalTax', label: 'Professional tax', amount: 20_000 },
      { kind: 'oneOff', label: 'Uniform', amount: 50_000 },
    ],
  });

  expect(await saveRow(server)).toMatchObject({
    additions: [],
    otherDeductions: [{ label: 'Uniform', amount: 50_000 }],
  });
});

test('overrides the payable days with a reason', async () => {
  const server = await renderRow();

  fireEvent(screen.getByLabelText('Set payable days myself'), 'valueChange', true);
  fireEvent.changeText(screen.getByLabelText('Payable days'), '26.5');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Agreed with Ravi');

  expect(await saveRow(server)).toMatchObject({
    payableDays: 26.5,
    overrideReason: 'Agreed with Ravi',
    reset: ['tds'],
  });
});

test('refuses more payable days than the month has', async () => {
  await renderRow({ overrideReason: 'Agreed with Ravi' });

  fireEvent.changeText(screen.getByLabelText('Payable days'), '31');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter 30 or less')).toBeOnTheScreen();
});

test('skips the advance instalment', async () => {
  const server = await renderRow({ advanceBalance: 400_000 });

  fireEvent(screen.getByLabelText('Skip the advance instalment'), 'valueChange', true);

  expect(await saveRow(server)).toMatchObject({ skipAdvance: true });
});

test('says by how much deductions exceed the pay', async () => {
  await renderRow({ net: -30_000 });

  expect(screen.getByText(/Deductions are ₹300 more than the pay/)).toBeOnTheScreen();
});

test('a finalised row has no form', async () => {
  await renderRow({ status: 'finalised' });

  expect(screen.getByText('This month is finalised, so it cannot be edited.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
