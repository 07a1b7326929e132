import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDeletionRequest } from '@/testing/privacyFixtures';
import { renderComponent } from '@/testing/render';

import { DeletionApprovalCard } from './DeletionApprovalCard';

const DECISION = 'POST /deletion-requests/deletion-1/decision';

async function startErasure() {
  const request = createDeletionRequest();
  const { server } = renderComponent(<DeletionApprovalCard request={request} />, {
    stubs: { [DECISION]: request },
  });
  await userEvent.press(screen.getByRole('button', { name: 'Erase data' }));
  return server;
}

test('erases after a confirmation', async () => {
  const server = await startErasure();

  await userEvent.press(await screen.findByRole('button', { name: 'Erase for good' }));

  await waitFor(() => expect(server.getRequests(DECISION)[0]?.body).toEqual({ status: 'approved' }));
});

test('erases nothing when the confirmation is cancelled', async () => {
  const server = await startErasure();

  await userEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(server.getRequests(DECISION)).toEqual([]);
});
