import { act, screen, waitFor } from '@testing-library/react-native';

import { useGetAnnouncementQuery, type Notification } from '@/store/api';
import { signOut } from '@/store/sessionActions';
import { useSession } from '@/store/useSession';
import { createAnnouncement, createInbox, createNotification } from '@/testing/communityFixtures';
import { FakeLiveSocket } from '@/testing/fakeLiveSocket';
import { FakeNotifications } from '@/testing/fakeNotifications';
import { renderComponent } from '@/testing/render';

import type { LiveMessage } from '../live/messages';
import { LiveUpdates } from './LiveUpdates';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'device-token' }));

function SignedInApp() {
  useGetAnnouncementQuery({ id: 'announcement-1' });
  return useSession().member && <LiveUpdates />;
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderConnected(unread: Notification[] = []) {
  const liveSocket = new FakeLiveSocket();
  const notifications = new FakeNotifications();
  const context = renderComponent(<SignedInApp />, {
    role: 'employee',
    adapters: { liveSocket, notifications },
    stubs: {
      'GET /announcements/:id': createAnnouncement(),
      'GET /notifications': createInbox(unread),
      'PUT /notifications/push-token': null,
    },
  });
  async function receive(message: LiveMessage) {
    act(() => liveSocket.sendFromServer(message));
    await advanceTime(100);
  }
  await advanceTime(100);
  await receive({ type: 'ready' });
  const countFetches = () => context.server.getRequests('GET /announcements/:id').length;
  const listAlertTitles = () => notifications.displayed.map(({ title }) => title);
  return { ...context, liveSocket, notifications, receive, countFetches, listAlertTitles };
}

test('refetches only what the server reports as changed', async () => {
  const { receive, countFetches } = await renderConnected();

  await receive({ type: 'changed', topics: ['payroll'] });
  expect(countFetches()).toBe(1);
  await receive({ type: 'changed', topics: ['announcements'] });

  expect(countFetches()).toBe(2);
});

test('refetches after a reconnection', async () => {
  const { liveSocket, receive, countFetches } = await renderConnected();

  liveSocket.closeFromServer(1006);
  await advanceTime(1000);
  await receive({ type: 'ready' });

  expect(countFetches()).toBe(2);
});

test('registers the device once connected', async () => {
  const { server } = await renderConnected();

  expect(server.getRequests('PUT /notifications/push-token')[0]?.body).toEqual({ token: 'device-token' });
});

test('shows a notification once, whether it is caught up or pushed', async () => {
  const notification = createNotification();
  const { receive, listAlertTitles } = await renderConnected([notification]);

  await receive({ type: 'notification', notification });
  await receive({ type: 'resync' });

  expect(listAlertTitles()).toEqual(['Diwali bonus']);
});

test('skips muted notifications when it catches up', async () => {
  const { listAlertTitles } = await renderConnected([createNotification({ muted: true })]);

  expect(listAlertTitles()).toEqual([]);
});

test('summarises many missed notifications', async () => {
  const { listAlertTitles } = await renderConnected(
    ['a', 'b', 'c', 'd'].map((id) => createNotification({ id })),
  );

  expect(listAlertTitles()).toEqual(['4 unread notifications']);
});

test('shows a push as a toast when the device allows no notifications', async () => {
  const { notifications, receive } = await renderConnected();
  notifications.permission = 'denied';

  await receive({ type: 'notification', notification: createNotification() });

  expect(screen.getByText('Diwali bonus')).toBeOnTheScreen();
});

test('opens the screen of a tapped notification and marks it as read', async () => {
  const { notifications, navigate, server } = await renderConnected([createNotification()]);

  act(() => notifications.displayed.forEach((alert) => notifications.tap(alert)));

  expect(navigate).toHaveBeenCalledWith('AnnouncementDetail', { announcementId: 'announcement-1' });
  await waitFor(() =>
    expect(server.getRequests('POST /notifications/read')[0]?.body).toEqual({ ids: ['notification-1'] }),
  );
});

test('disconnects and clears the device on sign-out', async () => {
  const { store, liveSocket, listAlertTitles } = await renderConnected([createNotification()]);

  await act(() => store.dispatch(signOut()));

  expect(liveSocket.isOpen).toBe(false);
  expect(listAlertTitles()).toEqual([]);
});

test('keeps notifications when the app closes', async () => {
  const { listAlertTitles } = await renderConnected([createNotification()]);

  screen.unmount();

  expect(listAlertTitles()).toEqual(['Diwali bonus']);
});
