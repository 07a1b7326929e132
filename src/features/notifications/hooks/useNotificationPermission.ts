import { useEffect, useState } from 'react';

import type { NotificationPermission } from '@/adapters/notifications';
import { useAdapters } from '@/adapters/useAdapters';

/** Tracks the device's permission, also across a visit to the system's settings. It is undefined until read. */
export function useNotificationPermission() {
  const { notifications, deviceStatus } = useAdapters();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const readPermission = () => void notifications.getPermission().then(setPermission);
    readPermission();
    return deviceStatus.subscribeToForeground(readPermission);
  }, [deviceStatus, notifications]);

  async function requestPermission() {
    const result = await notifications.requestPermission();
    setPermission(result);
    // After a refusal the system shows no prompt, and only its settings can change the answer.
    if (permission === 'denied' && result === 'denied') await notifications.openSettings?.();
  }

  const canRequest =
    permission === 'undetermined' || (permission === 'denied' && notifications.openSettings !== null);
  return { permission, requestPermission: canRequest ? requestPermission : undefined };
}

export type PermissionState = ReturnType<typeof useNotificationPermission>;
