import { fireEvent, screen } from '@testing-library/react-native';

import type { PayrollSettings } from '@/store/api';
import { createPayrollRules, createPayrollSettings } from '@/testing/payrollFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { createPage } from '@/testing/stubServer';

import PayrollRatesScreen from './PayrollRatesScreen';

async function renderRates(overrides: Partial<PayrollSettings> = {}) {
  const settings = createPayrollSettings(overrides);
  const { server } = renderScreen(PayrollRatesScreen, {
    stubs: {
      'GET /payroll/rules': createPayrollRules({ settings }),
      'GET /payroll/settings': createPage([settings]),
      'POST /payroll/settings': settings,
    },
  });
  await screen.findByText('Saved rates');
  return server;
}

async function saveRates(server: Awaited<ReturnType<typeof renderRates>>) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return server.getRequests('POST /payroll/settings')[0]?.body;
}

test('edits percentages, and saves them as fractions from the first open month', async () => {
  const server = await renderRates();

  expect(screen.getByLabelText('Employee’s ESI rate (%)')).toHaveDisplayValue('0.75');
  fireEvent.changeText(screen.getByLabelText('PF rate (%)'), '10.1');

  expect(await saveRates(server)).toMatchObject({
    effectiveMonth: '2026-07',
    pfRate: 0.101,
    esiEmpRate: 0.0075,
    professionalTaxSlabs: [],
  });
});

test('a new rule set brings its PF wage cap', async () => {
  const server = await renderRates();

  fireEvent.press(screen.getByText('Labour Codes (recommended)'));

  expect(screen.getByLabelText('PF wage cap')).toHaveDisplayValue('25,000');
  expect(await saveRates(server)).toMatchObject({ ruleSet: 'labourCode', pfWageCap: 2_500_000 });
});

test('hides PF and ESI details from a business with neither', async () => {
  await renderRates({ pfRegistered: false, esiRegistered: false });

  expect(screen.queryByLabelText(/rate \(%\)/)).toBeNull();
  expect(screen.queryByText('Labour Codes (recommended)')).toBeNull();
});

test("the owner's slabs start from the state's", async () => {
  const server = await renderRates({ professionalTaxEnabled: true });

  expect(screen.getByText('Above ₹24,999')).toBeOnTheScreen();
  fireEvent(screen.getByLabelText('Use my own slabs'), 'valueChange', true);
  fireEvent.changeText(screen.getByLabelText('Tax on any higher income'), '208');

  expect(await saveRates(server)).toMatchObject({
    professionalTaxSlabs: [{ upTo: 2_499_900, amount: 0 }, { amount: 20_800 }],
  });
});

test('slab limits must ascend', async () => {
  const slabs = [{ upTo: 1_000_000, amount: 0 }, { upTo: 2_000_000, amount: 15_000 }, { amount: 20_000 }];
  await renderRates({
    professionalTaxEnabled: true,
    professionalTax: { basis: 'month', customised: true, deductionMonths: [], slabs },
  });

  fireEvent.changeText(screen.getByDisplayValue('20,000'), '9,000');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter more than the slab above')).toBeOnTheScreen();
});
