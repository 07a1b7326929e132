import type {
  DeviceNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/adapters/notifications';

/** A notification centre in memory. */
export class FakeNotifications implements Notifications {
  canSchedule = true;
  permission: NotificationPermission = 'granted';
  /** What the user answers to the system's prompt. */
  promptResult: NotificationPermission = 'granted';
  displayed: DeviceNotification[] = [];
  scheduled: ScheduledNotification[] = [];
  openSettings = jest.fn(async () => {});
  private tapListener: ((data: Record<string, unknown>) => void) | null = null;

  getPermission: Notifications['getPermission'] = async () => this.permission;

  requestPermission: Notifications['requestPermission'] = async () => {
    if (this.permission !== 'granted') this.permission = this.promptResult;
    return this.permission;
  };

  display: Notifications['display'] = async (_channel, notification) => {
    this.displayed.push(notification);
  };

  replaceScheduled: Notifications['replaceScheduled'] = async (_channel, notifications) => {
    this.scheduled = notifications;
  };

  clearAll: Notifications['clearAll'] = async () => {
    this.displayed = [];
    this.scheduled = [];
  };

  subscribeToTaps: Notifications['subscribeToTaps'] = (listener) => {
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  };

  tap(notification: DeviceNotification): void {
    this.tapListener?.(notification.data ?? {});
  }
}
