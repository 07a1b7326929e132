import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing/render';
import { createSession } from '@/testing/sessionFixtures';
import { createProblem, TIMEOUT, type Stub } from '@/testing/stubServer';

import CodeScreen from './CodeScreen';

const renderCode = (verifyStub: Stub = createSession('employee')) =>
  renderScreen(CodeScreen, {
    role: null,
    params: { address: { mobile: '9876543210' }, createCompany: false },
    stubs: { 'POST /auth/otp/verify': verifyStub, 'POST /auth/otp/request': { expiresInSeconds: 600 } },
  });

const enterCode = (text: string) => userEvent.paste(screen.getByLabelText('6-digit code'), text);
const createRefusal = (reason: string) => createProblem(422, 'INVALID_OTP', { params: { reason } });

test.each(['123456', '123 456', '१२३४५६'])('signs in as soon as %s is entered', async (text) => {
  const { store, server } = renderCode();
  await enterCode(text);

  await waitFor(() => expect(store.getState().session.member?.name).toBe('Asha Verma'));
  expect(server.getRequests('POST /auth/otp/verify').map(({ body }) => body)).toEqual([
    { mobile: '9876543210', code: '123456', createCompany: false },
  ]);
});

test('spends no attempt on an incomplete code', async () => {
  const { server } = renderCode();
  await enterCode('123');
  await userEvent.press(screen.getByRole('button', { name: 'Verify' }));

  expect(screen.getByText('Enter all 6 digits.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/otp/verify')).toEqual([]);
});

test.each([
  ['wrong', /not right/],
  ['expired', /has expired/],
  ['tooManyAttempts', /Too many wrong tries/],
])('explains a code that is %s and clears it', async (reason, expectedText) => {
  renderCode(createRefusal(reason));
  await enterCode('123456');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('keeps the code after a timeout', async () => {
  renderCode(TIMEOUT);
  await enterCode('123456');

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

test('offers a new code after 30 seconds, then counts down again', async () => {
  const { server } = renderCode();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await userEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(await screen.findByText(/new code in 30 seconds/)).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/otp/request')).toHaveLength(1);
});

test('offers a new code at once when the current one is void', async () => {
  renderCode(createRefusal('tooManyAttempts'));
  await enterCode('123456');

  expect(await screen.findByRole('button', { name: 'Resend code' })).toBeOnTheScreen();
});
