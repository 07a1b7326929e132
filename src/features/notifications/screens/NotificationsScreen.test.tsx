import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Notification } from '@/store/api';
import { createInbox, createNotification } from '@/testing/communityFixtures';
import type { TestOptions } from '@/testing/createTestStore';
import { FakeNotifications } from '@/testing/fakeNotifications';
import { renderScreen } from '@/testing/render';

import NotificationsScreen from './NotificationsScreen';

const renderInbox = (items: Notification[], options: TestOptions = {}) =>
  renderScreen(NotificationsScreen, {
    stubs: { 'GET /notifications': createInbox(items), 'POST /notifications/read': null },
    ...options,
  });

function renderWithoutPermission(promptResult: 'granted' | 'denied') {
  const notifications = Object.assign(new FakeNotifications(), { permission: 'denied', promptResult });
  renderInbox([], { adapters: { notifications } });
  return notifications;
}

test('opens a notification and marks it as read', async () => {
  const { navigate, server } = renderInbox([
    createNotification({ kind: 'slipPublished', targetId: 'slip-1' }),
  ]);

  fireEvent.press(await screen.findByText('Diwali bonus'));

  expect(navigate).toHaveBeenCalledWith('Payslip', { payslipId: 'slip-1' });
  await waitFor(() =>
    expect(server.getRequests('POST /notifications/read')[0]?.body).toEqual({ ids: ['notification-1'] }),
  );
});

test('marks all as read', async () => {
  const { server } = renderInbox([createNotification()]);
  const button = await screen.findByRole('button', { name: 'Mark all as read' });
  server.setStubs({ 'GET /notifications': createInbox([createNotification({ read: true })]) });

  fireEvent.press(button);

  await waitFor(() => expect(screen.queryByText('1 unread')).toBeNull());
  expect(server.getRequests('POST /notifications/read')[0]?.body).toEqual({});
});

test('asks for the text in the app’s language', async () => {
  const { server } = renderInbox([], { language: 'hi' });

  await screen.findByText('अभी कोई नोटिफ़िकेशन नहीं');

  expect(server.getRequests('GET /notifications')[0]?.params).toMatchObject({ language: 'hi' });
});

test('hides the permission notice once alerts are allowed', async () => {
  renderWithoutPermission('granted');

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on alerts' }));

  await waitFor(() => expect(screen.queryByText('Alerts are off on this device')).toBeNull());
});

test('opens the system’s settings when the prompt is refused again', async () => {
  const notifications = renderWithoutPermission('denied');

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on alerts' }));

  await waitFor(() => expect(notifications.openSettings).toHaveBeenCalled());
});
