import type { DeviceStatus } from '../deviceStatus';

export const deviceStatus: DeviceStatus = {
  subscribeToConnection(listener) {
    const notifyListener = () => listener(navigator.onLine);
    notifyListener();
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },

  subscribeToForeground(listener) {
    const notifyListener = () => listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
