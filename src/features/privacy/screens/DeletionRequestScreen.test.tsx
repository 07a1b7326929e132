import { screen, userEvent } from '@testing-library/react-native';

import type { DeletionRequest } from '@/store/api';
import { createDeletionRequest } from '@/testing/privacyFixtures';
import { renderScreen } from '@/testing/render';
import { createPage } from '@/testing/stubServer';

import DeletionRequestScreen from './DeletionRequestScreen';

function renderRequest(initialRequest?: DeletionRequest) {
  let request = initialRequest;
  return renderScreen(DeletionRequestScreen, {
    role: 'employee',
    stubs: {
      'GET /deletion-requests': () => createPage(request ? [request] : []),
      'POST /deletion-requests': () => (request = createDeletionRequest()),
      'POST /deletion-requests/deletion-1/cancellation': () =>
        (request = createDeletionRequest({ status: 'cancelled' })),
    },
  });
}

test('says beforehand what stays and what happens to backups', async () => {
  renderRequest();

  expect(await screen.findByRole('button', { name: 'Request deletion' })).toBeOnTheScreen();
  expect(screen.getByText(/employers must keep wage registers/)).toBeOnTheScreen();
  expect(screen.getByText(/leaves the backups/)).toBeOnTheScreen();
});

test('a sent request waits for the owner', async () => {
  const { server } = renderRequest();
  await userEvent.press(await screen.findByRole('button', { name: 'Request deletion' }));
  await userEvent.paste(screen.getByLabelText(/^Reason/), 'Moving to Pune');
  await userEvent.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText('Waiting for the owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request deletion' })).not.toBeOnTheScreen();
  expect(server.getRequests('POST /deletion-requests')[0]?.body).toEqual({ reason: 'Moving to Pune' });
});

test('a pending request can be withdrawn', async () => {
  renderRequest(createDeletionRequest());

  await userEvent.press(await screen.findByRole('button', { name: 'Withdraw request' }));

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('a rejection shows the comment and allows another request', async () => {
  renderRequest(createDeletionRequest({ status: 'rejected', comment: 'After your notice period' }));

  expect(await screen.findByText('After your notice period')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request deletion' })).toBeOnTheScreen();
});
