import notifee, { AuthorizationStatus, EventType, type NotificationSettings } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const CHANNEL = { id: 'reminders', name: 'Reminders' } as const;
const mockedNotifee = jest.mocked(notifee);

beforeEach(() => mockedNotifee.getInitialNotification.mockResolvedValue(null));

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('reports authorization status %d as %s', async (authorizationStatus, expected) => {
  mockedNotifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus,
  } as NotificationSettings);

  expect(await createNotifications().getPermission()).toBe(expected);
});

test('displays in a channel that it has created', async () => {
  await createNotifications().display(CHANNEL, { id: 'first', title: 'Title', body: '' });

  expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining(CHANNEL));
  expect(mockedNotifee.displayNotification.mock.calls[0]?.[0]).toMatchObject({
    id: 'first',
    android: { channelId: 'reminders' },
  });
});

test('keeps markup in a title as text', async () => {
  await createNotifications().display(CHANNEL, { id: 'first', title: '<b>R&D', body: '' });

  const expected = Platform.OS === 'android' ? '&lt;b&gt;R&amp;D' : '<b>R&D';
  expect(mockedNotifee.displayNotification.mock.calls[0]?.[0].title).toBe(expected);
});

test('replaces the schedule with the future notifications', async () => {
  const createReminder = (id: string, offsetMs: number) => ({
    id,
    title: id,
    body: id,
    timestamp: Date.now() + offsetMs,
  });

  await createNotifications().replaceScheduled(CHANNEL, [
    createReminder('past', -1),
    createReminder('future', 60_000),
  ]);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(mockedNotifee.createTriggerNotification.mock.calls.map(([{ id }]) => id)).toEqual(['future']);
});

test('delivers the tap that launched the app to the first subscriber only', async () => {
  const notifications = createNotifications();
  const listener = jest.fn();
  const handleBackgroundEvent = mockedNotifee.onBackgroundEvent.mock.calls[0]?.[0];

  await handleBackgroundEvent?.({
    type: EventType.PRESS,
    detail: { notification: { data: { link: 'first' } } },
  });
  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ link: 'first' }]]);
});

test('ignores a dismissal', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  mockedNotifee.onForegroundEvent.mock.calls[0]?.[0]({ type: EventType.DISMISSED, detail: {} });

  expect(listener).not.toHaveBeenCalled();
});
