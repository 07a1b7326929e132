import { fireEvent, screen } from '@testing-library/react-native';

import type { PayrollRules, RuleSetComparison } from '@/store/api';
import { createPayrollRules, createPayrollSettings } from '@/testing/payrollFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';

import PayrollRulesScreen from './PayrollRulesScreen';

const COMPARISON: RuleSetComparison = {
  memberCount: 1,
  differs: true,
  basicPay: { net: 2_820_000, employeeContributions: 180_000, employerContributions: 187_500 },
  labourCode: { net: 2_745_000, employeeContributions: 255_000, employerContributions: 315_000 },
};

async function renderRules(rules: Partial<PayrollRules> = {}, comparison = COMPARISON) {
  const { server } = renderScreen(PayrollRulesScreen, {
    stubs: {
      'GET /payroll/rules': createPayrollRules({ answered: false, firstOpenMonth: '2026-04', ...rules }),
      'GET /payroll/rule-comparison': comparison,
      'POST /payroll/settings': createPayrollSettings(),
    },
  });
  await screen.findByText('Is your business registered for PF?');
  return server;
}

function answerAll(answer: 'Yes' | 'No') {
  screen.getAllByRole('radio', { name: answer }).forEach((option) => fireEvent.press(option));
}

async function saveRules(server: Awaited<ReturnType<typeof renderRules>>) {
  fireEvent.press(await screen.findByRole('button', { name: 'Save my rules', disabled: false }));
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return server.getRequests('POST /payroll/settings')[0]?.body;
}

test('every question needs an answer', async () => {
  await renderRules();

  fireEvent.press(screen.getByRole('button', { name: 'Save my rules' }));

  expect(await screen.findAllByText('Choose one')).toHaveLength(3);
});

test('a business with neither PF nor ESI is not asked for a rule set', async () => {
  const server = await renderRules();

  answerAll('No');

  expect(await saveRules(server)).toEqual({
    effectiveMonth: '2026-04',
    pfRegistered: false,
    esiRegistered: false,
    professionalTaxEnabled: false,
    ruleSet: 'labourCode',
  });
});

test('shows both totals where the rule sets differ, and saves the choice', async () => {
  const server = await renderRules();

  answerAll('Yes');
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(await screen.findByRole('radio', { name: /recommended/ })).toBeChecked();
  expect(screen.getByText(/take-home: ₹27,450\s+Your PF and ESI share: ₹3,150/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText(/take-home: ₹28,200/));
  expect(await saveRules(server)).toMatchObject({ ruleSet: 'basicPay', pfRegistered: true });
});

test('saves the current law without asking where the totals are equal', async () => {
  const server = await renderRules({}, { ...COMPARISON, differs: false });

  answerAll('Yes');

  expect(await saveRules(server)).toMatchObject({ ruleSet: 'labourCode' });
});

test('does not ask about professional tax in a state without it', async () => {
  await renderRules({ stateLeviesProfessionalTax: false });

  expect(screen.queryByText(/registered for professional tax/)).toBeNull();
});
