import type { DeviceNotification } from '@/adapters/notifications';
import type { KeyValueStorage } from '@/adapters/storage';
import { showToast } from '@/shared/components/toast';
import { i18n } from '@/shared/i18n/i18n';
import { api, type Notification } from '@/store/api';
import type { AppThunk } from '@/store/store';

import type { NotificationLink } from '../destination';

const SEEN_IDS_KEY = 'notifications.seenIds';
const MAX_SEEN_ID_COUNT = 200;
const CATCH_UP_PAGE_SIZE = 20;
/** More missed notifications than this become one summary. */
const MAX_ALERT_COUNT = 3;

/** Returns the notifications that this device sees for the first time, and records their ids. */
function takeUnseen(storage: KeyValueStorage, notifications: Notification[]): Notification[] {
  const seenIds: string[] = JSON.parse(storage.getItem(SEEN_IDS_KEY) ?? '[]');
  const unseen = notifications.filter(({ id }) => !seenIds.includes(id));
  const nextIds = [...unseen.map(({ id }) => id), ...seenIds].slice(0, MAX_SEEN_ID_COUNT);
  if (unseen.length > 0) storage.setItem(SEEN_IDS_KEY, JSON.stringify(nextIds));
  return unseen;
}

function toAlert({ id, kind, targetId, date, title, body }: Notification): DeviceNotification {
  const link: NotificationLink = { id, kind, targetId, date };
  return { id, title, body, data: { link: JSON.stringify(link) } };
}

function createSummaryAlert(count: number): DeviceNotification {
  return {
    id: 'summary',
    title: i18n.t('notifications:summary.title', { count }),
    body: i18n.t('notifications:summary.body'),
    data: { isSummary: 'true' },
  };
}

/** Resolves to false, and shows nothing, when the device does not allow notifications. */
const displayAlerts =
  (alerts: DeviceNotification[]): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { adapters: { notifications } }) => {
    if ((await notifications.getPermission()) !== 'granted') return false;
    const channel = { id: 'updates', name: i18n.t('notifications:channelName') } as const;
    for (const alert of alerts) await notifications.display(channel, alert);
    return true;
  };

/** Shows a notification that arrived on the socket, once on this device. */
export const showPushedNotification =
  (notification: Notification): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { adapters }) => {
    if (takeUnseen(adapters.keyValueStorage, [notification]).length === 0) return;
    const wasDisplayed = await dispatch(displayAlerts([toAlert(notification)]));
    if (!wasDisplayed) showToast(notification.title, 'neutral');
  };

/** Shows the unread notifications that arrived while the app was closed or disconnected. */
export const showMissedNotifications =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { adapters }) => {
    const args = { unread: true, limit: CATCH_UP_PAGE_SIZE, language: getState().settings.language };
    const request = api.endpoints.listNotifications.initiate(args, { subscribe: false, forceRefetch: true });
    const { data: page, error } = await dispatch(request);
    // The next connection tries again.
    if (error || !page) return;
    const missed = takeUnseen(adapters.keyValueStorage, page.items).filter(({ muted }) => !muted);
    const alerts =
      missed.length > MAX_ALERT_COUNT
        ? [createSummaryAlert(page.unreadCount)]
        : missed.reverse().map(toAlert);
    await dispatch(displayAlerts(alerts));
  };

/** Removes the previous member's notifications and reminders from this device. */
export const clearAlerts =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { adapters }) => {
    adapters.keyValueStorage.removeItem(SEEN_IDS_KEY);
    return adapters.notifications.clearAll();
  };
