import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing/render';
import { createMembership, createSession } from '@/testing/sessionFixtures';
import { createProblem, type Stub } from '@/testing/stubServer';

import CompanySetupScreen from './CompanySetupScreen';

const NEW_SESSION = createSession('owner', {
  memberships: [createMembership({ companyName: 'Gupta Sweets', appRole: 'owner' })],
});

const renderSetup = (stub: Stub = NEW_SESSION) =>
  renderScreen(CompanySetupScreen, { stubs: { 'POST /companies': stub } });
const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

async function completeBusinessStep() {
  await userEvent.paste(screen.getByLabelText('Company name'), 'Gupta Sweets');
  await pressButton('State: Choose');
  await userEvent.press(screen.getByRole('radio', { name: 'Karnataka' }));
  await pressButton('Next');
}

test('creates the company at the current location and selects it', async () => {
  const { server, store } = renderSetup();
  await userEvent.paste(screen.getByLabelText('PAN'), 'abcde 1234 f');
  await completeBusinessStep();
  await pressButton('Use my current location');
  await pressButton('Start free trial');

  await waitFor(() => expect(store.getState().session.member?.companyName).toBe('Gupta Sweets'));
  expect(server.getRequests('POST /companies')[0]?.body).toEqual({
    ownerName: 'Asha Verma',
    name: 'Gupta Sweets',
    state: 'KA',
    payrollDay: 1,
    pan: 'ABCDE1234F',
    tan: '',
    locale: 'en',
    office: { name: 'Main office', lat: 12.9716, lng: 77.5946, radiusM: 100 },
  });
});

test('stays on the first step while it is invalid', async () => {
  renderSetup();
  await userEvent.paste(screen.getByLabelText('Payroll day'), '31');
  await completeBusinessStep();

  expect(await screen.findByText('Enter a day from 1 to 28')).toBeOnTheScreen();
  expect(screen.queryByText('Your first office')).toBeNull();
});

test('clears an error of the first step once the field is corrected', async () => {
  renderSetup();
  await userEvent.paste(screen.getByLabelText('TAN'), 'ABC');
  await pressButton('Next');
  await screen.findByText('A TAN looks like ABCD12345E');
  await userEvent.paste(screen.getByLabelText('TAN'), 'BLRA12345B');

  await waitFor(() => expect(screen.queryByText('A TAN looks like ABCD12345E')).toBeNull());
});

test('requires the office location', async () => {
  const { server } = renderSetup();
  await completeBusinessStep();
  await pressButton('Start free trial');

  expect(await screen.findByText('Use your current location, or paste the coordinates')).toBeOnTheScreen();
  expect(server.getRequests('POST /companies')).toEqual([]);
});

test('Back returns to the first step with its input', async () => {
  renderSetup();
  await completeBusinessStep();
  await screen.findByText('Your first office');
  await pressButton('Back');

  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Gupta Sweets');
});

test('opens the step of a field that the server refuses', async () => {
  renderSetup(createProblem(422, 'VALIDATION_FAILED', { fieldErrors: [{ field: 'name', code: 'INVALID' }] }));
  await completeBusinessStep();
  await pressButton('Use my current location');
  await pressButton('Start free trial');

  expect(await screen.findByLabelText('Company name')).toHaveProp('aria-invalid', true);
});
