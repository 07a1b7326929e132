export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** A group that Android lets the user silence in the system's settings. `name` is translated text. */
export interface NotificationChannel {
  id: 'updates' | 'reminders';
  name: string;
}

export interface DeviceNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Passed to the listeners of `subscribeToTaps`. */
  data?: Record<string, string>;
}

export interface ScheduledNotification extends DeviceNotification {
  /** Milliseconds since the epoch. */
  timestamp: number;
}

/** The device's own notification centre. */
export interface Notifications {
  /** False in browsers, which cannot show a notification at a later time. */
  canSchedule: boolean;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the system's settings for this app. Null in browsers. */
  openSettings: (() => Promise<void>) | null;
  display(channel: NotificationChannel, notification: DeviceNotification): Promise<void>;
  /** Cancels everything scheduled, then schedules those of `notifications` that are in the future. iOS keeps 64. */
  replaceScheduled(channel: NotificationChannel, notifications: ScheduledNotification[]): Promise<void>;
  /** Removes displayed and scheduled notifications. */
  clearAll(): Promise<void>;
  /** Calls `listener` for each tap, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
}
