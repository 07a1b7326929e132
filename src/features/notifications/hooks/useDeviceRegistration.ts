import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect } from 'react';
import { useStore } from 'react-redux';

import type { KeyValueStorage } from '@/adapters/storage';
import { useAdapters } from '@/adapters/useAdapters';
import { useAppDispatch } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { useCurrentMember } from '@/store/useSession';

import { clearAlerts } from '../live/alerts';
import { usePushGateway } from './usePushGateway';

const INSTALLATION_ID_KEY = 'notifications.installationId';
const PROMPTED_KEY = 'notifications.wasPrompted';

/** With no push vendor, the token only identifies this installation. */
function getDeviceToken(storage: KeyValueStorage): string {
  const token = storage.getItem(INSTALLATION_ID_KEY) ?? randomUUID();
  storage.setItem(INSTALLATION_ID_KEY, token);
  return token;
}

/**
 * Asks a phone for permission once, and clears the device when the member leaves.
 * Returns the function that registers the device's token, which needs a connection.
 */
export function useDeviceRegistration(): () => void {
  const { notifications, keyValueStorage } = useAdapters();
  const { id: memberId } = useCurrentMember();
  const gateway = usePushGateway();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();

  useEffect(() => {
    // Browsers ignore a prompt that no tap asked for.
    if (!notifications.canSchedule || keyValueStorage.getItem(PROMPTED_KEY)) return;
    keyValueStorage.setItem(PROMPTED_KEY, 'true');
    void notifications.requestPermission();
  }, [keyValueStorage, notifications]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it closes, and then the reminders must stay.
      if (store.getState().session.member?.id !== memberId) void dispatch(clearAlerts());
    },
    [dispatch, memberId, store],
  );

  // The next connection repeats a registration that failed.
  return useCallback(
    () => void Promise.allSettled([gateway.register(getDeviceToken(keyValueStorage))]),
    [gateway, keyValueStorage],
  );
}
