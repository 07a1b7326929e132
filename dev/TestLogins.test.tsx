import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderComponent } from '@/testing/render';
import { createSession } from '@/testing/sessionFixtures';

import { TestLogins } from './TestLogins';

jest.mock('./readLatestCode', () => ({ readLatestCode: async () => '654321' }));

test('signs in as the chosen role with the code that the server sent', async () => {
  const { server, store } = renderComponent(<TestLogins serverUrl="http://localhost:8080" />, {
    role: null,
    stubs: { 'POST /auth/otp/request': {}, 'POST /auth/otp/verify': createSession('hr') },
  });
  await userEvent.press(screen.getByRole('button', { name: 'HR' }));

  await waitFor(() => expect(store.getState().session.member?.appRole).toBe('hr'));
  expect(server.getRequests('POST /auth/otp/verify')[0]?.body).toMatchObject({
    mobile: '9000000102',
    code: '654321',
  });
});
