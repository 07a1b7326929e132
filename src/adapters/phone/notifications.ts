import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type {
  DeviceNotification,
  NotificationChannel,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../notifications';

type TapListener = Parameters<Notifications['subscribeToTaps']>[0];

/** The drawable that the app's config plugin adds to the Android project. */
const SMALL_ICON_NAME = 'notification_icon';

/** notifee refuses a trigger that is already past when it validates it. */
const MIN_SCHEDULE_DELAY_MS = 2000;

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function createChannel(channel: NotificationChannel): Promise<string> {
  // Without `sound` a channel is silent, and Android does not let the app change that later.
  return notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
}

function toNotifeeNotification(channel: NotificationChannel, notification: DeviceNotification): Notification {
  const { id, data = {} } = notification;
  // Android reads both texts as HTML.
  const encode = Platform.OS === 'android' ? escapeHtml : (text: string) => text;
  const body = encode(notification.body);
  return {
    id,
    title: encode(notification.title),
    body,
    data,
    android: {
      channelId: channel.id,
      smallIcon: SMALL_ICON_NAME,
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default' },
  };
}

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await notifee.getNotificationSettings());
}

async function replaceScheduled(channel: NotificationChannel, notifications: ScheduledNotification[]) {
  await notifee.cancelTriggerNotifications();
  // iOS rejects a trigger without the permission. Android checks it only when the trigger fires.
  if (Platform.OS === 'ios' && (await getPermission()) !== 'granted') return;
  await createChannel(channel);
  for (const notification of notifications) {
    if (notification.timestamp < Date.now() + MIN_SCHEDULE_DELAY_MS) continue;
    await notifee.createTriggerNotification(toNotifeeNotification(channel, notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.timestamp,
      // Fires in Doze mode, and needs no permission for exact alarms.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

/** Returns a function that runs tasks one at a time, in the order of the calls. */
function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/** Call once, before the first render: notifee needs its background handler that early. */
export function createNotifications(): Notifications {
  // Overlapping calls would keep a cancelled reminder, or schedule while the permission prompt is open.
  const enqueueTask = createTaskQueue();
  let tapListener: TapListener | null = null;
  // A tap that launches the app arrives before anything has subscribed.
  let unhandledTap: Notification | undefined;

  function handleTap(notification: Notification | undefined) {
    if (tapListener) tapListener(notification?.data ?? {});
    else unhandledTap = notification;
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent((event) => void handleEvent(event));
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching tap as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => initial && handleTap(initial.notification));
  }

  return {
    canSchedule: true,
    getPermission,
    requestPermission: () => enqueueTask(async () => toPermission(await notifee.requestPermission())),
    openSettings: () => Linking.openSettings(),
    clearAll: () => enqueueTask(() => notifee.cancelAllNotifications()),
    replaceScheduled: (channel, notifications) => enqueueTask(() => replaceScheduled(channel, notifications)),

    async display(channel, notification) {
      await createChannel(channel);
      await notifee.displayNotification(toNotifeeNotification(channel, notification));
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      if (unhandledTap) listener(unhandledTap.data ?? {});
      unhandledTap = undefined;
      return () => {
        tapListener = null;
      };
    },
  };
}
