import notifee, { AuthorizationStatus, EventType, type NotificationSettings } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const CHANNEL = { id: 'reminders', name: 'Reminders' } as const;
const mockedNotifee = jest.mocked(notifee);

const createReminder = (id: string, offsetMs = 60_000) => ({
  id,
  title: id,
  body: id,
  timestamp: Date.now() + offsetMs,
});

function setAuthorization(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus } as NotificationSettings;
  mockedNotifee.getNotificationSettings.mockResolvedValue(settings);
  return settings;
}

beforeEach(() => {
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
  setAuthorization(AuthorizationStatus.AUTHORIZED);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('reports authorization status %d as %s', async (authorizationStatus, expected) => {
  setAuthorization(authorizationStatus);

  expect(await createNotifications().getPermission()).toBe(expected);
});

test('displays in an audible channel that it has created', async () => {
  await createNotifications().display(CHANNEL, { id: 'first', title: 'Title', body: '' });

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ ...CHANNEL, sound: 'default' }),
  );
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
  await createNotifications().replaceScheduled(CHANNEL, [
    createReminder('past', -1),
    createReminder('future'),
  ]);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(mockedNotifee.createTriggerNotification.mock.calls.map(([{ id }]) => id)).toEqual(['future']);
});

test('keeps only the later of two overlapping schedules', async () => {
  const scheduledIds = new Set<string | undefined>();
  mockedNotifee.cancelTriggerNotifications.mockImplementation(async () => scheduledIds.clear());
  mockedNotifee.createTriggerNotification.mockImplementation(async ({ id = '' }) => {
    scheduledIds.add(id);
    return id;
  });
  const notifications = createNotifications();

  await Promise.all([
    notifications.replaceScheduled(CHANNEL, [createReminder('punch-in')]),
    notifications.replaceScheduled(CHANNEL, [createReminder('punch-out')]),
  ]);

  expect([...scheduledIds]).toEqual(['punch-out']);
});

test('schedules without the permission on Android only', async () => {
  setAuthorization(AuthorizationStatus.DENIED);

  await createNotifications().replaceScheduled(CHANNEL, [createReminder('future')]);

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('schedules after an open permission prompt has been granted', async () => {
  setAuthorization(AuthorizationStatus.NOT_DETERMINED);
  mockedNotifee.requestPermission.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return setAuthorization(AuthorizationStatus.AUTHORIZED);
  });
  const notifications = createNotifications();

  void notifications.requestPermission();
  void notifications.replaceScheduled(CHANNEL, [createReminder('future')]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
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
