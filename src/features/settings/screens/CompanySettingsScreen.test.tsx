import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Company } from '@/store/api';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { COMPANY_ID } from '@/testing/sessionFixtures';
import { createProblem, type Stubs } from '@/testing/stubServer';

import CompanySettingsScreen from './CompanySettingsScreen';

const company: Company = {
  id: COMPANY_ID,
  name: 'Verma Stores',
  state: 'KA',
  address: '',
  pan: '',
  tan: '',
  payrollDay: 7,
  locale: 'en',
  allowUnlocatedPunch: false,
  leaveYear: 'calendar',
  dismissedSetupSteps: [],
  planStatus: 'trial',
  trialEndsAt: '2026-06-15T00:00:00Z',
  planEndsAt: null,
  version: 3,
  createdAt: '2026-06-01T00:00:00Z',
};

const renderSettings = (stubs?: Stubs) =>
  renderScreen(CompanySettingsScreen, {
    stubs: { 'GET /company': company, 'PATCH /company': company, ...stubs },
  });
const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

test('saves "punch without location" with the version that was edited', async () => {
  const { server } = renderSettings();
  fireEvent(await screen.findByLabelText('Allow punch without location'), 'valueChange', true);
  await pressSave();

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('PATCH /company')[0]?.body).toMatchObject({
    allowUnlocatedPunch: true,
    payrollDay: 7,
    version: 3,
  });
});

test('refreshes the session after a change of name', async () => {
  const { server } = renderSettings();
  await userEvent.paste(await screen.findByLabelText('Company name'), 'Verma & Sons');
  await pressSave();

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('offers Retry when the company fails to load', async () => {
  const { server } = renderSettings({ 'GET /company': createProblem(500, 'INTERNAL') });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setStubs({ 'GET /company': company });
  await userEvent.press(retryButton);

  expect(await screen.findByLabelText('Company name')).toHaveDisplayValue('Verma Stores');
});
