import { useDeviceRegistration } from '../hooks/useDeviceRegistration';
import { useLiveConnection } from '../hooks/useLiveConnection';
import { useNotificationTaps } from '../hooks/useNotificationTaps';

/** Keeps cached data current and shows notifications. Mount it inside the navigation container, once per member. */
export function LiveUpdates() {
  const registerDevice = useDeviceRegistration();
  useLiveConnection(registerDevice);
  useNotificationTaps();
  return null;
}
