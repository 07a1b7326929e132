import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing/render';
import { createProblem, TIMEOUT, type Stub } from '@/testing/stubServer';

import WelcomeScreen from './WelcomeScreen';

const renderWelcome = (stub: Stub = { expiresInSeconds: 600 }) =>
  renderScreen(WelcomeScreen, { role: null, stubs: { 'POST /auth/otp/request': stub } });

async function submitAddress(text: string, buttonName = 'Send code') {
  await userEvent.paste(screen.getByLabelText('Mobile number or e-mail'), text);
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
}

test.each([
  ['+91 98765 43210', { mobile: '9876543210' }],
  ['९८७६५४३२१०', { mobile: '9876543210' }],
  [' Asha@Example.com ', { email: 'asha@example.com' }],
])('requests a code for %s and opens Code', async (text, address) => {
  const { server, navigate } = renderWelcome();
  await submitAddress(text);

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('Code', { address, createCompany: false }));
  expect(server.getRequests('POST /auth/otp/request')[0]?.body).toEqual({ ...address, language: 'en' });
});

test('refuses an invalid address without a request', async () => {
  const { server } = renderWelcome();
  await submitAddress('98765');

  expect(screen.getByText('Enter a 10-digit mobile number or an e-mail')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/otp/request')).toEqual([]);
});

test('Create company sends the code at once when the address is filled in', async () => {
  const { navigate } = renderWelcome();
  await submitAddress('9876543210', 'Create company');

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('Code', expect.objectContaining({ createCompany: true })),
  );
});

test('Create company asks for the address first when it is empty', async () => {
  const { navigate } = renderWelcome();
  await userEvent.press(screen.getByRole('button', { name: 'Create company' }));
  expect(screen.getByText('Create your company')).toBeOnTheScreen();

  await submitAddress('9876543210');
  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('Code', expect.objectContaining({ createCompany: true })),
  );
});

test.each([
  [createProblem(422, 'SMS_UNAVAILABLE'), /Sign in with your e-mail instead/],
  [TIMEOUT, /taking too long/],
])('shows a failure and keeps the address (%#)', async (stub, expectedText) => {
  renderWelcome(stub);
  await submitAddress('9876543210');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('9876543210')).toBeOnTheScreen();
});

test('switches to Hindi', async () => {
  renderWelcome();
  await userEvent.press(screen.getByRole('radio', { name: 'हिन्दी' }));

  expect(screen.getByRole('button', { name: 'कोड भेजें' })).toBeOnTheScreen();
});
