import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDashboard } from '@/testing/dashboardFixtures';
import { renderScreen } from '@/testing/render';
import { createProblem, type Stub } from '@/testing/stubServer';

import DeleteCompanyScreen from './DeleteCompanyScreen';

const DELETION = 'POST /company/deletion';

async function submitName(name: string, response: Stub = null) {
  const result = renderScreen(DeleteCompanyScreen, {
    role: 'owner',
    stubs: { 'GET /dashboard': createDashboard({ planStatus: 'expired' }), [DELETION]: response },
  });
  await screen.findByText('Type “Rao General Store” to delete the company.');
  await userEvent.paste(screen.getByLabelText('Company name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Delete everything' }));
  return result;
}

test('deletes an expired company and signs out', async () => {
  const { server, store } = await submitName('Rao General Store');

  await waitFor(() => expect(store.getState().session.isSignedIn).toBe(false));
  expect(server.getRequests(DELETION)[0]?.body).toEqual({ companyName: 'Rao General Store' });
});

test('sends nothing without a name', async () => {
  const { server } = await submitName('');

  expect(server.getRequests(DELETION)).toEqual([]);
});

test('a wrong name is shown under the field', async () => {
  const fieldErrors = [{ field: 'companyName', code: 'COMPANY_NAME_MISMATCH' as const }];
  const { store } = await submitName('Rao', createProblem(422, 'VALIDATION_FAILED', { fieldErrors }));

  expect(await screen.findByText('This is not the company’s name')).toBeOnTheScreen();
  expect(store.getState().session.isSignedIn).toBe(true);
});
