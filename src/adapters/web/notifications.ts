import type { NotificationPermission, Notifications } from '../notifications';

type TapListener = Parameters<Notifications['subscribeToTaps']>[0];

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

/** Phone browsers show notifications only through a service worker, which this app does not have. */
function isSupported(): boolean {
  return 'Notification' in window && !window.matchMedia('(pointer: coarse)').matches;
}

async function getPermission(): Promise<NotificationPermission> {
  return isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported';
}

export function createNotifications(): Notifications {
  let tapListener: TapListener | null = null;
  const displayed = new Set<Notification>();

  return {
    canSchedule: false,
    getPermission,
    requestPermission: async () =>
      isSupported() ? PERMISSIONS[await Notification.requestPermission()] : 'unsupported',
    openSettings: null,
    replaceScheduled: async () => {},
    clearAll: async () => displayed.forEach((notification) => notification.close()),

    async display(_channel, { id, title, body, data = {} }) {
      const notification = new Notification(title, { body, tag: id });
      displayed.add(notification);
      notification.onclose = () => displayed.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        tapListener?.(data);
      };
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      return () => {
        tapListener = null;
      };
    },
  };
}
