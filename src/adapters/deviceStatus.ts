type Unsubscribe = () => void;

export interface DeviceStatus {
  /** Calls `listener` with the current connection state, then on every change. */
  subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
