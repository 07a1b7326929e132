import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { BillingGateway } from '@/adapters/billingGateway';
import type { Plan } from '@/store/api';
import { renderScreen } from '@/testing/render';
import { COMPANY_ID } from '@/testing/sessionFixtures';
import { createProblem, type Stubs } from '@/testing/stubServer';

import PlanScreen from './PlanScreen';

const REDEMPTION = 'POST /billing/receipt';
const RECEIPT = { planId: 'annual', receipt: 'signed' };
const TRIAL: Plan = {
  companyId: COMPANY_ID,
  planStatus: 'trial',
  planDaysLeft: 14,
  trialEndsAt: '2026-06-15T04:30:00Z',
  planEndsAt: '2026-06-15T04:30:00Z',
  supportEmail: 'plans@kaamkaaj.example',
  purchases: [],
};
const ACTIVE: Plan = {
  ...TRIAL,
  planStatus: 'active',
  planDaysLeft: 365,
  planEndsAt: '2027-06-01T04:30:00Z',
  purchases: [
    {
      id: '1',
      planId: 'annual',
      source: 'googlePlay',
      endsAt: '2027-06-01T04:30:00Z',
      createdAt: '2026-06-01T04:30:00Z',
    },
  ],
};

function renderWithStore(gateway: Partial<BillingGateway> = {}, stubs: Stubs = {}) {
  let plan = TRIAL;
  const billingGateway: BillingGateway = {
    getPlans: async () => [{ id: 'annual', period: 'year', price: '₹4,999' }],
    purchase: async () => RECEIPT,
    restore: async () => [],
    ...gateway,
  };
  return renderScreen(PlanScreen, {
    role: 'owner',
    adapters: { billingGateway },
    stubs: { 'GET /billing/plan': () => plan, [REDEMPTION]: () => (plan = ACTIVE), ...stubs },
  });
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a purchase sends the receipt and shows the new plan', async () => {
  const { server } = renderWithStore();

  await pressButton('Buy the yearly plan');

  expect(await screen.findByText('365 days left')).toBeOnTheScreen();
  expect(screen.getByText('Plan until 01/06/2027')).toBeOnTheScreen();
  expect(server.getRequests(REDEMPTION)[0]?.body).toEqual(RECEIPT);
});

test('a cancelled purchase sends nothing and shows no error', async () => {
  const { server } = renderWithStore({ purchase: async () => null });

  await pressButton('Buy the yearly plan');

  expect(server.getRequests(REDEMPTION)).toEqual([]);
  expect(screen.queryByText(/could not/)).not.toBeOnTheScreen();
});

test('a failure after payment says not to pay again', async () => {
  renderWithStore({}, { [REDEMPTION]: createProblem(503, 'UNAVAILABLE') });

  await pressButton('Buy the yearly plan');

  expect(await screen.findByText(/do not pay again/)).toBeOnTheScreen();
});

test('a store failure is shown', async () => {
  renderWithStore({ purchase: () => Promise.reject(new Error('billing unavailable')) });

  await pressButton('Buy the yearly plan');

  expect(await screen.findByText(/The store could not complete this/)).toBeOnTheScreen();
});

test('restoring sends the store’s receipts', async () => {
  renderWithStore({ restore: async () => [RECEIPT] });

  await pressButton('Restore a purchase');

  expect(await screen.findByText('Your plan is active until 01/06/2027')).toBeOnTheScreen();
});

test('restoring with no purchase says so', async () => {
  renderWithStore();

  await pressButton('Restore a purchase');

  expect(await screen.findByText('This store account has no running plan')).toBeOnTheScreen();
});

test('an unreachable store can be retried', async () => {
  const getPlans = jest
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValue([{ id: 'monthly', period: 'month', price: '₹499' }]);
  renderWithStore({ getPlans });

  await pressButton('Retry');

  expect(await screen.findByText('₹499 a month')).toBeOnTheScreen();
});

test('without a store, an e-mail carries the company ID', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderScreen(PlanScreen, { role: 'owner', stubs: { 'GET /billing/plan': TRIAL } });

  await pressButton('Ask by e-mail');

  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(`^mailto:plans@kaamkaaj.example.*${COMPANY_ID}$`),
  );
});

test('an expired plan is explained in Hindi', async () => {
  const plan = { ...TRIAL, planStatus: 'expired', planDaysLeft: undefined };
  renderScreen(PlanScreen, { role: 'owner', language: 'hi', stubs: { 'GET /billing/plan': plan } });

  expect(await screen.findByText('सिर्फ़ देख सकते हैं')).toBeOnTheScreen();
});
